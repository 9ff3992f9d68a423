import { reviewsToNextStage, stageOf } from './stage';

test.each([
  [0, 0, 1],
  [1, 1, 19],
  [19, 1, 1],
  [20, 2, 40],
  [59, 2, 1],
  [60, 3, 90],
  [149, 3, 1],
  [150, 4, null],
  [900, 4, null],
])('%i reviews are stage %i, with %p to go', (reviews, stage, left) => {
  expect(stageOf(reviews)).toBe(stage);
  expect(reviewsToNextStage(reviews)).toBe(left);
});
