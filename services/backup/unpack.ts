import { imageAt, MANIFEST_PATH, tableAt, type Manifest } from '@/lib/backup/format';
import { AppError } from '@/lib/errors/app-error';
import type { Services } from '@/services/context';
import type { Connection } from '@/services/database/connection';
import { migrate, MIGRATIONS } from '@/services/database/migrate';
import { inTransaction } from '@/services/database/transaction';
import type { StoredDocument } from '@/services/documents/documents';
import { databaseName, imageFolder } from '@/services/notebook/generations';

import type { Entry } from './checksums';
import type { Advance } from './progress';
import { readArchive } from './read-archive';

/** Tables arrive in any order, so references are checked once all are in. */
const BULK_LOAD = 'PRAGMA foreign_keys = OFF; PRAGMA cache_size = -32000';
const REFUSED_ROW = /constraint failed|malformed JSON|datatype mismatch/i;

/** SQLite decodes and parses the bytes, since Expo's `TextDecoder` is written in JavaScript. */
async function insertRows(connection: Connection, { path, bytes }: Entry) {
  const table = tableAt(path) ?? '';
  const columns = await connection.query(
    `select c.name from sqlite_schema t, pragma_table_info(t.name) c
     where t.type = 'table' and t.name = ? order by c.cid`,
    [table],
  );
  if (columns.length === 0) throw new AppError('backup.errors.altered');

  const cells = columns.map(([name]) => `value ->> '${name}'`).join(', ');
  await connection
    .query(`insert into "${table}" select ${cells} from json_each(cast(? as text))`, [bytes])
    .catch((error: unknown) => {
      throw REFUSED_ROW.test(String(error)) ? new AppError('backup.errors.altered') : error;
    });
}

interface Unpacking {
  document: StoredDocument;
  manifest: Manifest;
  generation: number;
  advance: Advance;
}

/** Fills an unused generation from a backup, in the schema that the backup was made with. */
export async function unpack(
  { databases, documents, files }: Services,
  { document, manifest, generation, advance }: Unpacking,
): Promise<void> {
  const connection = await databases.open(databaseName(generation));

  async function onGroup(group: Entry[]) {
    const images: Entry[] = [];
    for (const entry of group) {
      const name = imageAt(entry.path);
      if (name) images.push({ ...entry, path: `${imageFolder(generation)}/${name}` });
      else if (entry.path !== MANIFEST_PATH) await insertRows(connection, entry);
    }
    // After a failure the folder is removed, so no write may still be on its way.
    const writes = images.map(({ path, bytes }) => files.write(path, bytes));
    await Promise.allSettled(writes);
    await Promise.all(writes);
  }

  try {
    await migrate(connection, MIGRATIONS.slice(0, manifest.schema));
    await connection.execute(BULK_LOAD);
    await inTransaction(connection, () =>
      readArchive(document, { sha256: documents.sha256, advance, onGroup }),
    );
  } finally {
    await connection.close();
  }
}
