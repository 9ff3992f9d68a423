import fc from 'fast-check';

import { cornersOf, mapQuad } from './corners';
import { CUT_PIXELS, planCut } from './cut-plan';
import { shrunkToFit } from './limits';
import { cornersAt, shownSize, wholePhoto } from './picture';

test('a small question is cut from a large page at full resolution', () => {
  const corners = mapQuad(cornersOf({ width: 900, height: 400 }), ({ x, y }) => ({
    x: x + 2000,
    y: y + 700,
  }));
  expect(planCut(corners, { width: 4032, height: 3024 }, { width: 900, height: 400 })).toEqual({
    region: { x: 2000, y: 700, width: 900, height: 400 },
    resizes: [],
    isFlat: false,
  });
});

test.each([0, 1])(
  'any photo reaches Skia small, by steps of at most a half (%i turns)',
  (turns) => {
    const side = fc.integer({ min: 16, max: 15_000 });
    fc.assert(
      fc.property(fc.record({ width: side, height: side }), (photo) => {
        const source = { ...photo, turns };
        const result = shrunkToFit(shownSize(source), 2000);
        const { region, resizes, isFlat } = planCut(
          cornersAt(wholePhoto(source), 0),
          photo,
          result,
        );
        const steps = [region, ...resizes];
        const cut = steps.at(-1);
        expect(cut.width * cut.height).toBeLessThanOrEqual(CUT_PIXELS);
        expect(Math.max(cut.width, cut.height)).toBeGreaterThan(
          0.98 * Math.max(result.width, result.height),
        );
        resizes.forEach(({ width }, index) => {
          expect(width * 2).toBeGreaterThanOrEqual(steps[index].width);
        });
        expect(isFlat).toBe(turns === 0);
        expect(cut).toMatchObject(isFlat ? result : {});
      }),
    );
  },
);
