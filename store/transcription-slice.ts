import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { AiError, concernsOneQuestion } from '@/lib/ai/failure';
import type { Problem } from '@/lib/errors/app-error';
import { describeError } from '@/lib/errors/describe-error';
import { withinRateLimit } from '@/services/ai/rate-limit';
import { idsWithoutText, transcribeQuestion, type TranscribeJob } from '@/services/ai/transcribe';

import { api } from './api';
import { rootReducer, type AppThunk, type RootState } from './store';

export interface QueuedJob extends TranscribeJob {
  /** Where it was asked for, which is where a failure is shown. */
  origin: 'save' | 'detail' | 'all';
}

const initialState = {
  /** The first is under way. */
  queue: [] as QueuedJob[],
  /** Jobs that have ended since the queue was last empty. */
  ended: 0,
  isWaitingForQuota: false,
  /** The latest failure of each question, by its id. */
  failures: {} as Record<string, Problem>,
  /** The latest failure of "Transcribe all". */
  runFailure: null as Problem | null,
};

type State = typeof initialState;

function forget(state: State, questionId: string) {
  delete state.failures[questionId];
  const place = state.queue.findIndex((job) => job.questionId === questionId);
  if (place >= 0) state.queue.splice(place, 1);
  if (place === 0) state.isWaitingForQuota = false;
  if (state.queue.length === 0) state.ended = 0;
}

interface Outcome {
  job: QueuedJob;
  problem?: Problem;
  /** Every other question would fail in the same way, as when offline. */
  endsRun?: boolean;
}

const slice = createSlice({
  name: 'transcription',
  initialState,
  reducers: {
    /** A single question goes ahead of a long run. */
    transcriptionAsked(state, { payload: job }: PayloadAction<QueuedJob>) {
      forget(state, job.questionId);
      state.queue.splice(1, 0, job);
    },
    /** Those that failed before go last, so that one bad photo cannot hold up the rest. */
    allAsked(state, { payload: ids }: PayloadAction<string[]>) {
      const queued = new Set(state.queue.map((job) => job.questionId));
      const ordered = new Set([...ids.filter((id) => !state.failures[id]), ...ids]);
      const added = [...ordered].filter((id) => !queued.has(id));
      state.queue = state.queue.concat(added.map((questionId) => ({ questionId, origin: 'all' })));
      state.runFailure = null;
    },
    quotaAwaited(state, { payload }: PayloadAction<boolean>) {
      state.isWaitingForQuota = payload;
    },
    jobEnded(state, { payload: { job, problem, endsRun } }: PayloadAction<Outcome>) {
      if (problem && job.origin === 'all') {
        state.runFailure = problem;
        if (endsRun) state.queue = state.queue.filter(({ origin }) => origin !== 'all');
      }
      state.ended++;
      forget(state, job.questionId);
      if (problem) state.failures[job.questionId] = problem;
    },
    /** Cancels a question's job, or dismisses its failure. */
    transcriptionDropped: (state, { payload }: PayloadAction<string>) => forget(state, payload),
    transcriptionsStopped: (state) => ({ ...state, queue: [], ended: 0, isWaitingForQuota: false }),
    runFailureDismissed(state) {
      state.runFailure = null;
    },
  },
}).injectInto(rootReducer);

const { allAsked, quotaAwaited, jobEnded } = slice.actions;
export const {
  transcriptionAsked,
  transcriptionDropped,
  transcriptionsStopped,
  runFailureDismissed,
} = slice.actions;
export const selectTranscription = (state: RootState & { transcription?: State }) =>
  slice.selectSlice(state);

export const transcribeAll = (): AppThunk<Promise<void>> => async (dispatch, _, app) => {
  dispatch(allAsked(await idsWithoutText(app)));
};

/** Works on a queued job, and returns what went wrong, if anything. */
export const runTranscription =
  (job: QueuedJob, signal: AbortSignal): AppThunk<Promise<Problem | undefined>> =>
  async (dispatch, _, app) => {
    try {
      await withinRateLimit(
        () => transcribeQuestion(app, job, signal),
        signal,
        (isWaiting) => dispatch(quotaAwaited(isWaiting)),
      );
      dispatch(api.util.invalidateTags(['Questions', 'AiResults']));
    } catch (error) {
      if (signal.aborted) return;
      const problem = describeError(error);
      if (problem.key !== 'common.errors.questionGone') {
        const endsRun = !(error instanceof AiError && concernsOneQuestion(error));
        dispatch(jobEnded({ job, problem, endsRun }));
        return problem;
      }
    }
    dispatch(jobEnded({ job }));
  };
