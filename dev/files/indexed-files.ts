import { openDB, type DBSchema } from 'idb';

interface Schema extends DBSchema {
  /** Apart from the contents, so that listing and measuring read no file. */
  files: {
    key: string;
    value: { size: number; content: number };
    indexes: { content: number };
  };
  contents: { key: number; value: Uint8Array<ArrayBuffer> };
}

const storage = openDB<Schema>('regrove-folder', 1, {
  upgrade(database) {
    database.createObjectStore('files').createIndex('content', 'content');
    database.createObjectStore('contents', { autoIncrement: true });
  },
});

/** `0` is the character after `/`. */
const inside = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

async function begin() {
  const change = (await storage).transaction(['files', 'contents'], 'readwrite');
  return {
    files: change.objectStore('files'),
    contents: change.objectStore('contents'),
    done: change.done,
  };
}

/** The paths that are waiting for each content. */
type Writes = Map<Uint8Array, string[]>;

let batch: { writes: Writes; stored: Promise<unknown> } | null = null;

type Change = Awaited<ReturnType<typeof begin>>;

async function unlink({ files, contents }: Change, paths: string | IDBKeyRange) {
  const unlinked = await files.getAll(paths);
  if (unlinked.length > 0) await files.delete(paths);
  for (const content of new Set(unlinked.map((file) => file.content))) {
    if (!(await files.index('content').getKey(content))) await contents.delete(content);
  }
}

async function store(writes: Writes) {
  const change = await begin();
  batch = null;
  const puts = [...writes].map(async ([bytes, paths]) => {
    await Promise.all(paths.map((path) => unlink(change, path)));
    const content = await change.contents.add(bytes.slice());
    await Promise.all(paths.map((path) => change.files.put({ size: bytes.length, content }, path)));
  });
  await Promise.all([...puts, change.done]);
}

/**
 * Writes made together share one transaction, and one copy of the same bytes. That is what lets
 * a sample of 10,000 questions reuse a hundred pictures.
 */
export function putFile(path: string, bytes: Uint8Array): Promise<unknown> {
  if (!batch) {
    const writes: Writes = new Map();
    batch = { writes, stored: store(writes) };
  }
  batch.writes.set(bytes, [...(batch.writes.get(bytes) ?? []), path]);
  return batch.stored;
}

export async function getFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const reading = (await storage).transaction(['files', 'contents']);
  const file = await reading.objectStore('files').get(path);
  const bytes = file && (await reading.objectStore('contents').get(file.content));
  if (!bytes) throw new Error(`No such file: ${path}`);
  return bytes;
}

export async function removeFiles(path: string): Promise<void> {
  const change = await begin();
  await Promise.all([unlink(change, path), unlink(change, inside(path)), change.done]);
}

export const pathsUnder = async (folder: string) =>
  (await storage).getAllKeys('files', inside(folder));

export async function totalSize(path: string): Promise<number | null> {
  const own = await (await storage).get('files', path);
  const files = own ? [own] : await (await storage).getAll('files', inside(path));
  return files.length === 0 ? null : files.reduce((sum, { size }) => sum + size, 0);
}
