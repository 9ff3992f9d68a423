import type { Point, Quad } from '@/lib/geometry/shapes';

import type { Box } from './box';
import type { Mark } from './marks';

/** Lines that are parallel on paper and fan out in a photo. */
export interface Fan {
  /** The slope of the line through the centre. */
  slope: number;
  /** How much the slope grows for each pixel away from that line. */
  spread: number;
}

/** How the page lies in the photo. Page coordinates start at `centre`. */
export interface Perspective {
  centre: Point;
  rows: Fan;
  columns: Fan;
}

export const tiltedBy = (centre: Point, slope: number): Perspective => ({
  centre,
  rows: { slope, spread: 0 },
  columns: { slope: -slope, spread: 0 },
});

export function toPage({ centre, rows, columns }: Perspective, photoX: number, photoY: number) {
  const x = photoX - centre.x;
  const y = photoY - centre.y;
  return {
    x: (x - columns.slope * y) / (1 + columns.spread * y),
    y: (y - rows.slope * x) / (1 + rows.spread * x),
  };
}

function toPhoto({ centre, rows, columns }: Perspective, pageX: number, pageY: number): Point {
  const lean = columns.slope + columns.spread * pageX;
  const rise = rows.slope + rows.spread * pageY;
  const x = (pageX + lean * pageY) / (1 - lean * rise);
  return { x: centre.x + x, y: centre.y + pageY + rise * x };
}

export const quadInPhoto = (view: Perspective, { left, top, right, bottom }: Box): Quad => [
  toPhoto(view, left, top),
  toPhoto(view, right, top),
  toPhoto(view, right, bottom),
  toPhoto(view, left, bottom),
];

/** The mark with its box in page coordinates. */
export function straighten(view: Perspective, mark: Mark, unit: number): Mark {
  const { runs, isColoured, isCutOff } = mark;
  const halfWidth = (mark.right - mark.left) / 2;
  const halfHeight = (mark.bottom - mark.top) / 2;
  // Tilt hardly changes the size of a single letter, so moving its centre is enough.
  if (halfWidth + halfHeight < 1.5 * unit) {
    const { x, y } = toPage(view, mark.left + halfWidth, mark.top + halfHeight);
    const left = x - halfWidth;
    return {
      left,
      top: y - halfHeight,
      right: x + halfWidth,
      bottom: y + halfHeight,
      runs,
      isColoured,
      isCutOff,
    };
  }
  const box = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
    runs,
    isColoured,
    isCutOff,
  };
  for (const run of runs) {
    const reach = (run.to - run.from) / 2;
    const { x, y } = toPage(view, run.from + reach, run.y + 0.5);
    if (x - reach < box.left) box.left = x - reach;
    if (x + reach > box.right) box.right = x + reach;
    if (y - 0.5 < box.top) box.top = y - 0.5;
    if (y + 0.5 > box.bottom) box.bottom = y + 0.5;
  }
  return box;
}
