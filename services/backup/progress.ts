/** How a screen follows a long job, and stops it. */
export interface Watcher {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Reports how far a job has come. Rejects with `Cancelled` once the learner has stopped it. */
export type Advance = (fraction: number) => Promise<void>;

export class Cancelled extends Error {}

const REPORT_EVERY_MS = 200;

export function advancing({ signal, onProgress }: Watcher): Advance {
  let reportedAt = -Infinity;
  return async (fraction) => {
    if (onProgress && performance.now() - reportedAt >= REPORT_EVERY_MS) {
      onProgress(fraction);
      // On a device most file calls are synchronous, so without a pause no tap would get through.
      await new Promise((resume) => setTimeout(resume, 0));
      reportedAt = performance.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}

/** For a step that fills the bar between two marks. */
export const between =
  (advance: Advance, from: number, to: number): Advance =>
  (fraction) =>
    advance(from + (to - from) * fraction);
