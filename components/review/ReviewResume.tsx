import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { loadReview } from '@/services/review/stored-queue';
import { selectOpenedFromOutside } from '@/store/launch-slice';

/** Returns to a review that the app was killed in. Opened by a link or a reminder, it only offers to. */
export function ReviewResume() {
  const { t } = useTranslation();
  const app = useApp();
  const store = useAppStore();
  const toast = useToast();
  const pathname = usePathname();

  const resume = useEffectEvent((link: string | null) => {
    if (pathname !== '/') return;
    const onPress = () => router.navigate('/review');
    const hasErrand = link !== null || selectOpenedFromOutside(store.getState());
    if (hasErrand) toast.show(t('review.interrupted'), { label: t('review.continue'), onPress });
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
