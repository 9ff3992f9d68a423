import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { scaleToFit } from '@/lib/geometry/shapes';

import { loadSmall } from './load-small';
import type { PhotoCutter } from './photo-cutter';

/** Decoded whole, a 200-megapixel photo takes 800 MB. Above this it is decoded smaller. */
const DECODED_PIXELS = 64e6;

export const deviceCutter: PhotoCutter = {
  async cut(uri, source, { region, resizes }) {
    const { width, height } = source;
    const fit = Math.sqrt(DECODED_PIXELS / (width * height));
    const smaller =
      fit < 1 ? await loadSmall(uri, Math.floor(Math.max(width, height) * fit)) : null;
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
      const format = source.opaque ? SaveFormat.JPEG : SaveFormat.PNG;
      const saved = await image
        .saveAsync({ format, compress: 0.95 })
        .finally(() => image.release());
      const file = new File(saved.uri);
      return await file.bytes().finally(() => file.delete());
    } finally {
      context.release();
      smaller?.release();
    }
  },
};
