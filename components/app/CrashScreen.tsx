import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="warning"
      title={t('common.crash.title')}
      message={`${t('common.crash.message')}\n${error.message}`}
    >
      <Button variant="primary" label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}
