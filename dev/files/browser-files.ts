import { openDB, type DBSchema } from 'idb';

import type { FileStore } from '@/services/files/file-store';

import { entriesOf, isWithin } from './flat-paths';

interface Schema extends DBSchema {
  contents: { key: string; value: Uint8Array<ArrayBuffer> };
  /** Apart from the contents, so that listing and measuring read no file. */
  sizes: { key: string; value: number };
}

const STORES = ['contents', 'sizes'] as const;
/** Each object URL holds its file in memory, so only the latest are kept. */
const LIVE_URLS = 300;

const storage = openDB<Schema>('regrove-files', 1, {
  upgrade: (database) => STORES.forEach((name) => database.createObjectStore(name)),
});
const urls = new Map<string, string>();

/** `0` is the character after `/`. */
const inside = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

function forgetUrls(path: string) {
  for (const [file, url] of urls) {
    if (!isWithin(path, file)) continue;
    URL.revokeObjectURL(url);
    urls.delete(file);
  }
}

function keepUrl(path: string, url: string): string {
  urls.delete(path);
  urls.set(path, url);
  const [oldest] = urls.keys();
  if (oldest && urls.size > LIVE_URLS) forgetUrls(oldest);
  return url;
}

async function read(path: string) {
  const bytes = await (await storage).get('contents', path);
  if (!bytes) throw new Error(`No such file: ${path}`);
  return bytes;
}

async function write(path: string, bytes: Uint8Array) {
  const change = (await storage).transaction(STORES, 'readwrite');
  await Promise.all([
    change.objectStore('contents').put(bytes.slice(), path),
    change.objectStore('sizes').put(bytes.length, path),
    change.done,
  ]);
  forgetUrls(path);
}

/** The app's folder, kept in IndexedDB. */
export const browserFiles: FileStore = {
  read,
  write,
  async copyIn(uri, path) {
    await write(path, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  },
  async remove(path) {
    const change = (await storage).transaction(STORES, 'readwrite');
    const removals = STORES.flatMap((name) =>
      [path, inside(path)].map((keys) => change.objectStore(name).delete(keys)),
    );
    await Promise.all([...removals, change.done]);
    forgetUrls(path);
  },
  list: async (folder) =>
    entriesOf(folder, await (await storage).getAllKeys('sizes', inside(folder))),
  async size(path) {
    const own = await (await storage).get('sizes', path);
    if (own !== undefined) return own;
    const sizes = await (await storage).getAll('sizes', inside(path));
    return sizes.length === 0 ? null : sizes.reduce((sum, size) => sum + size);
  },
  uri(path) {
    const known = urls.get(path);
    if (known) return keepUrl(path, known);
    return read(path).then((bytes) =>
      keepUrl(path, urls.get(path) ?? URL.createObjectURL(new Blob([bytes]))),
    );
  },
  async freeSpace() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
