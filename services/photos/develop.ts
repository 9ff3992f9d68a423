import type { SkImage } from '@shopify/react-native-skia';

import { PHOTO_LIMITS } from '@/lib/photos/limits';
import type { NewPhoto, Photo } from '@/lib/photos/photo';
import type { PhotoEdits } from '@/lib/photos/photo-edits';
import type { Part } from '@/lib/photos/picture';
import type { Services } from '@/services/context';

import { applyEdits } from './clean-up';
import { flatten } from './flatten';
import { decodeImage, encodeJpeg, shrinkImage, sizeOf, withImage } from './raster';

type Disk = Pick<Services, 'files' | 'newId'>;

/** Every later edit starts from the original, so it is kept finer than the rest. */
const ORIGINAL_QUALITY = 90;

async function keep({ files, newId }: Disk, folder: string, jpeg: Uint8Array): Promise<string> {
  const path = `${folder}/${newId()}.jpg`;
  await files.write(path, jpeg);
  return path;
}

export interface FlattenJob {
  folder: string;
  parts: Part[];
}

/** Returns the path of the flattened original. Skia encodes it from pixels, so it has no EXIF. */
export async function flattenToFile(app: Services, { folder, parts }: FlattenJob): Promise<string> {
  const image = await flatten(app, parts);
  const jpeg = withImage(image, () => encodeJpeg(image, ORIGINAL_QUALITY));
  return keep(app, folder, jpeg);
}

/** Applies the edits to a flattened original, and makes the thumbnail. */
export function editPhoto(original: Uint8Array, edits: PhotoEdits): NewPhoto {
  const describe = (image: SkImage) => ({
    ...sizeOf(image),
    edits,
    thumbnail: withImage(shrinkImage(image, PHOTO_LIMITS.thumbnailSide), encodeJpeg),
  });
  return withImage(decodeImage(original), (image) => {
    const edited = applyEdits(image, edits);
    if (edited === image) return { ...describe(image), file: original, original: null };
    return withImage(edited, () => ({ ...describe(edited), file: encodeJpeg(edited), original }));
  });
}

export interface DevelopJob {
  folder: string;
  /** The path of the flattened original. */
  original: string;
  edits: PhotoEdits;
}

/** A photo that is ready to show and to save. Its files are named by their whole paths. */
export async function develop(app: Disk, { folder, original, edits }: DevelopJob): Promise<Photo> {
  const photo = editPhoto(await app.files.read(original), edits);
  const [file, thumbnail] = await Promise.all([
    photo.original ? keep(app, folder, photo.file) : original,
    keep(app, folder, photo.thumbnail),
  ]);
  return { ...photo, file, thumbnail, original: photo.original && original };
}

export async function readDeveloped({ files }: Disk, photo: Photo): Promise<NewPhoto> {
  const [file, thumbnail, original] = await Promise.all([
    files.read(photo.file),
    files.read(photo.thumbnail),
    photo.original === null ? null : files.read(photo.original),
  ]);
  return { ...photo, file, thumbnail, original };
}
