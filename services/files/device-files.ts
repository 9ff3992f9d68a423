import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './file-store';

const fileAt = (path: string) => new File(Paths.document, path);

/** A `File` does not exist where a folder is, and the reverse. */
const whateverIsAt = (path: string) =>
  [fileAt(path), new Directory(Paths.document, path)].find((entry) => entry.exists);

function fileInItsFolder(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFiles: FileStore = {
  write: async (path, bytes) => fileInItsFolder(path).write(bytes),
  read: async (path) => fileAt(path).bytes(),
  copyIn: async (uri, path) => new File(uri).copy(fileInItsFolder(path), { overwrite: true }),
  remove: async (path) => whateverIsAt(path)?.delete(),
  async list(path) {
    const folder = whateverIsAt(path);
    if (!(folder instanceof Directory)) return [];
    return folder
      .list()
      .map((entry) => ({ name: entry.name, isFolder: entry instanceof Directory }));
  },
  size: async (path) => whateverIsAt(path)?.size ?? null,
  uri: (path) => Paths.join(Paths.document, path),
  freeSpace: async () => Paths.availableDiskSpace,
};
