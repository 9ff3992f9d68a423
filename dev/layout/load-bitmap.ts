import sharp from 'sharp';

import type { Bitmap } from '@/lib/layout/bitmap';
import { ANALYSIS_SIDE } from '@/lib/layout/suggest-frames';

/** An image file, upright and shrunk for analysis. */
export async function loadBitmap(file: string | Buffer, side = ANALYSIS_SIDE): Promise<Bitmap> {
  const { data, info } = await sharp(file)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}
