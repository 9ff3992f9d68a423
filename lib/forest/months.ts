import { monthOf, type Day, type Month } from '@/lib/calendar/day';

import { STAGE_STARTS, stageOf, type Stage } from './stage';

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

/** How far a tree has come from the start of a stage to the next one, from 0 to 1. */
export function growthWithin(stage: Stage, reviews: number): number {
  const [from, to] = [STAGE_STARTS[stage], STAGE_STARTS[stage + 1]];
  return to === undefined ? 1 : Math.min(1, Math.max(0, (reviews - from) / (to - from)));
}

export const totalReviews = (trees: readonly ForestMonth[]): number =>
  trees.reduce((sum, { reviews }) => sum + reviews, 0);

/** What a picture shows: every tree, and this month's plot even while it is bare. */
export const withCurrent = (forest: readonly ForestMonth[], month: Month): ForestMonth[] => [
  ...forest.filter((tree) => tree.month !== month),
  treeOf(forest, month),
];
