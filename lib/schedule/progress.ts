import { shiftDay, type Day } from '@/lib/calendar/day';

import { intervalOf, nextBox } from './boxes';
import { isChronic, RECENT_RESULTS } from './chronic';
import type { Result } from './session';

/** Everything about a question that its results decide. */
export interface Progress {
  box: number;
  dueAt: Day;
  reviewCount: number;
  /** The lifetime number of Wrong results. */
  wrongStreakTotal: number;
  chronic: boolean;
  /** The last five results, oldest first. */
  recentResults: Result[];
  lastReviewedOn: Day | null;
}

export interface Mark {
  result: Result;
  day: Day;
}

export function newProgress(addedOn: Day): Progress {
  return {
    box: 0,
    dueAt: shiftDay(addedOn, intervalOf(0)),
    reviewCount: 0,
    wrongStreakTotal: 0,
    chronic: false,
    recentResults: [],
    lastReviewedOn: null,
  };
}

export function applyMark(progress: Progress, { result, day }: Mark): Progress {
  const box = nextBox(progress.box, result);
  const recentResults = [...progress.recentResults, result].slice(-RECENT_RESULTS);
  return {
    box,
    dueAt: shiftDay(day, intervalOf(box)),
    reviewCount: progress.reviewCount + 1,
    wrongStreakTotal: progress.wrongStreakTotal + (result === 'wrong' ? 1 : 0),
    chronic: isChronic(progress.chronic, recentResults),
    recentResults,
    lastReviewedOn: day,
  };
}

/** Progress follows from the history alone, so undoing a result is replaying those before it. */
export const replayMarks = (addedOn: Day, marks: readonly Mark[]): Progress =>
  marks.reduce(applyMark, newProgress(addedOn));
