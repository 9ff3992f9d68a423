import { monthOf, type Day, type Month } from '@/lib/calendar/day';

import { stageOf, type Stage } from './stage';

export interface StudyDay {
  day: Day;
  reviews: number;
}

export interface ForestMonth {
  month: Month;
  reviews: number;
  stage: Stage;
}

export const forestMonth = (month: Month, reviews: number): ForestMonth => ({
  month,
  reviews,
  stage: stageOf(reviews),
});

/** One tree for each month with a review, in the order of the days. */
export function growForest(days: readonly StudyDay[]): ForestMonth[] {
  const totals = new Map<Month, number>();
  for (const { day, reviews } of days) {
    totals.set(monthOf(day), (totals.get(monthOf(day)) ?? 0) + reviews);
  }
  return [...totals]
    .map(([month, reviews]) => forestMonth(month, reviews))
    .filter(({ stage }) => stage > 0);
}

/** Bare ground for a month without a review. */
export const treeOf = (forest: readonly ForestMonth[], month: Month): ForestMonth =>
  forest.find((tree) => tree.month === month) ?? forestMonth(month, 0);
