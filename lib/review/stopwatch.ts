export interface Stopwatch {
  bankedMs: number;
  /** Null while it is paused. */
  runningSince: number | null;
}

/** A clock that is set back takes no time away. */
export const elapsedOn = ({ bankedMs, runningSince }: Stopwatch, now: number): number =>
  bankedMs + Math.max(0, now - (runningSince ?? now));

export const paused = (watch: Stopwatch, now: number): Stopwatch => ({
  bankedMs: elapsedOn(watch, now),
  runningSince: null,
});

export const running = (watch: Stopwatch, now: number): Stopwatch => ({
  bankedMs: elapsedOn(watch, now),
  runningSince: now,
});
