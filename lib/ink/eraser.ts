import { clamp, type Point } from '@/lib/geometry/shapes';

import { boundsOf, overlap } from './bounds';
import type { Stroke } from './stroke';

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = clamp(along, 0, 1);
  return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}

const sideOf = (point: Point, from: Point, to: Point) =>
  (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);

function gapBetween(a: Point, b: Point, c: Point, d: Point): number {
  const cross = sideOf(a, c, d) * sideOf(b, c, d) < 0 && sideOf(c, a, b) * sideOf(d, a, b) < 0;
  if (cross) return 0;
  return Math.min(
    distanceToSegment(a, c, d),
    distanceToSegment(b, c, d),
    distanceToSegment(c, a, b),
    distanceToSegment(d, a, b),
  );
}

/** Tells which strokes an eraser touches on its way, also between two samples far apart. */
export function sweptBy(from: Point, to: Point, radius: number): (stroke: Stroke) => boolean {
  const swept = {
    left: Math.min(from.x, to.x) - radius,
    top: Math.min(from.y, to.y) - radius,
    right: Math.max(from.x, to.x) + radius,
    bottom: Math.max(from.y, to.y) + radius,
  };
  return (stroke) =>
    overlap(swept, boundsOf(stroke)) &&
    stroke.points.some(([x, y], index) => {
      const [nextX, nextY] = stroke.points[index + 1] ?? [x, y];
      return gapBetween(from, to, { x, y }, { x: nextX, y: nextY }) <= radius + stroke.width / 2;
    });
}
