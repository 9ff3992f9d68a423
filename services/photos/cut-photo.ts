import { Mutex } from 'async-mutex';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { scaleToFit } from '@/lib/geometry/shapes';
import type { CutPlan } from '@/lib/photos/cut-plan';
import type { Source } from '@/lib/photos/picture';
import type { FileStore } from '@/services/files/file-store';

import { loadSmall } from './load-small';

/** Decoded whole, a 200-megapixel photo takes 800 MB. Above this it is decoded smaller. */
const DECODED_PIXELS = 64e6;

/** One decoded photo in memory at a time. */
const decoder = new Mutex();

async function renderCut(uri: string, source: Source, { region, resizes }: CutPlan) {
  const { width, height } = source;
  const fit = Math.sqrt(DECODED_PIXELS / (width * height));
  const smaller = fit < 1 ? await loadSmall(uri, Math.floor(Math.max(width, height) * fit)) : null;
  const scale = smaller ? scaleToFit(source, smaller) : 1;
  const context = ImageManipulator.manipulate(smaller ?? uri);
  try {
    if (region.width < width || region.height < height) {
      context.crop({
        originX: Math.floor(region.x * scale),
        originY: Math.floor(region.y * scale),
        width: Math.max(1, Math.floor(region.width * scale)),
        height: Math.max(1, Math.floor(region.height * scale)),
      });
    }
    for (const size of resizes) context.resize(size);
    const image = await context.renderAsync();
    // JPEG would turn transparency black. PNG carries it to Skia, which draws on white.
    const format = source.opaque ? SaveFormat.JPEG : SaveFormat.PNG;
    return await image.saveAsync({ format, compress: 0.95 }).finally(() => image.release());
  } finally {
    context.release();
    smaller?.release();
  }
}

/**
 * Has the platform turn a photo upright, crop it and shrink it, and returns the encoded result.
 * It is kept beside the photo, since the frame finder and Whole photo ask for the same cut.
 */
export const cutPhoto = (files: FileStore, source: Source, plan: CutPlan): Promise<Uint8Array> =>
  decoder.runExclusive(async () => {
    const { x, y, width, height } = plan.region;
    const name = [source.path, x, y, width, height, plan.resizes.at(-1)?.width ?? width].join('-');
    if ((await files.size(name)) !== null) return files.read(name);

    const { uri } = await renderCut(await files.uri(source.path), source, plan);
    await files.copyIn(uri, name).catch(async (error: unknown) => {
      // Half a copy must not be mistaken for the cut on the next try.
      await files.remove(name);
      throw error;
    });
    return files.read(name);
  });
