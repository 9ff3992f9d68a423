import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { useToast } from '@/hooks/useToast';
import { loadReview } from '@/services/review/stored-queue';

/** At launch, returns to a review that the app was killed in. A link to Today only offers to. */
export function ReviewResume() {
  const { t } = useTranslation();
  const app = useApp();
  const toast = useToast();
  const pathname = usePathname();

  const resume = useEffectEvent((link: string | null) => {
    if (pathname !== '/') return;
    const onPress = () => router.navigate('/review');
    if (link) toast.show(t('review.interrupted'), { label: t('review.continue'), onPress });
    else onPress();
  });

  useEffect(() => {
    async function look() {
      const { waiting } = await loadReview(app);
      if (waiting.length > 0) resume(await Linking.getInitialURL());
    }
    look().catch(toast.showError);
  }, [app, toast]);

  return null;
}
