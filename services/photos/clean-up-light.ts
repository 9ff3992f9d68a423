import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';

import { AppError } from '@/lib/errors/app-error';
import { clamp, type Size } from '@/lib/geometry/shapes';
import type { Bitmap } from '@/lib/layout/bitmap';
import { estimatePaperLight, LIGHT_SAMPLE_SIDE, type PaperLight } from '@/lib/layout/paper-light';
import { shrunkToFit } from '@/lib/photos/limits';

import { drawToImage, readBitmap, sizeOf, withImage } from './raster';

/** Print paler than this, as in a dim or soft photo, is darkened. */
const PALE_INK = 0.3;
const SMOOTHED_SIDE = 500;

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

function stretch(canvas: SkCanvas, bitmap: Bitmap, over: Size, filter: FilterMode, paint: SkPaint) {
  withImage(opaqueImage(bitmap), (image) =>
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect(0, 0, bitmap.width, bitmap.height),
      Skia.XYWHRect(0, 0, over.width, over.height),
      filter,
      MipmapMode.None,
      paint,
    ),
  );
}

function blendOver(canvas: SkCanvas, picture: SkImage, cells: Bitmap, mode: BlendMode) {
  // Light changes too slowly for steps of a few pixels to show, so it is smoothed while still small.
  const size = shrunkToFit(sizeOf(picture), SMOOTHED_SIDE);
  const paint = Skia.Paint();
  const smooth = drawToImage(size, (small) =>
    stretch(small, cells, size, FilterMode.Linear, paint),
  );
  paint.setBlendMode(mode);
  stretch(canvas, withImage(smooth, readBitmap), sizeOf(picture), FilterMode.Nearest, paint);
  paint.dispose();
}

/** Divides the picture by the blank sheet. Colour dodge divides by the inverse of what is drawn. */
export function evenOutLight(canvas: SkCanvas, picture: SkImage, light: PaperLight): void {
  const { blankSheet, grainLevel, inkLevel } = light;
  // Just low enough to turn the grain white, since faint lines fade by as much.
  const white = clamp(grainLevel, 0.9, 0.965);
  const data = blankSheet.data.map((level, i) => (i % 4 === 3 ? 255 : 255 - white * level));
  blendOver(canvas, picture, { ...blankSheet, data }, BlendMode.ColorDodge);

  if (inkLevel <= PALE_INK) return;
  const range = 1 - Math.min(0.3, 0.6 * inkLevel);
  canvas.drawColor(Float32Array.of(range, range, range, 1), BlendMode.ColorBurn);
}

export function restoreLight(canvas: SkCanvas, picture: SkImage, light: PaperLight): void {
  blendOver(canvas, picture, light.blankSheet, BlendMode.Modulate);
}
