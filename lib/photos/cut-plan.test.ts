import fc from 'fast-check';

import { cornersOf, mapQuad } from './corners';
import { CUT_PIXELS, planCut } from './cut-plan';
import { shrinkFactor } from './limits';

test('a small question is cut from a large page at full resolution', () => {
  const corners = mapQuad(cornersOf({ width: 900, height: 400 }), ({ x, y }) => ({
    x: x + 2000,
    y: y + 700,
  }));
  expect(planCut(corners, { width: 4032, height: 3024 }, 1)).toEqual({
    region: { x: 2000, y: 700, width: 900, height: 400 },
    resizes: [],
  });
});

test('any whole photo reaches Skia small, by steps of at most a half', () => {
  const side = fc.integer({ min: 16, max: 15_000 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (photo) => {
      const scale = shrinkFactor(photo, 2000);
      const { region, resizes } = planCut(cornersOf(photo), photo, scale);
      const steps = [region, ...resizes];
      const cut = steps.at(-1);
      expect(cut.width * cut.height).toBeLessThanOrEqual(CUT_PIXELS);
      expect(Math.max(cut.width, cut.height)).toBeGreaterThan(
        0.98 * scale * Math.max(photo.width, photo.height),
      );
      resizes.forEach(({ width }, index) => {
        expect(width * 2).toBeGreaterThanOrEqual(steps[index].width);
      });
    }),
  );
});
