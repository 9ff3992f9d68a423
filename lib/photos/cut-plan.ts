import { clamp, type Quad, type Rect, type Size } from '@/lib/geometry/shapes';

import { scaledBy } from './limits';

/** The most that Skia is handed. It does the last of the shrinking in the same pass as the warp. */
export const CUT_PIXELS = 6_000_000;

/** What the platform does to a photo before Skia sees it: one crop, then resizes in turn. */
export interface CutPlan {
  region: Rect;
  resizes: Size[];
}

function span(values: number[], limit: number, multiple: number): [start: number, length: number] {
  const start = clamp(Math.floor(Math.min(...values)), 0, limit - 1);
  const length = clamp(Math.ceil(Math.max(...values)), start + 1, limit) - start;
  return [start, length < multiple ? length : length - (length % multiple)];
}

/**
 * Plans the cut around `corners`, for a result at `scale` of the photo's resolution. It shrinks by
 * exact halves: Android's resize skips pixels at any greater ratio, which breaks up thin print.
 */
export function planCut(corners: Quad, photo: Size, scale: number): CutPlan {
  const halvings = Math.max(0, Math.floor(-Math.log2(scale) + 0.01));
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, width] = span(xs, photo.width, 2 ** halvings);
  const [y, height] = span(ys, photo.height, 2 ** halvings);
  const region = { x, y, width, height };

  const resizes = Array.from({ length: halvings }, (_, step) =>
    scaledBy(region, 0.5 ** (step + 1)),
  );
  const halved = resizes.at(-1) ?? region;
  if (halved.width * halved.height > CUT_PIXELS) {
    resizes.push(scaledBy(region, Math.min(scale, Math.sqrt(CUT_PIXELS / (width * height)))));
  }
  return { region, resizes };
}
