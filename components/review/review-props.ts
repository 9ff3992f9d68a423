import type { ReviewQueue } from '@/lib/review/queue';
import type { Cause, Result } from '@/lib/schedule/session';

/** What the parts of the review screen share. */
export interface ReviewProps {
  queue: ReviewQueue;
  /** A result has just been marked, so a further tap is most likely a slip. */
  isResting: boolean;
  actions: {
    mark(result: Result, cause: Cause | null): void;
    undo(): void;
    skip(): void;
    noteCause(sessionId: string, cause: Cause | null): void;
  };
}
