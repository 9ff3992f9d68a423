import type { Services } from '@/services/context';

import type { SharedFile } from './share-inbox';

const FOLDER = 'drafts/shares';

/** Copies a share's first image into the app, and returns its path. Null when it has no image. */
export async function keepSharedPhoto(
  app: Services,
  files: readonly SharedFile[],
): Promise<string | null> {
  const image = files.find(({ mimeType }) => mimeType.startsWith('image/'));
  if (!image) return null;
  const extension = /^image\/(\w+)$/.exec(image.mimeType)?.[1] ?? 'image';
  const path = `${FOLDER}/${app.newId()}.${extension}`;
  await app.files.copyIn(image.uri, path);
  return path;
}

/** Copies that an earlier run left behind are never offered again. */
export const clearSharedPhotos = (app: Services): Promise<void> => app.files.remove(FOLDER);
