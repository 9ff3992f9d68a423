import type { DocumentKind, NewDocument } from '@/services/documents/documents';

import { pickedBlob } from './blob-documents';

/*
 * A download is put together in the origin's private file system, because a blob of several
 * hundred megabytes can fail to read back.
 */

const OUTBOX = 'outbox';
const THIS_LAUNCH = crypto.randomUUID();

const outbox = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(OUTBOX, { create: true });

export const download = (href: string, name: string) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

export async function stageDownload({ name }: DocumentKind): Promise<NewDocument> {
  const folder = await outbox();
  const stagedName = `${THIS_LAUNCH}-${crypto.randomUUID()}-${name}`;
  const handle = await folder.getFileHandle(stagedName, { create: true });
  const stream = await handle.createWritable();
  let finished: Promise<File> | undefined;
  const finish = () => (finished ??= stream.close().then(() => handle.getFile()));

  return {
    append: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
    readBack: async () => pickedBlob(await finish()),
    deliver: async () => download(URL.createObjectURL(await finish()), name),
    discard: () => stream.abort().then(() => folder.removeEntry(stagedName)),
  };
}

/** This launch's files stay, since the browser may still be saving one. */
export async function clearEarlierDownloads(): Promise<void> {
  const folder = await outbox();
  for await (const name of folder.keys()) {
    if (!name.startsWith(THIS_LAUNCH)) await folder.removeEntry(name);
  }
}
