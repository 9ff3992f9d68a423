import { Directory, File } from 'expo-file-system';

/** Writes into the Jest preset's file system, as another app or a native module would. */
export function writeOutsideFile(uri: string, bytes: Uint8Array): void {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(bytes);
}

const entryAt = (uri: string) => [new File(uri), new Directory(uri)].find(({ exists }) => exists);

// The preset's own versions of these know nothing of its file system.
jest.doMock('expo-file-system/legacy', () => ({
  deleteAsync: async (uri: string) => entryAt(uri)?.delete(),
  getInfoAsync: async (uri: string) => ({ exists: !!entryAt(uri), size: entryAt(uri)?.size }),
  readDirectoryAsync: async (uri: string) => new Directory(uri).list().map(({ name }) => name),
}));
