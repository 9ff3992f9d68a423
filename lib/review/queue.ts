import type { Cause, Origin, Result } from '@/lib/schedule/session';

export interface Marked {
  sessionId: string;
  questionId: string;
  title: string;
  result: Result;
  cause: Cause | null;
  durationMs: number;
}

/** One sitting: the questions still to solve, the first being on screen, and the results so far. */
export interface ReviewQueue {
  origin: Origin;
  waiting: readonly string[];
  marked: readonly Marked[];
}

export const withoutFirst = (queue: ReviewQueue): ReviewQueue => ({
  ...queue,
  waiting: queue.waiting.slice(1),
});

export const afterMark = (queue: ReviewQueue, marked: Marked): ReviewQueue => ({
  ...withoutFirst(queue),
  marked: [...queue.marked, marked],
});

export function afterUndo(queue: ReviewQueue): ReviewQueue {
  const last = queue.marked.at(-1);
  if (!last) return queue;
  const waiting = [last.questionId, ...queue.waiting];
  return { ...queue, waiting, marked: queue.marked.slice(0, -1) };
}

export const afterSkip = (queue: ReviewQueue): ReviewQueue => ({
  ...queue,
  waiting: [...queue.waiting.slice(1), ...queue.waiting.slice(0, 1)],
});

export const withCause = (
  queue: ReviewQueue,
  sessionId: string,
  cause: Cause | null,
): ReviewQueue => ({
  ...queue,
  marked: queue.marked.map((item) => (item.sessionId === sessionId ? { ...item, cause } : item)),
});

export const isMiss = ({ result }: { result: Result }): boolean => result !== 'correct';
