import type { Point } from '@/lib/geometry/shapes';
import { sum } from '@/lib/layout/statistics';

type Polygon = readonly Point[];

const sidesOf = (polygon: Polygon) =>
  polygon.map((from, i) => [from, polygon[(i + 1) % polygon.length]!] as const);

const areaOf = (polygon: Polygon) =>
  Math.abs(sum(sidesOf(polygon).map(([a, b]) => a.x * b.y - b.x * a.y))) / 2;

/** What is left of a polygon on the inner side of a clockwise edge. */
function clip(polygon: Polygon, [from, to]: readonly [Point, Point]): Polygon {
  const depth = ({ x, y }: Point) =>
    (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
  return sidesOf(polygon).flatMap(([a, b]) => {
    const kept = depth(a) >= 0 ? [a] : [];
    if (depth(a) >= 0 === depth(b) >= 0) return kept;
    const share = depth(a) / (depth(a) - depth(b));
    return [...kept, { x: a.x + share * (b.x - a.x), y: a.y + share * (b.y - a.y) }];
  });
}

/** Intersection over union of two convex, clockwise polygons. */
export function overlap(a: Polygon, b: Polygon): number {
  const shared = areaOf(sidesOf(b).reduce(clip, a));
  return shared / (areaOf(a) + areaOf(b) - shared);
}
