import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** `onClear` is given when a search or a filter is the reason. */
export function NoQuestions({ onClear }: { onClear?(): void }) {
  const { t } = useTranslation();
  const reason = onClear ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={onClear ? 'search' : 'camera'}
      title={t(`library.${reason}.title`)}
      message={t(`library.${reason}.message`)}
    >
      <Button
        variant={onClear ? 'secondary' : 'primary'}
        label={t(`library.${reason}.action`)}
        onPress={onClear ?? (() => router.navigate('/capture'))}
      />
    </EmptyState>
  );
}
