import { CAUSES, type Cause } from '@/lib/schedule/session';

export interface CauseCount {
  cause: Cause;
  count: number;
}

/** Adds the rows up and leaves out causes never noted. The most frequent comes first. */
export const rankCauses = (rows: readonly Record<Cause, number>[]): CauseCount[] =>
  CAUSES.map((cause) => ({ cause, count: rows.reduce((sum, row) => sum + row[cause], 0) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
