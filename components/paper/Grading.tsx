import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDates } from '@/hooks/useDates';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { Mark, Marks } from '@/lib/paper/score';
import type { Paper } from '@/services/papers/papers';
import { useGradePaperMutation } from '@/store/papers-api';

import { ExplanationSheet } from './ExplanationSheet';
import { GradeRow } from './GradeRow';
import { PaperResult } from './PaperResult';
import { ResultActions } from './ResultActions';

/** Marking a paper, and its result once it is marked. Undoing leads back with the marks in place. */
export function Grading({ paper }: { paper: Paper }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { draft, items, gradedAt } = paper;
  const [marks, setMarks] = useState<Marks>({});
  const [openNumber, setOpenNumber] = useState(0);
  const [gradePaper] = useGradePaperMutation();
  const [submit] = useAction(() => gradePaper({ id: draft.id, marks }).unwrap());
  const unmarked = draft.questionIds.filter((id) => !marks[id]);
  const marked = items.length - unmarked.length;
  const opened = items.find(({ number }) => number === openNumber)?.question;
  useLeaveGuard(() => gradedAt === null && marked > 0);

  const setMark = useCallback(
    (id: string, mark: Mark) => setMarks((last) => ({ ...last, [id]: mark })),
    [],
  );

  const sheet = opened && (
    <ExplanationSheet question={opened} number={openNumber} onClose={() => setOpenNumber(0)} />
  );

  if (gradedAt !== null) {
    return (
      <Screen
        key="result"
        header={
          <ScreenHeader
            title={draft.title}
            subtitle={t('paper.result.gradedOn', { date: dates.format(gradedAt) })}
          />
        }
        footer={
          <>
            <ResultActions paper={paper} onUndone={setMarks} />
            {sheet}
          </>
        }
      >
        <PaperResult items={items} onOpen={setOpenNumber} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={draft.title}
          subtitle={t('paper.grade.progress', { marked, total: items.length })}
        />
      }
      footer={
        <>
          <ActionBar>
            <Button
              pill
              label={t('paper.grade.restCorrect')}
              disabled={unmarked.length === 0}
              onPress={() => unmarked.forEach((id) => setMark(id, { result: 'correct' }))}
            />
            <Button
              pill
              variant="primary"
              label={t('paper.grade.submit')}
              disabled={unmarked.length > 0}
              onPress={submit}
            />
          </ActionBar>
          {sheet}
        </>
      }
    >
      <View style={styles.rows}>
        {items.map(({ question, number }) => (
          <GradeRow
            key={question.id}
            question={question}
            number={number}
            mark={marks[question.id]}
            onMark={setMark}
            onOpen={setOpenNumber}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps a row's two ends within one glance on a wide tablet.
  rows: { width: '100%', maxWidth: 860, alignSelf: 'center', gap: space.sm },
});
