import { createTarPacker } from 'modern-tar';

import { MEGABYTE } from '@/lib/backup/format';
import type { Documents, NewDocument } from '@/services/documents/documents';

import { checksumChain, type Entry } from './checksums';

/** A reader holds one group in memory until its checksums arrive. */
const GROUP = { entries: 256, bytes: 4 * MEGABYTE };
const WRITE_BYTES = 4 * MEGABYTE;

/** Gathers tar's many small pieces into few large writes, each of which opens the file. */
function appendingTo(document: NewDocument): WritableStream<Uint8Array> {
  const buffer = new Uint8Array(WRITE_BYTES);
  let filled = 0;

  async function flush() {
    if (filled > 0) await document.append(buffer.subarray(0, filled));
    filled = 0;
  }

  return new WritableStream({
    async write(piece) {
      if (filled + piece.length > buffer.length) await flush();
      if (piece.length > buffer.length) return document.append(piece);
      buffer.set(piece, filled);
      filled += piece.length;
    },
    close: flush,
  });
}

async function* withChecksums(entries: AsyncIterable<Entry>, sha256: Documents['sha256']) {
  const checksumsOf = checksumChain(sha256);
  let group: Entry[] = [];
  let bytes = 0;
  for await (const entry of entries) {
    yield entry;
    bytes += entry.bytes.length;
    if (group.push(entry) < GROUP.entries && bytes < GROUP.bytes) continue;
    yield await checksumsOf(group, false);
    group = [];
    bytes = 0;
  }
  yield await checksumsOf(group, true);
}

/** Streams the entries into the document as a tar file, with checksums among them. */
export async function writeArchive(
  document: NewDocument,
  entries: AsyncIterable<Entry>,
  { sha256, mtime }: { sha256: Documents['sha256']; mtime: Date },
): Promise<void> {
  const { readable, controller } = createTarPacker();

  async function pack() {
    for await (const { path, bytes } of withChecksums(entries, sha256)) {
      const body = controller.add({ name: path, size: bytes.length, mtime }).getWriter();
      await body.write(bytes);
      await body.close();
    }
    controller.finalize();
  }

  // A failure on either side stops the other, and comes out of the pipe.
  const packed = pack().catch((error: unknown) => controller.error(error));
  await readable.pipeTo(appendingTo(document)).finally(() => packed);
}
