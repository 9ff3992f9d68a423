import { isWithin, namesIn } from '@/dev/files/flat-paths';
import type { FileStore } from '@/services/files/file-store';

export interface MemoryFiles extends FileStore {
  /** Every stored file, by path. */
  contents: Map<string, Uint8Array>;
  /** Files outside the app that `copyIn` can reach, by URI. */
  outside: Map<string, Uint8Array>;
}

const SCHEME = 'memory://';

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Uint8Array>();
  const outside = new Map<string, Uint8Array>();
  const under = (path: string) => [...contents].filter(([file]) => isWithin(path, file));

  function found(bytes: Uint8Array | undefined, name: string): Uint8Array {
    if (!bytes) throw new Error(`No such file: ${name}`);
    return bytes;
  }

  return {
    contents,
    outside,
    write: async (path, bytes) => void contents.set(path, Uint8Array.from(bytes)),
    read: async (path) => found(contents.get(path), path),
    async copyIn(uri, path) {
      contents.set(path, found(outside.get(uri) ?? contents.get(uri.slice(SCHEME.length)), uri));
    },
    async remove(path) {
      if (!contents.delete(path)) for (const [file] of under(path)) contents.delete(file);
    },
    list: async (folder) => namesIn(folder, [...contents.keys()]),
    async size(path) {
      const file = contents.get(path);
      if (file) return file.length;
      const files = under(path);
      return files.length === 0 ? null : files.reduce((sum, [, bytes]) => sum + bytes.length, 0);
    },
    uri: (path) => SCHEME + path,
    freeSpace: async () => 2 ** 40,
  };
}
