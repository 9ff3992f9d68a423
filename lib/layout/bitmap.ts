import type { Size } from '@/lib/geometry/shapes';

/** Opaque pixels, four bytes each (RGBA), row by row. */
export interface Bitmap extends Size {
  data: Uint8Array | Uint8ClampedArray;
}
