import { distance, type Quad, type Size } from '@/lib/geometry/shapes';

/** The rectangle that the corners flatten to, at the photo's own resolution. */
export const flatSize = ([a, b, c, d]: Quad): Size => ({
  width: (distance(a, b) + distance(d, c)) / 2,
  height: (distance(a, d) + distance(b, c)) / 2,
});

/** The 3×3 matrix, row by row, that takes the corners to those of a rectangle at the origin. */
export function flatteningMatrix([p, q, r, s]: Quad, { width, height }: Size): number[] {
  // The projection of the unit square onto the corners has a closed form.
  const skew = { x: p.x - q.x + r.x - s.x, y: p.y - q.y + r.y - s.y };
  const area = (q.x - r.x) * (s.y - r.y) - (s.x - r.x) * (q.y - r.y);
  const g = (skew.x * (s.y - r.y) - (s.x - r.x) * skew.y) / area;
  const h = ((q.x - r.x) * skew.y - skew.x * (q.y - r.y)) / area;
  const [a, b, c] = [q.x - p.x + g * q.x, s.x - p.x + h * s.x, p.x];
  const [d, e, f] = [q.y - p.y + g * q.y, s.y - p.y + h * s.y, p.y];

  // Its adjugate is its inverse, up to a factor that a projection ignores.
  const last = a * e - b * d;
  return [
    ...[e - f * h, c * h - b, b * f - c * e].map((value) => value * width),
    ...[f * g - d, a - c * g, c * d - a * f].map((value) => value * height),
    ...[d * h - e * g, b * g - a * h, last],
  ].map((value) => value / last);
}
