import type { Quad, Size } from '@/lib/geometry/shapes';

import { mapQuad } from './corners';

/** A picture's size after that many quarter turns. */
export const turnedSize = ({ width, height }: Size, turns: number): Size =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

/** Where corners land when their picture is turned clockwise. Negative turns go back. */
export function turnCorners(corners: Quad, size: Size, turns: number): Quad {
  if (turns % 4 === 0) return corners;
  const turned = mapQuad(corners, ({ x, y }) => ({ x: size.height - y, y: x }));
  return turnCorners(turned, turnedSize(size, 1), turns - 1);
}
