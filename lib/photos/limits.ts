import type { Size } from '@/lib/geometry/shapes';

export const PHOTO_LIMITS = {
  /** A file over either of these is refused before it is decoded. */
  megabytes: 100,
  megapixels: 250,
  /** The longest side of what is stored. */
  side: 2000,
  thumbnailSide: 640,
  /** More parts than this, stacked within `side`, would be too small to read. */
  parts: 6,
  photosAtOnce: 30,
} as const;

export const scaledBy = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The scale that brings the longest side down to `side`. It never enlarges. */
export const shrinkFactor = ({ width, height }: Size, side: number): number =>
  Math.min(1, side / Math.max(width, height));

export const shrunkToFit = (size: Size, side: number): Size =>
  scaledBy(size, shrinkFactor(size, side));
