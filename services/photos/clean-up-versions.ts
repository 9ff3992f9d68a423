import type { SkImage } from '@shopify/react-native-skia';

import type { Switches } from '@/lib/retouch/retouching';
import type { FileStore } from '@/services/files/file-store';

import { applyEdits } from './clean-up';
import { decodeImage } from './raster';

/** A picture under each setting of the two switches. Each is made once, when first asked for. */
export interface Versions {
  under(switches: Switches): SkImage;
  dispose(): void;
}

export async function openVersions(files: FileStore, path: string): Promise<Versions> {
  const original = decodeImage(await files.read(path));
  const made = new Map<string, SkImage>();
  return {
    under({ cleanUp, fadePen }) {
      const key = `${cleanUp} ${fadePen}`;
      const image = made.get(key) ?? applyEdits(original, { cleanUp, fadePen, covers: [] });
      made.set(key, image);
      return image;
    },
    dispose() {
      for (const image of new Set([original, ...made.values()])) image.dispose();
    },
  };
}
