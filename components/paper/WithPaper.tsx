import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import type { Paper } from '@/services/papers/papers';
import { usePaperQuery } from '@/store/papers-api';

/** Loads the paper that a route names, or says that it is gone. */
export function WithPaper({ id, children }: { id: string; children(paper: Paper): ReactNode }) {
  const { t } = useTranslation();
  const query = usePaperQuery(id, useWhileFocused());
  const gone = (
    <Screen header={<ScreenHeader />}>
      <EmptyState icon="search" title={t('paper.notFound')} message={t('paper.errors.gone')}>
        <Button
          variant="primary"
          label={t('paper.list.title')}
          onPress={() => router.dismissTo('/papers')}
        />
      </EmptyState>
    </Screen>
  );
  return <Loaded query={query}>{(paper) => (paper ? children(paper) : gone)}</Loaded>;
}
