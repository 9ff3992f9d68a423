import { File } from 'expo-file-system';

/** Writes into the Jest preset's file system, as another app or a native module would. */
export function writeOutsideFile(uri: string, bytes: Uint8Array): void {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(bytes);
}
