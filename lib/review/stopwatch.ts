import { clamp } from '@/lib/geometry/shapes';

export interface Stopwatch {
  bankedMs: number;
  /** Null while it is paused. */
  runningSince: number | null;
}

/** Longer than this without a stroke, the learner has walked away or the clock has jumped. */
const LONGEST_STRETCH_MS = 20 * 60_000;

/** A clock that is set back takes no time away. */
export const elapsedOn = ({ bankedMs, runningSince }: Stopwatch, now: number): number =>
  bankedMs + clamp(now - (runningSince ?? now), 0, LONGEST_STRETCH_MS);

export const paused = (watch: Stopwatch, now: number): Stopwatch => ({
  bankedMs: elapsedOn(watch, now),
  runningSince: null,
});

export const running = (watch: Stopwatch, now: number): Stopwatch => ({
  bankedMs: elapsedOn(watch, now),
  runningSince: now,
});
