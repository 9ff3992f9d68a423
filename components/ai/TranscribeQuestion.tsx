import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useErrorText } from '@/hooks/useErrorText';
import { editedTexts } from '@/lib/ai/transcript-rules';
import { getQuestion, type Question } from '@/services/questions/read-question';
import {
  selectTranscription,
  transcriptionAsked,
  transcriptionDropped,
} from '@/store/transcription-slice';

import { ActionTile } from './ActionRow';

function useTranscription(question: Question) {
  const { t } = useTranslation();
  const app = useApp();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const { queue, failures, isWaitingForQuota } = useAppSelector(selectTranscription);

  const [start] = useAction(async () => {
    // The question on screen can lag behind an edit that was just saved.
    const givenUp = editedTexts((await getQuestion(app, question.id)) ?? question);
    const isAgreed =
      givenUp.length === 0 ||
      (await confirm({
        title: t('ai.transcribe.replaceTitle'),
        message: t('ai.transcribe.replaceMessage'),
        confirmLabel: t('ai.transcribe.action'),
        destructive: true,
      }));
    if (isAgreed)
      dispatch(transcriptionAsked({ questionId: question.id, givenUp, origin: 'detail' }));
  });

  return {
    start,
    drop: () => dispatch(transcriptionDropped(question.id)),
    // One that only waits its turn in a long run can still be asked for, and then goes next.
    isQueued: queue.some(
      (job, place) => job.questionId === question.id && (place === 0 || job.origin !== 'all'),
    ),
    isWaitingForQuota,
    problem: failures[question.id],
  };
}

export function TranscribeButton({
  question,
  disabled,
}: {
  question: Question;
  disabled: boolean;
}) {
  const { t } = useTranslation();
  const { start, isQueued } = useTranscription(question);
  if (!question.photo && !question.explanationPhoto) return null;
  return (
    <ActionTile
      icon="paper"
      busy={isQueued}
      label={t('ai.transcribe.action')}
      disabled={disabled || isQueued}
      onPress={start}
    />
  );
}

/** How the transcription of one question is going, or why it failed. */
export function TranscribeStatus({ question }: { question: Question }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { start, drop, isQueued, isWaitingForQuota, problem } = useTranscription(question);

  if (isQueued) {
    return (
      <Banner
        icon="sparkles"
        message={t(isWaitingForQuota ? 'ai.transcribe.quotaWait' : 'ai.transcribe.running')}
        action={{ label: t('common.cancel'), onPress: drop }}
      />
    );
  }
  if (!problem) return null;
  return (
    <Banner
      tone="error"
      icon="warning"
      message={errorText({ problem })}
      action={{ label: t('common.retry'), onPress: start }}
      onDismiss={drop}
    />
  );
}
