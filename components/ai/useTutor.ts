import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useAppStore';
import { answerQuery, type AiRequest } from '@/lib/ai/request';
import { askTutor } from '@/services/ai/tutor';
import { useStoredAnswersQuery } from '@/store/ai-api';
import { api } from '@/store/api';

import { useAiCall } from './useAiCall';

/** The stored answers to a request. The AI is asked unprompted only when there are none. */
export function useTutor(questionId: string, request: AiRequest) {
  const { language } = useTranslation().i18n;
  const dispatch = useAppDispatch();
  const stored = useStoredAnswersQuery(
    useMemo(() => answerQuery(questionId, request), [questionId, request]),
  );
  const call = useAiCall();

  const ask = () =>
    void call.start(async (app, signal) => {
      await askTutor(app, { questionId, request, language }, signal);
      dispatch(api.util.invalidateTags(['AiResults']));
    });

  const askFirstTime = useEffectEvent(ask);
  const isUnanswered = stored.data?.length === 0;
  useEffect(() => {
    if (isUnanswered) askFirstTime();
  }, [isUnanswered]);

  return {
    stored,
    ask,
    cancel: call.cancel,
    isAsking: call.status === 'pending' || (call.status === 'done' && stored.isFetching),
    error: call.status === 'failed' ? call.error : undefined,
  };
}
