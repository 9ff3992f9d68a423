import { router, useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAction } from '@/hooks/useAction';
import { useBackPress } from '@/hooks/useBackPress';
import type { PaperDraft } from '@/lib/paper/draft';
import { paperJob } from '@/services/printing/print-jobs';
import { usePickedQuestionsQuery } from '@/store/papers-api';

import { PaperSetUp } from './PaperSetUp';
import { PrintBar } from './PrintBar';
import { QuestionPicker } from './QuestionPicker';
import { usePaperDraft } from './usePaperDraft';

interface SetUpProps {
  paper: ReturnType<typeof usePaperDraft>;
  onPick(): void;
  onBack?(): void;
}

function SetUpStep({ paper: { draft, isSaved, change, save }, onPick, onBack }: SetUpProps) {
  const { t } = useTranslation();
  const { id, questionIds } = draft;
  // Sorted, so that a new order needs no new query.
  const picked = usePickedQuestionsQuery([...questionIds].sort());
  const questions = useMemo(
    () => questionIds.flatMap((wanted) => picked.data?.find((found) => found.id === wanted) ?? []),
    [picked.data, questionIds],
  );
  const [saveOnly] = useAction(save);
  const size = t('common.questions', { count: questionIds.length });

  return (
    <Screen
      scroll="none"
      header={
        <ScreenHeader
          title={t('paper.setUp')}
          subtitle={isSaved ? `${size} · ${t('common.saved')}` : size}
          onBack={onBack}
        />
      }
      footer={
        <PrintBar
          makeJob={async (app, options) => paperJob(app, await save(), options)}
          first={
            isSaved
              ? {
                  label: t('paper.grade.action'),
                  onPress: () => router.replace(`/papers/${id}/grade`),
                }
              : { label: t('common.save'), onPress: saveOnly }
          }
        />
      }
    >
      <Loaded query={picked}>
        {() => <PaperSetUp draft={draft} questions={questions} onChange={change} onPick={onPick} />}
      </Loaded>
    </Screen>
  );
}

interface Props {
  initial: PaperDraft;
  isNew?: boolean;
  /** Opens the builder on picking, with this message. */
  notice?: string;
}

/** Pick the questions, then set the paper up and print it. */
export function PaperBuilder({ initial, isNew = false, notice }: Props) {
  const paper = usePaperDraft(initial, isNew);
  const startsOnPicking = initial.questionIds.length === 0 || notice !== undefined;
  const [isPicking, setIsPicking] = useState(startsOnPicking);
  const pick = useCallback(() => setIsPicking(true), []);

  // Back returns to the step that the builder opened on. A saved paper is finished, and is left.
  const stepsBack = isPicking ? !startsOnPicking : startsOnPicking && !paper.isSaved;
  const stepBack = () => setIsPicking(!isPicking);
  useBackPress(stepBack, useIsFocused() && stepsBack);
  const onBack = stepsBack ? stepBack : undefined;

  if (!isPicking) return <SetUpStep paper={paper} onPick={pick} onBack={onBack} />;
  return (
    <QuestionPicker
      ids={paper.draft.questionIds}
      notice={notice}
      onChange={(questionIds) => paper.change({ questionIds })}
      onNext={() => setIsPicking(false)}
      onBack={onBack}
    />
  );
}
