import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionBrowser } from '@/components/library/QuestionBrowser';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useToast } from '@/hooks/useToast';
import { PAPER_LIMIT, toggled } from '@/lib/paper/draft';
import type { QuestionQuery } from '@/services/questions/find-questions';
import { useLazyQuestionIdsQuery } from '@/store/questions-api';

interface Props {
  ids: string[];
  /** Why the learner has landed here and not on the finished paper. */
  notice?: string;
  onChange(ids: string[]): void;
  onNext(): void;
  onBack?(): void;
}

export function QuestionPicker({ ids, notice, onChange, onNext, onBack }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const [query, setQuery] = useState<QuestionQuery>({ filter: {}, sort: 'newest' });
  const [findIds] = useLazyQuestionIdsQuery();
  const selectedIds = useMemo(() => new Set(ids), [ids]);
  const limit = PAPER_LIMIT;

  function select(wanted: string[]) {
    onChange(wanted.slice(0, limit));
    if (wanted.length <= limit) return;
    toast.show(t(ids.length === limit ? 'paper.errors.full' : 'paper.pick.firstOnly', { limit }));
  }

  const [selectAll] = useAction(async () => {
    // One more than fits tells whether any were left out.
    const found = await findIds({ ...query, limit: limit + 1 }).unwrap();
    select([...new Set([...ids, ...found])]);
  });

  return (
    <Screen
      scroll="none"
      header={
        <ScreenHeader
          title={t('paper.pick.title')}
          subtitle={t('paper.pick.count', { picked: ids.length, limit })}
          onBack={onBack}
        />
      }
      footer={
        <ActionBar>
          <Button
            pill
            variant="plain"
            label={t('paper.pick.clear')}
            disabled={ids.length === 0}
            onPress={() => onChange([])}
          />
          <Button pill label={t('common.selectAll')} onPress={selectAll} />
          <Button
            pill
            variant="primary"
            label={t('common.next')}
            disabled={ids.length === 0}
            onPress={onNext}
          />
        </ActionBar>
      }
    >
      <QuestionBrowser
        query={query}
        onQueryChange={setQuery}
        selectedIds={selectedIds}
        onPress={({ id }) => select(toggled(ids, id))}
        bottomPadding={space.lg}
        header={notice ? <Banner icon="info" message={notice} /> : null}
      />
    </Screen>
  );
}
