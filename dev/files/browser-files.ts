import type { FileStore } from '@/services/files/file-store';

import { isWithin, namesIn } from './flat-paths';
import { getFile, pathsUnder, putFile, removeFiles, totalSize } from './indexed-files';

/** Each object URL holds its file in memory, so only the latest are kept. */
const LIVE_URLS = 300;
/** An image that was just given a URL may not have started to load it. */
const GRACE_MS = 10_000;

const urls = new Map<string, string>();

function forgetUrls(path: string) {
  for (const [file, url] of urls) {
    if (!isWithin(path, file)) continue;
    setTimeout(() => URL.revokeObjectURL(url), GRACE_MS);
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

async function write(path: string, bytes: Uint8Array) {
  await putFile(path, bytes);
  forgetUrls(path);
}

/** The app's folder, kept in IndexedDB. */
export const browserFiles: FileStore = {
  read: getFile,
  write,
  async copyIn(uri, path) {
    await write(path, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  },
  async remove(path) {
    await removeFiles(path);
    forgetUrls(path);
  },
  list: async (folder) => namesIn(folder, await pathsUnder(folder)),
  size: totalSize,
  uri(path) {
    const known = urls.get(path);
    if (known) return keepUrl(path, known);
    return getFile(path).then((bytes) =>
      keepUrl(path, urls.get(path) ?? URL.createObjectURL(new Blob([bytes]))),
    );
  },
  async freeSpace() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
