import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { AppError } from '@/lib/errors/app-error';
import type { Size } from '@/lib/geometry/shapes';
import type { Bitmap } from '@/lib/layout/bitmap';
import { estimatePaperLight, LIGHT_SAMPLE_SIDE, type PaperLight } from '@/lib/layout/paper-light';
import { shrunkToFit } from '@/lib/photos/limits';

import { drawToImage, readBitmap, sizeOf, withImage } from './raster';

/** Anything this close to the paper's brightness turns white, which takes the grain with it. */
const WHITE_POINT = 0.93;
/** Print paler than this, as in a dim or soft photo, is darkened. */
const PALE_INK = 0.25;

export function opaqueImage({ width, height, data }: Bitmap): SkImage {
  const bytes = Skia.Data.fromBytes(new Uint8Array(data.buffer, data.byteOffset, data.length));
  const layout = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(layout, bytes, width * 4);
  bytes.dispose();
  if (!image) throw new AppError('capture.errors.outOfMemory');
  return image;
}

export function measureLight(image: SkImage): PaperLight | null {
  const size = shrunkToFit(sizeOf(image), LIGHT_SAMPLE_SIDE);
  // Smoothing would mix the print into the paper between its lines.
  const sample = drawToImage(size, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
  });
  return estimatePaperLight(withImage(sample, readBitmap));
}

/** Divides the canvas by the blank sheet. Colour dodge divides by the inverse of what is drawn. */
export function evenOutLight(canvas: SkCanvas, size: Size, { blankSheet, inkLevel }: PaperLight) {
  const data = blankSheet.data.map((level, i) => (i % 4 === 3 ? 255 : 255 - WHITE_POINT * level));
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.ColorDodge);
  withImage(opaqueImage({ ...blankSheet, data }), (inverse) =>
    canvas.drawImageRectOptions(
      inverse,
      Skia.XYWHRect(0, 0, blankSheet.width, blankSheet.height),
      Skia.XYWHRect(0, 0, size.width, size.height),
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    ),
  );
  paint.dispose();

  if (inkLevel <= PALE_INK) return;
  const range = 1 - Math.min(0.3, 0.6 * inkLevel);
  canvas.drawColor(Float32Array.of(range, range, range, 1), BlendMode.ColorBurn);
}
