import type { Stroke } from '@/lib/ink/stroke';

import { inkPrint } from './results';

export interface CheckRequest {
  kind: 'check';
  strokes: Stroke[];
  /** The session that holds this working, or that will once its result is marked. */
  sessionId?: string;
}

/** What the learner opens the AI panel for. */
export type AiRequest = { kind: 'explain' } | { kind: 'similar' } | CheckRequest;

/** Names the stored answers to a request. It holds no strokes, so it makes a cheap cache key. */
export const answerQuery = (questionId: string, request: AiRequest) =>
  request.kind === 'check'
    ? {
        questionId,
        kind: request.kind,
        sessionId: request.sessionId,
        inkPrint: inkPrint(request.strokes),
      }
    : { questionId, kind: request.kind };

export type AnswerQuery = ReturnType<typeof answerQuery>;
