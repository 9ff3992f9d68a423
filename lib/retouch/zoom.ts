import { clamp, scaleToFit, type Point, type Rect, type Size } from '@/lib/geometry/shapes';
import { MAX_ZOOM, type Steer } from '@/lib/ink/viewport';

/** How far the picture's centre is from the stage's, and a factor at which 1 shows all of it. */
export interface Zoom extends Point {
  factor: number;
}

export const WHOLE_PICTURE: Zoom = { x: 0, y: 0, factor: 1 };

/** Room to start a box outside the picture. */
const MARGIN = 16;

/** Where the picture lies on the stage, which it cannot be dragged off. */
export function placePicture(picture: Size, stage: Size, zoom: Zoom): Rect {
  const room = { width: stage.width - 2 * MARGIN, height: stage.height - 2 * MARGIN };
  const scale = zoom.factor * scaleToFit(picture, room);
  const start = (side: keyof Size, offset: number) => {
    const length = picture[side] * scale;
    const slack = Math.max(0, (length - room[side]) / 2);
    return (stage[side] - length) / 2 + clamp(offset, -slack, slack);
  };
  return {
    x: start('width', zoom.x),
    y: start('height', zoom.y),
    width: picture.width * scale,
    height: picture.height * scale,
  };
}

/** Keeps what was under the fingers under them. */
export function zoomed(picture: Size, stage: Size, zoom: Zoom, { from, to, spread }: Steer): Zoom {
  const { x, y, width, height } = placePicture(picture, stage, zoom);
  const factor = clamp(zoom.factor * spread, 1, MAX_ZOOM);
  const growth = factor / zoom.factor;
  return {
    x: to.x + (x + width / 2 - from.x) * growth - stage.width / 2,
    y: to.y + (y + height / 2 - from.y) * growth - stage.height / 2,
    factor,
  };
}
