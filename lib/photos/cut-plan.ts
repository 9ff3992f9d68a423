import { clamp, type Quad, type Rect, type Size } from '@/lib/geometry/shapes';

import { cornersOf, sameCorners } from './corners';
import { scaledBy } from './limits';
import { flatSize } from './perspective';

/** The most that Skia is handed. It does the last of the shrinking in the same pass as the warp. */
export const CUT_PIXELS = 6_000_000;

/** What the platform does to a photo before Skia sees it: one crop, then resizes in turn. */
export interface CutPlan {
  region: Rect;
  resizes: Size[];
  /** The cut is the result already, with no perspective to take out. */
  isFlat: boolean;
}

function span(values: number[], limit: number, multiple: number): [start: number, length: number] {
  const start = clamp(Math.floor(Math.min(...values)), 0, limit - 1);
  const length = clamp(Math.ceil(Math.max(...values)), start + 1, limit) - start;
  return [start, length < multiple ? length : length - (length % multiple)];
}

/**
 * Plans the cut around `corners`, for a result of size `result`. It shrinks by exact halves:
 * Android's resize skips pixels at any greater ratio, which breaks up thin print.
 */
export function planCut(corners: Quad, photo: Size, result: Size): CutPlan {
  const flat = flatSize(corners);
  const scale = Math.max(result.width / flat.width, result.height / flat.height);
  const halvings = Math.max(0, Math.floor(-Math.log2(scale) + 0.01));
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, width] = span(xs, photo.width, 2 ** halvings);
  const [y, height] = span(ys, photo.height, 2 ** halvings);
  const region = { x, y, width, height };

  const resizes = Array.from({ length: halvings }, (_, step) =>
    scaledBy(region, 0.5 ** (step + 1)),
  );
  const halved = resizes.at(-1) ?? region;
  const isFlat = sameCorners(corners, cornersOf(photo));
  if (isFlat && (halved.width !== result.width || halved.height !== result.height)) {
    resizes.push({ width: result.width, height: result.height });
  } else if (halved.width * halved.height > CUT_PIXELS) {
    resizes.push(scaledBy(region, Math.min(scale, Math.sqrt(CUT_PIXELS / (width * height)))));
  }
  return { region, resizes, isFlat };
}
