import { distance, type Point, type Quad } from '@/lib/geometry/shapes';
import { centreOf, mapQuad } from '@/lib/photos/corners';

/** In shares of a frame's width, the nearest to its middle first. */
const SIDESTEPS = [0, 0.1, -0.1, 0.2, -0.2, 0.3, -0.3, 0.4, -0.4];

/**
 * Where each frame's badge goes on screen: in its middle, away from the corners that the learner
 * may want to tap. Within its frame, it steps aside to stay `apart` from other badges and handles.
 */
export function badgeSpots(
  frames: readonly Quad[],
  handles: Quad,
  scale: number,
  apart: number,
): Point[] {
  const onScreen = (quad: Quad) => mapQuad(quad, ({ x, y }) => ({ x: x * scale, y: y * scale }));
  const room = (spot: Point, others: readonly Point[]) =>
    Math.min(apart, ...others.map((other) => distance(other, spot)));

  function roomiest(frame: Quad, others: readonly Point[]): Point {
    const { x, y } = centreOf(frame);
    const [left, right] = frame;
    return SIDESTEPS.map((share) => ({
      x: x + share * (right.x - left.x),
      y: y + share * (right.y - left.y),
    })).reduce((best, spot) => (room(spot, others) > room(best, others) ? spot : best));
  }

  const [shown, grips] = [frames.map(onScreen), onScreen(handles)];
  const spots: Point[] = [];
  for (const frame of shown) spots.push(roomiest(frame, spots));
  // Handles come second, so that moving them shifts only the badges in their way.
  shown.forEach((frame, index) => {
    const spot = spots[index];
    if (!spot || room(spot, grips) === apart) return;
    spots[index] = roomiest(frame, [...spots.filter((other) => other !== spot), ...grips]);
  });
  return spots;
}
