import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { useToday } from '@/hooks/useToday';
import { dayOf } from '@/lib/calendar/day';
import type { Marks } from '@/lib/paper/score';
import type { Paper } from '@/services/papers/papers';
import { useSavePaperMutation, useUndoGradingMutation } from '@/store/papers-api';

import { StepBar } from './StepBar';

export function ResultActions({ paper, onUndone }: { paper: Paper; onUndone(marks: Marks): void }) {
  const { t } = useTranslation();
  const today = useToday();
  const [undoGrading] = useUndoGradingMutation();
  const [savePaper] = useSavePaperMutation();
  const { draft, items, gradedAt } = paper;
  const missed = items
    .filter(({ result }) => result === 'wrong')
    .map(({ question }) => question.id);
  // Chosen once, so that a double tap makes one copy.
  const [copyId] = useState(useApp().newId);

  const [undo] = useAction(async () => {
    const marks = await undoGrading(draft.id).unwrap();
    if (marks) onUndone(marks);
  });
  const [takeAgain] = useAction(async () => {
    await savePaper({ ...draft, id: copyId }).unwrap();
    router.replace(`/papers/${copyId}`);
  });

  return (
    <StepBar>
      {gradedAt !== null && dayOf(gradedAt) === today && (
        <Button pill variant="plain" icon="undo" label={t('common.undo')} onPress={undo} />
      )}
      <Button pill label={t('paper.result.again')} onPress={takeAgain} />
      {missed.length > 0 && (
        <Button
          pill
          variant="primary"
          label={t('paper.result.missed', { count: missed.length })}
          onPress={() =>
            router.replace({ pathname: '/papers/new', params: { ids: missed.join() } })
          }
        />
      )}
    </StepBar>
  );
}
