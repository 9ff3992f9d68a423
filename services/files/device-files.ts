import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { AppError } from '@/lib/errors/app-error';

import type { FileStore } from './file-store';

const uri = (path: string) => Paths.join(Paths.document, path);

function fileInItsFolder(path: string): File {
  const file = new File(uri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/**
 * `Directory` lists, measures and deletes on the JavaScript thread, which for a folder of 30,000
 * images would freeze the screen. The library's older functions do it in the background.
 */
export const deviceFiles: FileStore = {
  uri,
  async write(path, bytes) {
    const file = fileInItsFolder(path);
    file.write(bytes);
    // When the disk fills partway, Android writes what fits and reports nothing.
    if (file.size < bytes.length) throw new AppError('common.errors.diskFull');
  },
  read: async (path) => new File(uri(path)).bytes(),
  copyIn: async (source, path) => new File(source).copy(fileInItsFolder(path), { overwrite: true }),
  remove: (path) => deleteAsync(uri(path), { idempotent: true }),
  list: async (path) => (new Directory(uri(path)).exists ? readDirectoryAsync(uri(path)) : []),
  async size(path) {
    const info = await getInfoAsync(uri(path));
    return info.exists ? info.size : null;
  },
  freeSpace: async () => Paths.availableDiskSpace,
};
