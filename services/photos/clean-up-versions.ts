import type { SkImage } from '@shopify/react-native-skia';

import { NO_EDITS } from '@/lib/photos/photo-edits';
import type { Switches } from '@/lib/retouch/retouching';
import type { FileStore } from '@/services/files/file-store';

import { applyEdits } from './clean-up';
import { decodeImage } from './raster';

/** A picture under each setting of the two switches. Each is made once, when first asked for. */
export interface Versions {
  original: SkImage;
  under(switches: Switches): SkImage;
  dispose(): void;
}

export async function openVersions(files: FileStore, path: string): Promise<Versions> {
  const original = decodeImage(await files.read(path));
  let cleaned: SkImage | undefined;
  const faded = new Map<SkImage, SkImage>();
  return {
    original,
    under({ cleanUp, fadePen }) {
      const base = cleanUp
        ? (cleaned ??= applyEdits(original, { ...NO_EDITS, cleanUp }))
        : original;
      if (!fadePen) return base;
      const image = faded.get(base) ?? applyEdits(base, { ...NO_EDITS, fadePen });
      faded.set(base, image);
      return image;
    },
    dispose() {
      for (const image of new Set([original, cleaned, ...faded.values()])) image?.dispose();
    },
  };
}
