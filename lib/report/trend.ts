import { shiftDay, type Day } from '@/lib/calendar/day';

import { addTallies, wrongRate, type Tally } from './weakness';

const TREND_WEEKS = 8;
/** With fewer reviews than this on either side, a difference is mostly chance. */
const REVIEWS_TO_COMPARE = 5;
/** In percentage points. */
const NOTABLE_CHANGE = 3;

export interface DayTally extends Tally {
  day: Day;
}

export interface Trend {
  /** Runs of seven days, oldest first, each named by its first day. The last ends today. */
  weeks: DayTally[];
  /** The last week against the three before it. */
  verdict: 'improving' | 'slipping' | 'steady' | 'unknown';
  /** How far the wrong rate moved, in percentage points. */
  points: number;
}

export const trendStart = (today: Day): Day => shiftDay(today, 1 - TREND_WEEKS * 7);

export function weeklyTrend(today: Day, days: readonly DayTally[]): Trend {
  const weeks = Array.from({ length: TREND_WEEKS }, (_, index) => {
    const first = shiftDay(trendStart(today), index * 7);
    const last = shiftDay(first, 6);
    return { day: first, ...addTallies(days.filter(({ day }) => day >= first && day <= last)) };
  });

  const [latest, before] = [addTallies(weeks.slice(-1)), addTallies(weeks.slice(-4, -1))];
  if (Math.min(latest.total, before.total) < REVIEWS_TO_COMPARE) {
    return { weeks, verdict: 'unknown', points: 0 };
  }
  const change = (wrongRate(latest) - wrongRate(before)) * 100;
  const points = Math.round(Math.abs(change));
  if (points < NOTABLE_CHANGE) return { weeks, verdict: 'steady', points };
  return { weeks, verdict: change < 0 ? 'improving' : 'slipping', points };
}
