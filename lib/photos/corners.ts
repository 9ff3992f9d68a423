import { distance, type Point, type Quad, type Size } from '@/lib/geometry/shapes';

export const cornersOf = ({ width, height }: Size): Quad => [
  { x: 0, y: 0 },
  { x: width, y: 0 },
  { x: width, y: height },
  { x: 0, y: height },
];

export function mapQuad([a, b, c, d]: Quad, move: (corner: Point, index: number) => Point): Quad {
  'worklet';
  return [move(a, 0), move(b, 1), move(c, 2), move(d, 3)];
}

export function centreOf([a, b, c, d]: Quad): Point {
  'worklet';
  return { x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4 };
}

/** The same corners, clockwise from the top left, whatever order they were tapped in. */
export function orderCorners(corners: Quad): Quad {
  'worklet';
  const centre = centreOf(corners);
  const bearing = ({ x, y }: Point) => Math.atan2(y - centre.y, x - centre.x);
  const around: [Point, Point, Point, Point] = [...corners];
  const [a, b, c, d] = around.sort((p, q) => bearing(p) - bearing(q));

  // The top edge is the one that runs most nearly left to right. The corner nearest the origin
  // would be the wrong start for a long, tilted strip.
  const level = ([p, q, r, s]: Quad) =>
    (q.x - p.x) / (distance(p, q) || 1) + (r.x - s.x) / (distance(r, s) || 1);
  const starts: Quad[] = [
    [a, b, c, d],
    [b, c, d, a],
    [c, d, a, b],
    [d, a, b, c],
  ];
  return starts.reduce((best, next) => (level(next) > level(best) ? next : best));
}

/** How far `point` lies to the right of the line from `from` to `to`. */
function offsetFrom(from: Point, to: Point, point: Point): number {
  'worklet';
  const cross = (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
  return cross / (distance(from, to) || 1);
}

export type CornerFault = 'crossed' | 'collapsed';

/** Why these corners, joined in their order, cannot be flattened; or null when they can. */
export function cornerFault([a, b, c, d]: Quad, { width, height }: Size): CornerFault | null {
  'worklet';
  const least = Math.min(Math.max(width, height) / 120, Math.min(width, height) / 4);
  const bulges = [
    offsetFrom(d, b, a),
    offsetFrom(a, c, b),
    offsetFrom(b, d, c),
    offsetFrom(c, a, d),
  ];
  if (bulges.every((bulge) => bulge >= least) || bulges.every((bulge) => bulge <= -least)) {
    return null;
  }
  const bendsBothWays = Math.max(...bulges) >= least && Math.min(...bulges) <= -least;
  return bendsBothWays ? 'crossed' : 'collapsed';
}

export const encloses = ([a, b, c, d]: Quad, point: Point): boolean =>
  Math.min(
    offsetFrom(a, b, point),
    offsetFrom(b, c, point),
    offsetFrom(c, d, point),
    offsetFrom(d, a, point),
  ) >= 0;

export const sameCorners = (first: Quad, second: Quad): boolean =>
  first.every((corner, index) => distance(corner, second[index] ?? corner) < 0.5);

/** An SVG path around the corners. */
export function outlineOf(corners: readonly Point[], scale: number): string {
  'worklet';
  return `M${corners.map(({ x, y }) => `${x * scale} ${y * scale}`).join('L')}Z`;
}
