import { distance, type Point, type Quad } from '@/lib/geometry/shapes';
import { centreOf } from '@/lib/photos/corners';

const SIDESTEPS = [0, 1, -1, 2, -2, 3, -3];

/**
 * Where each frame's badge goes on screen: in its middle, away from the corners that the learner
 * may want to tap. A badge steps aside to stay `apart` from the others and from the handles.
 */
export function badgeSpots(
  frames: readonly Quad[],
  handles: Quad,
  { scale, width }: { scale: number; width: number },
  apart: number,
): Point[] {
  const spots = handles.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const isFree = (spot: Point) =>
    spot.x >= 0 && spot.x <= width && spots.every((other) => distance(other, spot) >= apart);
  for (const frame of frames) {
    const { x, y } = centreOf(frame);
    const beside = (steps: number) => ({ x: x * scale + steps * apart, y: y * scale });
    spots.push(SIDESTEPS.map(beside).find(isFree) ?? beside(0));
  }
  return spots.slice(handles.length);
}
