import { createTarDecoder, type ParsedTarEntry } from 'modern-tar';

import { byteSize } from '@/lib/backup/byte-size';
import {
  BACKUP_LIMITS,
  checkManifest,
  EXPORT_FORMAT,
  leavesFolder,
  MANIFEST_PATH,
  MEGABYTE,
  type Manifest,
} from '@/lib/backup/format';
import { AppError } from '@/lib/errors/app-error';
import { MIGRATIONS } from '@/services/database/migrate';
import type { Documents, StoredDocument } from '@/services/documents/documents';

import { checksumChain, isChecksums, LAST_CHECKSUMS, type Entry } from './checksums';
import type { Advance } from './progress';

const READ_BYTES = 2 * MEGABYTE;
/** Far more than we ever write between two lists of checksums. */
const MAX_GROUP = { entries: 4096, bytes: 2 * BACKUP_LIMITS.entryBytes };

const text = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

const pastLimits = () =>
  new AppError('backup.errors.tooLarge', {
    archive: byteSize(BACKUP_LIMITS.archiveBytes),
    entry: byteSize(BACKUP_LIMITS.entryBytes),
    entries: BACKUP_LIMITS.entries,
  });

const readFrom = (document: StoredDocument, offset: number, length: number) =>
  document.read(offset, length).catch(() => {
    throw new AppError('backup.errors.unreadable');
  });

function streamOf(document: StoredDocument): ReadableStream<Uint8Array> {
  let offset = 0;
  return new ReadableStream({
    async pull(controller) {
      const piece = await readFrom(document, offset, READ_BYTES);
      offset += piece.length;
      if (piece.length > 0) controller.enqueue(piece);
      else controller.close();
    },
  });
}

async function readEntry({ header, body }: ParsedTarEntry): Promise<Entry> {
  if (leavesFolder(header.name) || header.linkname) throw new AppError('backup.errors.unsafePath');
  if (header.size > BACKUP_LIMITS.entryBytes) throw pastLimits();

  const bytes = new Uint8Array(header.size);
  const pieces = body.getReader();
  for (let filled = 0; ;) {
    const { done, value } = await pieces.read();
    if (done) return { path: header.name, bytes };
    bytes.set(value, filled);
    filled += value.length;
  }
}

async function* entriesOf(document: StoredDocument): AsyncGenerator<Entry, void> {
  const tar = streamOf(document)
    .pipeThrough(createTarDecoder({ strict: true }))
    .getReader();
  try {
    for (let count = 1; ; count++) {
      const { done, value } = await tar.read();
      if (done) return;
      if (count > BACKUP_LIMITS.entries) throw pastLimits();
      yield await readEntry(value);
    }
  } catch (error) {
    if (error instanceof AppError) throw error;
    const isCutShort = /truncated/.test(String(error));
    throw new AppError(isCutShort ? 'backup.errors.truncated' : 'backup.errors.altered');
  } finally {
    // A stream that has failed rejects this with the same error again.
    await tar.cancel().catch(() => undefined);
  }
}

/** Tells from the start of a file, whatever its name, whether this version can restore it. */
export async function readManifest(document: StoredDocument): Promise<Manifest> {
  // A tar file begins with the name of its first entry.
  const signature = `${MANIFEST_PATH}\0`;
  const opening = text(await readFrom(document, 0, 64));
  if (opening.includes(`"${EXPORT_FORMAT.format}"`)) throw new AppError('backup.errors.isExport');
  if (signature.startsWith(opening)) throw new AppError('backup.errors.truncated');
  if (!opening.startsWith(signature)) throw new AppError('backup.errors.foreign');
  if (document.size > BACKUP_LIMITS.archiveBytes) throw pastLimits();

  for await (const { bytes } of entriesOf(document)) {
    try {
      return checkManifest(JSON.parse(text(bytes)), MIGRATIONS.length);
    } catch (error) {
      throw error instanceof SyntaxError ? new AppError('backup.errors.altered') : error;
    }
  }
  throw new AppError('backup.errors.truncated');
}

interface Reading {
  sha256: Documents['sha256'];
  advance: Advance;
  /** Gets each group of entries once its checksums have matched. */
  onGroup?(group: Entry[]): Promise<void>;
}

/** Resolves only if every entry is as it was written, and none is missing or added. */
export async function readArchive(document: StoredDocument, { sha256, advance, onGroup }: Reading) {
  const checksumsOf = checksumChain(sha256);
  let group: Entry[] = [];
  let groupBytes = 0;
  let checkedBytes = 0;
  let hasEnded = false;

  for await (const entry of entriesOf(document)) {
    if (hasEnded || group.length > MAX_GROUP.entries || groupBytes > MAX_GROUP.bytes) {
      throw new AppError('backup.errors.altered');
    }
    groupBytes += entry.bytes.length;
    if (!isChecksums(entry.path)) {
      group.push(entry);
      continue;
    }

    hasEnded = entry.path === LAST_CHECKSUMS;
    const expected = await checksumsOf(group, hasEnded);
    if (expected.path !== entry.path || text(expected.bytes) !== text(entry.bytes)) {
      throw new AppError('backup.errors.altered');
    }
    await onGroup?.(group);
    checkedBytes += groupBytes;
    await advance(checkedBytes / document.size);
    group = [];
    groupBytes = 0;
  }
  if (!hasEnded) throw new AppError('backup.errors.truncated');
}
