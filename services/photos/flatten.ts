import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Quad, Rect } from '@/lib/geometry/shapes';
import { mapQuad } from '@/lib/photos/corners';
import { planCut } from '@/lib/photos/cut-plan';
import { PHOTO_LIMITS, shrunkToFit } from '@/lib/photos/limits';
import { flatSize, flatteningMatrix } from '@/lib/photos/perspective';
import { cornersAt, type Part } from '@/lib/photos/picture';
import { stackParts, type Slot } from '@/lib/photos/stack';
import type { FileStore } from '@/services/files/file-store';

import { cutPhoto } from './cut-photo';
import { decodeImage, drawToImage, withImage } from './raster';

interface Piece {
  slot: Slot;
  /** On the photo as it arrived, led by the corner that becomes the top left. */
  corners: Quad;
  region: Rect;
  bytes: Uint8Array;
}

async function cutPiece(files: FileStore, slot: Slot): Promise<Piece> {
  const corners = cornersAt(slot.part, 0);
  const flat = flatSize(corners);
  const scale = Math.max(slot.width / flat.width, slot.height / flat.height);
  const plan = planCut(corners, slot.part.source, scale);
  const bytes = await cutPhoto(files, slot.part.source, plan);
  return { slot, corners, region: plan.region, bytes };
}

function drawPiece(canvas: SkCanvas, { slot, corners, region, bytes }: Piece): void {
  withImage(decodeImage(bytes), (cut) => {
    const onCut = mapQuad(corners, ({ x, y }) => ({
      x: ((x - region.x) * cut.width()) / region.width,
      y: ((y - region.y) * cut.height()) / region.height,
    }));
    const shader = cut.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.Nearest,
      Skia.Matrix(flatteningMatrix(onCut, slot)),
    );
    const paint = Skia.Paint();
    paint.setShader(shader);
    canvas.save();
    canvas.translate(0, slot.top);
    canvas.drawRect(Skia.XYWHRect(0, 0, slot.width, slot.height), paint);
    canvas.restore();
    paint.dispose();
    shader.dispose();
  });
}

interface Options {
  /** The longest side of the result, where less than usual is enough. */
  side?: number;
  /** Awaited between the cutting and the drawing. It may throw to end the work there. */
  pause?(): Promise<void>;
}

/** Cuts each part from its photo, takes the perspective out, and stacks the parts on white. */
export async function flatten(
  files: FileStore,
  parts: readonly Part[],
  { side = PHOTO_LIMITS.side, pause }: Options = {},
): Promise<SkImage> {
  const stack = stackParts(parts);
  const pieces = await Promise.all(stack.slots.map((slot) => cutPiece(files, slot)));
  await pause?.();
  const size = shrunkToFit(stack, side);
  return drawToImage(size, (canvas) => {
    canvas.scale(size.width / stack.width, size.height / stack.height);
    for (const piece of pieces) drawPiece(canvas, piece);
  });
}
