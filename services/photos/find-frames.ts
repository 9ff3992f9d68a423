import { clamp, type Quad } from '@/lib/geometry/shapes';
import { ANALYSIS_SIDE, suggestFramesInSlices } from '@/lib/layout/suggest-frames';
import { mapQuad } from '@/lib/photos/corners';
import { shownSize, wholePhoto, type Source } from '@/lib/photos/picture';
import type { Services } from '@/services/context';

import { flatten } from './flatten';
import { readBitmap, withImage } from './raster';

/** The questions on a photo, in its turned pixels. It works in slices, so presses get their turn. */
export async function findFrames(
  app: Services,
  source: Source,
  signal: AbortSignal,
): Promise<Quad[]> {
  async function pause() {
    await new Promise((resume) => setTimeout(resume, 0));
    if (signal.aborted) throw new Error('The frames are no longer wanted');
  }

  const small = await flatten(app, [wholePhoto(source)], ANALYSIS_SIDE);
  const bitmap = withImage(small, readBitmap);
  await pause();
  const { whole, frames } = await suggestFramesInSlices(bitmap, pause);
  if (whole) return [];

  const { width, height } = shownSize(source);
  return frames.map((frame) =>
    mapQuad(frame, ({ x, y }) => ({
      x: clamp(x / bitmap.width, 0, 1) * width,
      y: clamp(y / bitmap.height, 0, 1) * height,
    })),
  );
}
