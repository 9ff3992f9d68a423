import type { Cover, Position } from './retouching';

export interface CoverShape {
  /** SVG path data. A stroke has round ends and joins. */
  path: string;
  style: 'fill' | 'stroke';
  strokeWidth: number;
}

/** A cover on a picture that is `width` wide. The editor and the saved picture both draw this. */
export function coverShape(cover: Cover, width: number): CoverShape {
  const through = (points: Position[]) =>
    `M${points.map((point) => point.map((value) => (value * width).toFixed(1))).join('L')}`;
  if (cover.kind === 'box') {
    const { from, to } = cover;
    const path = `${through([from, [to[0], from[1]], to, [from[0], to[1]]])}Z`;
    return { path, style: 'fill', strokeWidth: 0 };
  }
  // The first point comes twice, so that a single tap leaves a dot.
  const path = through([...cover.points.slice(0, 1), ...cover.points]);
  return { path, style: 'stroke', strokeWidth: cover.width * width };
}
