import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';

import type { Quad } from '@/lib/geometry/shapes';
import { mapQuad } from '@/lib/photos/corners';
import { planCut, type CutPlan } from '@/lib/photos/cut-plan';
import { flatteningMatrix } from '@/lib/photos/perspective';
import { cornersAt, type Part } from '@/lib/photos/picture';
import { stackParts, type Slot } from '@/lib/photos/stack';
import type { Services } from '@/services/context';

import { decodeImage, drawToImage, withImage } from './raster';

type Cutting = Pick<Services, 'files' | 'photoCutter'>;

/** One decoded photo in memory at a time. */
const decoder = new Mutex();

interface Piece {
  slot: Slot;
  /** On the photo as it arrived, led by the corner that becomes the top left. */
  corners: Quad;
  plan: CutPlan;
  bytes: Uint8Array;
}

async function cutPiece(app: Cutting, slot: Slot): Promise<Piece> {
  const corners = cornersAt(slot.part, 0);
  const { source } = slot.part;
  const plan = planCut(corners, source, slot);
  const uri = await app.files.uri(source.path);
  const bytes = await decoder.runExclusive(() => app.photoCutter.cut(uri, source, plan));
  return { slot, corners, plan, bytes };
}

function drawPiece(canvas: SkCanvas, { slot, corners, plan, bytes }: Piece): void {
  withImage(decodeImage(bytes), (cut) => {
    const { region, isFlat } = plan;
    if (isFlat) return canvas.drawImage(cut, 0, slot.top);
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

/** Cuts each part from its photo, takes the perspective out, and stacks the parts on white. */
export async function flatten(
  app: Cutting,
  parts: readonly Part[],
  side?: number,
): Promise<SkImage> {
  const stack = stackParts(parts, side);
  const pieces = await Promise.all(stack.slots.map((slot) => cutPiece(app, slot)));
  return drawToImage(stack, (canvas) => {
    for (const piece of pieces) drawPiece(canvas, piece);
  });
}
