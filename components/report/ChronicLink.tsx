import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkTile } from '@/components/ui/LinkTile';

export function ChronicLink({ count, children }: { count: number; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <LinkTile
      icon="chronic"
      iconColor={count > 0 ? 'wrong' : undefined}
      title={t('today.chronic')}
      hint={t('today.chronicHint')}
      value={t('report.number', { number: count })}
      onPress={() => router.navigate('/chronic')}
    >
      {children}
    </LinkTile>
  );
}
