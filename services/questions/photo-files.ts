import { photoFiles, type NewPhoto, type Photo } from '@/lib/photos/photo';
import type { AppContext } from '@/services/context';

/** Call it once no row names the files. Any that cannot be removed are left to the sweep. */
export async function removeImages(app: AppContext, names: readonly string[]): Promise<void> {
  await Promise.allSettled(names.map((name) => app.files.remove(app.notebook.imagePath(name))));
}

/**
 * Runs a save that stores photos. `store` writes a photo's files whole, to be named by a row
 * afterwards; if the save fails, they are taken back.
 */
export async function savingPhotos<T>(
  app: AppContext,
  save: (store: (photo: NewPhoto) => Promise<Photo>) => Promise<T>,
): Promise<T> {
  const written: string[] = [];

  async function store(photo: NewPhoto): Promise<Photo> {
    const stem = app.newId();
    const stored = {
      ...photo,
      file: `${stem}.jpg`,
      thumbnail: `${stem}-thumbnail.jpg`,
      original: photo.original && `${stem}-original.jpg`,
    };
    written.push(...photoFiles(stored));
    for (const kind of ['file', 'thumbnail', 'original'] as const) {
      const [name, bytes] = [stored[kind], photo[kind]];
      if (name && bytes) await app.files.write(app.notebook.imagePath(name), bytes);
    }
    return stored;
  }

  try {
    return await save(store);
  } catch (error) {
    await removeImages(app, written);
    throw error;
  }
}
