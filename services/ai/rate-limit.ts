import { AiError } from '@/lib/ai/failure';

import { pause } from './pause';

const MOST_WAITS = 3;
/** For when Google names no delay. */
const MINUTE_MS = 60_000;
/** Google rounds its delay down to whole seconds. */
const MARGIN_MS = 1000;

/** Runs work that nobody is waiting for, and sits out the per-minute quota when it meets it. */
export async function withinRateLimit<T>(
  work: () => Promise<T>,
  signal: AbortSignal,
  onWaiting: (isWaiting: boolean) => void,
): Promise<T> {
  for (let waits = 0; waits < MOST_WAITS; waits++) {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof AiError) || error.failure !== 'minuteQuota') throw error;
      onWaiting(true);
      await pause((error.retryAfterMs ?? MINUTE_MS) + MARGIN_MS, signal);
      onWaiting(false);
    }
  }
  return work();
}
