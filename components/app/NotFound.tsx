import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function NotFound({ what }: { what: 'page' | 'question' }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="search"
        title={t(`common.notFound.${what}.title`)}
        message={t(`common.notFound.${what}.message`)}
      >
        <Button
          variant="primary"
          label={t('common.notFound.home')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
