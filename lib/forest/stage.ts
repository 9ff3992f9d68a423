/** The monthly reviews at which each stage begins: none, seed, sprout, sapling, tree. */
export const STAGE_STARTS = [0, 1, 20, 60, 150] as const;

export type Stage = 0 | 1 | 2 | 3 | 4;

export const stageOf = (reviews: number) =>
  STAGE_STARTS.findLastIndex((start) => Math.max(0, reviews) >= start) as Stage;

/** Null once the tree is fully grown. */
export function reviewsToNextStage(reviews: number): number | null {
  const next = STAGE_STARTS.find((start) => start > reviews);
  return next === undefined ? null : next - reviews;
}
