import { CAUSES, type Cause } from '@/lib/schedule/session';

export interface CauseCount {
  cause: Cause;
  count: number;
}

/** Adds up repeats and leaves out causes never noted. The most frequent comes first. */
export const rankCauses = (counts: readonly CauseCount[]): CauseCount[] =>
  CAUSES.map((cause) => ({
    cause,
    count: counts.reduce((sum, noted) => sum + (noted.cause === cause ? noted.count : 0), 0),
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
