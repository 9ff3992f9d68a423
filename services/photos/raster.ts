import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import { colors } from '@/constants/theme';
import { AppError } from '@/lib/errors/app-error';
import type { Size } from '@/lib/geometry/shapes';
import { shrunkToFit } from '@/lib/photos/limits';

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

/** Skia's pixels are outside the garbage collector's sight, so each image is freed after use. */
export function withImage<T>(image: SkImage, work: (image: SkImage) => T): T {
  try {
    return work(image);
  } finally {
    image.dispose();
  }
}

/** Draws on white paper. The surface is the CPU's, which needs no graphics context. */
export function drawToImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new AppError('capture.errors.outOfMemory');
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colors.paper));
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export function decodeImage(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError('capture.errors.damaged');
  return image;
}

export const encodeJpeg = (image: SkImage, quality = 85): Uint8Array =>
  image.encodeToBytes(ImageFormat.JPEG, quality);

/** A new image whose longest side is at most `side`. */
export function shrinkImage(image: SkImage, side: number): SkImage {
  const size = shrunkToFit(sizeOf(image), side);
  return drawToImage(size, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
}

/** The image's pixels, as RGBA. */
export function readBitmap(image: SkImage): Size & { data: Uint8Array } {
  const size = sizeOf(image);
  const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const data = image.readPixels(0, 0, layout);
  if (!data) throw new AppError('capture.errors.outOfMemory');
  return { ...size, data: data as Uint8Array };
}
