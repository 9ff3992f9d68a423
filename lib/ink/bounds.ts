import type { Stroke } from './stroke';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const measured = new WeakMap<Stroke, Bounds>();

/** The box that holds a finished stroke at any pressure. */
export function boundsOf(stroke: Stroke): Bounds {
  const known = measured.get(stroke);
  if (known) return known;
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of stroke.points) {
    bounds.left = Math.min(bounds.left, x - stroke.width);
    bounds.top = Math.min(bounds.top, y - stroke.width);
    bounds.right = Math.max(bounds.right, x + stroke.width);
    bounds.bottom = Math.max(bounds.bottom, y + stroke.width);
  }
  measured.set(stroke, bounds);
  return bounds;
}

export const overlap = (a: Bounds, b: Bounds): boolean =>
  a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

/** From where to where ink runs down a page. Both are zero on a blank one. */
export function inkSpan(strokes: readonly Stroke[]): { top: number; bottom: number } {
  const bottom = strokes.reduce((most, stroke) => Math.max(most, boundsOf(stroke).bottom), 0);
  const top = strokes.reduce((least, stroke) => Math.min(least, boundsOf(stroke).top), bottom);
  return { top, bottom };
}
