import fc from 'fast-check';

import { forestMonth } from './months';
import { MOST_TREES, plantHills } from './planting';
import { STAGE_HEIGHTS, treeLayers } from './tree-art';

const monthAt = (index) =>
  `${2020 + Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;

test('each of the latest months stands once, inside the picture', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 300 }), { maxLength: 80, size: 'max' }),
      fc.integer({ min: 200, max: 1280 }),
      fc.integer({ min: 100, max: 480 }),
      (counts, width, height) => {
        const forest = counts.map((reviews, index) => forestMonth(monthAt(index), reviews));
        const trees = plantHills(forest, width, height).flatMap((hill) => hill.trees);
        expect(trees.map(({ month }) => month).sort()).toEqual(
          forest.slice(-MOST_TREES).map(({ month }) => month),
        );
        const outside = trees.filter(
          ({ x, y, scale, stage }) =>
            x < 0 || x > width || y > height || y < scale * STAGE_HEIGHTS[stage],
        );
        expect(outside).toEqual([]);
      },
    ),
  );
});

test('no two months or stages are drawn alike, and a tree keeps its shape', () => {
  const drawings = Array.from({ length: 36 }, (_, index) =>
    [1, 2, 3, 4].map((stage) => JSON.stringify(treeLayers(monthAt(index), stage))),
  ).flat();
  expect(new Set(drawings).size).toBe(drawings.length);
  expect(drawings.join()).not.toMatch(/NaN|Infinity/);
  expect(treeLayers('2027-04', 4)).toEqual(treeLayers('2027-04', 4));
});
