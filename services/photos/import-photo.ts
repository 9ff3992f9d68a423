import { AppError } from '@/lib/errors/app-error';
import { checkFileSize, inspectFile } from '@/lib/photos/inspect-file';
import type { Source } from '@/lib/photos/picture';
import { turnedSize } from '@/lib/photos/turns';
import type { Services } from '@/services/context';

import { loadSmall } from './load-small';

/** Every platform reads these, so a failure is the file's fault. */
const UNIVERSAL_FORMATS = ['JPEG', 'PNG', 'GIF', 'WebP'];
const TRIAL_SIDE = 1024;

/** Decodes a small copy, which proves that the platform can, and shows which way up it stands. */
async function standsWide(uri: string, format: string): Promise<boolean> {
  const trial = await loadSmall(uri, TRIAL_SIDE).catch(() => {
    throw UNIVERSAL_FORMATS.includes(format)
      ? new AppError('capture.errors.damaged')
      : new AppError('capture.errors.unsupported', { format });
  });
  const wide = trial.width > trial.height;
  trial.release();
  return wide;
}

/** A picture from the camera, the gallery or another app. */
export interface IncomingPhoto {
  uri: string;
  fileSize?: number;
}

/** Copies a picture into `folder`, or refuses it with the cause and leaves nothing behind. */
export async function importPhoto(
  { files, newId }: Pick<Services, 'files' | 'newId'>,
  folder: string,
  { uri, fileSize = 0 }: IncomingPhoto,
): Promise<Source> {
  checkFileSize(fileSize);
  const path = `${folder}/${newId()}.photo`;
  try {
    await files.copyIn(uri, path);
    checkFileSize((await files.size(path)) ?? 0);
    const { format, ...stored } = inspectFile(await files.read(path));
    const sideways =
      (await standsWide(await files.uri(path), format)) !== stored.width > stored.height;
    return { path, ...turnedSize(stored, sideways ? 1 : 0), opaque: format === 'JPEG', turns: 0 };
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

/** One bad file among several costs the learner only that one. */
export async function importPhotos(
  app: Pick<Services, 'files' | 'newId'>,
  folder: string,
  photos: readonly IncomingPhoto[],
) {
  const sources: Source[] = [];
  const refusals: unknown[] = [];
  for (const photo of photos) {
    await importPhoto(app, folder, photo).then(
      (source) => sources.push(source),
      (error: unknown) => refusals.push(error),
    );
  }
  if (sources.length === 0 && refusals.length > 0) throw refusals[0];
  return { sources, refusals };
}
