import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { runTranscription, selectTranscription } from '@/store/transcription-slice';

/** Works through the queue, one question at a time. A job that leaves the queue is aborted. */
export function BackgroundTranscription() {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const job = useAppSelector((state) => selectTranscription(state).queue[0]);

  useEffect(() => {
    if (!job) return;
    const call = new AbortController();
    void dispatch(runTranscription(job, call.signal)).then((problem) => {
      if (problem && job.origin === 'save') showError({ problem });
    });
    return () => call.abort();
  }, [dispatch, job, showError]);

  return job?.origin === 'all' ? <StayAwake /> : null;
}

/** A device that locks itself would suspend the app in the middle of a long run. */
function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
