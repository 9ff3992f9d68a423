import { getStroke } from 'perfect-freehand';

import { isHighlight, type Stroke } from './stroke';

/** The polygon around a stroke. A live stroke gets the same one, so nothing shifts on lifting. */
export function outlineOf(stroke: Stroke): [number, number][] {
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
