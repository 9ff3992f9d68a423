import { getTableColumns, getTableName, gt, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import {
  BACKUP_FORMAT,
  datedName,
  imagePath,
  MANIFEST_PATH,
  recordsPath,
  type Manifest,
} from '@/lib/backup/format';
import { AppError } from '@/lib/errors/app-error';
import { describeError } from '@/lib/errors/describe-error';
import { photoFiles } from '@/lib/photos/photo';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { MIGRATIONS } from '@/services/database/migrate';
import { photos } from '@/services/database/schema/questions';
import { updateSettings } from '@/services/settings/settings';

import { textEntry, type Entry } from './checksums';
import { readingRows, storedValue, type RowSource } from './json-rows';
import { advancing, between, type Advance, type Watcher } from './progress';
import { readArchive } from './read-archive';
import { TABLES } from './tables';
import { deliverWhole } from './whole-document';
import { writeArchive } from './write-archive';

export interface BackupReport {
  name: string;
  bytes: number;
  /** Photos whose files the notebook had already lost. */
  missingPhotos: number;
}

const PHOTOS_AT_ONCE = 16;

/** Under the database's own names, so that its migrations serve old backups too. */
const storedRows = (table: SQLiteTable): RowSource => ({
  name: getTableName(table),
  table,
  fields: Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      toSnakeCase(key),
      storedValue(column),
    ]),
  ),
});

async function* recordEntries(db: Db, advance: Advance): AsyncGenerator<Entry> {
  const sources = TABLES.map(storedRows);
  const partsOf = await readingRows(db, sources, advance);
  for (const source of sources) {
    let part = 0;
    for await (const rows of partsOf(source)) {
      yield textEntry(recordsPath(source.name, ++part), `[${rows}]`);
    }
  }
}

/** Null for a file that is gone. One that is there and cannot be read fails the backup. */
async function imageEntry({ files, notebook }: AppContext, name: string): Promise<Entry | null> {
  try {
    return { path: imagePath(name), bytes: await files.read(notebook.imagePath(name)) };
  } catch (error) {
    if ((await files.size(notebook.imagePath(name))) === null) return null;
    throw error;
  }
}

/** The files of each photo in turn. */
async function* photoEntries(app: AppContext, db: Db, advance: Advance) {
  const total = await db.$count(photos);
  const rowid = sql<number>`rowid`;
  const { file, thumbnail, original } = photos;
  for (let done = 0, last = 0; done < total; done += PHOTOS_AT_ONCE) {
    await advance(done / total);
    const page = await db
      .select({ rowid, file, thumbnail, original })
      .from(photos)
      .where(gt(rowid, last))
      .orderBy(rowid)
      .limit(PHOTOS_AT_ONCE);
    last = page.at(-1)?.rowid ?? last;
    yield* await Promise.all(
      page.map((photo) => Promise.all(photoFiles(photo).map((name) => imageEntry(app, name)))),
    );
  }
}

/** Writes the whole notebook to a folder that the learner picks. Null if they pick none. */
export async function backUp(app: AppContext, watcher: Watcher = {}): Promise<BackupReport | null> {
  const createdAt = app.clock.now();
  const name = datedName(BACKUP_FORMAT.format, createdAt, 'tar');
  const document = await app.documents.createInFolder({ name, mimeType: 'application/x-tar' });
  if (!document) return null;

  const { sha256 } = app.documents;
  const advance = advancing(watcher);
  const mtime = new Date(createdAt);
  const report = { name, bytes: 0, missingPhotos: 0 };

  async function* entries(db: Db): AsyncGenerator<Entry> {
    const schema = MIGRATIONS.length;
    const manifest: Manifest = { ...BACKUP_FORMAT, schema, createdAt: mtime.toISOString() };
    yield textEntry(MANIFEST_PATH, JSON.stringify(manifest));
    yield* recordEntries(db, between(advance, 0, 0.25));
    for await (const files of photoEntries(app, db, between(advance, 0.25, 0.75))) {
      if (files.includes(null)) report.missingPhotos++;
      yield* files.filter((file) => file !== null);
    }
  }

  await deliverWhole(document, async () => {
    await advance(0);
    // One turn in the queue, so that nothing changes between the first row and the last image.
    await app.notebook
      .read((db) => writeArchive(document, entries(db), { sha256, mtime }))
      .catch((error: unknown) => {
        const isFull = describeError(error).key === 'common.errors.diskFull';
        throw isFull ? new AppError('backup.errors.folderFull') : error;
      });

    const written = await document.readBack();
    report.bytes = written.size;
    await readArchive(written, { sha256, advance: between(advance, 0.75, 1) }).catch(
      (error: unknown) => {
        throw error instanceof AppError ? new AppError('backup.errors.notVerified') : error;
      },
    );
  });
  // A device that is too full to note the date has still made a good backup.
  await updateSettings(app, { lastBackupAt: createdAt }).catch(() => undefined);
  return report;
}
