import type { Stroke } from '@/lib/ink/stroke';

export interface CheckRequest {
  kind: 'check';
  strokes: Stroke[];
  /** The session that holds this working, or that will once its result is marked. */
  sessionId?: string;
}

/** What the learner opens the AI panel for. */
export type AiRequest = { kind: 'explain' } | { kind: 'similar' } | CheckRequest;
