import { imageSize } from 'image-size';

import { AppError } from '@/lib/errors/app-error';
import type { Size } from '@/lib/geometry/shapes';

import { isCutShort } from './file-ending';
import { PHOTO_LIMITS } from './limits';

/** The names that people know, where they are not the type in capitals. */
const FORMAT_NAMES: Record<string, string> = {
  jpg: 'JPEG',
  webp: 'WebP',
  avis: 'AVIF',
  ...Object.fromEntries(['heif', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'].map((t) => [t, 'HEIC'])),
};

export function checkFileSize(bytes: number): void {
  if (bytes > PHOTO_LIMITS.megabytes * 1e6) {
    throw new AppError('capture.errors.tooManyBytes', PHOTO_LIMITS);
  }
}

function readHeader(bytes: Uint8Array) {
  try {
    return imageSize(bytes);
  } catch {
    throw new AppError('capture.errors.notAPicture');
  }
}

/** Reads a picture's format and stored size without decoding it, whatever the file is called. */
export function inspectFile(bytes: Uint8Array): Size & { format: string } {
  const { width, height, type = '' } = readHeader(bytes);
  const format = FORMAT_NAMES[type] ?? type.toUpperCase();
  if (width * height > PHOTO_LIMITS.megapixels * 1e6) {
    throw new AppError('capture.errors.tooManyPixels', PHOTO_LIMITS);
  }
  // An image view draws SVG, but nothing on a device can crop it.
  if (format === 'SVG') throw new AppError('capture.errors.unsupported', { format });
  if (isCutShort(bytes, format)) throw new AppError('capture.errors.truncated');
  return { width, height, format };
}
