import { distance, type Point, type Quad, type Size } from '@/lib/geometry/shapes';

/** The rectangle that the corners flatten to, at the photo's own resolution. */
export const flatSize = ([a, b, c, d]: Quad): Size => ({
  width: (distance(a, b) + distance(d, c)) / 2,
  height: (distance(a, d) + distance(b, c)) / 2,
});

/** A projection: a 3×3 matrix, row by row. */
type Matrix = [number, number, number, number, number, number, number, number, number];

export function project([a, b, c, d, e, f, g, h, i]: Matrix, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

/** The adjugate is the inverse, up to a factor that a projection ignores. */
export function invert([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const last = a * e - b * d;
  return [
    ...[e * i - f * h, c * h - b * i, b * f - c * e],
    ...[f * g - d * i, a * i - c * g, c * d - a * f],
    ...[d * h - e * g, b * g - a * h, last],
  ].map((value) => value / last) as Matrix;
}

/** The projection that takes the corners to those of a rectangle at the origin. */
export function flatteningMatrix([p, q, r, s]: Quad, { width, height }: Size): Matrix {
  // The projection of the unit square onto the corners has a closed form.
  const skew = { x: p.x - q.x + r.x - s.x, y: p.y - q.y + r.y - s.y };
  const area = (q.x - r.x) * (s.y - r.y) - (s.x - r.x) * (q.y - r.y);
  const g = (skew.x * (s.y - r.y) - (s.x - r.x) * skew.y) / area;
  const h = ((q.x - r.x) * skew.y - skew.x * (q.y - r.y)) / area;
  const [a, b, c] = [q.x - p.x + g * q.x, s.x - p.x + h * s.x, p.x];
  const [d, e, f] = [q.y - p.y + g * q.y, s.y - p.y + h * s.y, p.y];
  return invert([a / width, b / height, c, d / width, e / height, f, g / width, h / height, 1]);
}
