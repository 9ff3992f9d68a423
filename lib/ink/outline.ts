import { getStroke } from 'perfect-freehand';

import { isHighlight, type Stroke } from './stroke';

/** The polygon around a stroke. A live stroke gets the same one, so nothing shifts on lifting. */
function polygonOf(stroke: Stroke): [number, number][] {
  const { points } = stroke;
  // perfect-freehand stretches a lone point into a dash, and keeps a doubled one round.
  return getStroke(points.length === 1 ? [...points, ...points] : points, {
    size: stroke.width,
    thinning: isHighlight(stroke) ? 0 : 0.55,
    smoothing: 0.4,
    // More than this rounds the corners off small digits.
    streamline: 0.3,
    simulatePressure: false,
    last: true,
  });
}

/**
 * A stroke's closed shape: quadratic curves, each `[control x, control y, x, y]`, through the
 * midpoints of the polygon's sides, so that it stays smooth when zoomed.
 */
export function outlineOf(stroke: Stroke): { start?: number[]; curves: number[][] } {
  const polygon = polygonOf(stroke);
  const curves = polygon.map(([x, y], index) => {
    const [nextX, nextY] = polygon[(index + 1) % polygon.length] ?? [x, y];
    return [x, y, (x + nextX) / 2, (y + nextY) / 2];
  });
  return { start: curves.at(-1)?.slice(2), curves };
}
