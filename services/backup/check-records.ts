import { getTableColumns, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { AppError } from '@/lib/errors/app-error';
import type { Db } from '@/services/database/database';
import { photos } from '@/services/database/schema/questions';

import { TABLES } from './tables';

/** SQLite stores any value in any column, so the schema's types have to be asked for. */
function breaksType(column: SQLiteColumn): SQL | undefined {
  if (column.enumValues) return notInArray(column, column.enumValues);
  if (column.dataType === 'boolean') return sql`${column} not in (0, 1)`;
  if (column.dataType === 'number') return sql`typeof(${column}) = 'text'`;
  if (column.dataType === 'json') return sql`not json_valid(${column})`;
  return undefined;
}

const leavesFolder = (name: SQLiteColumn) => sql`${name} glob '*[^A-Za-z0-9_.-]*' or ${name} < '0'`;

/** Checksums show that a backup is as it was written, and this that the app could have written it. */
export async function checkRecords(db: Db): Promise<void> {
  const imageNames = [photos.file, photos.thumbnail, photos.original];
  if (await db.$count(photos, or(...imageNames.map(leavesFolder)))) {
    throw new AppError('backup.errors.unsafePath');
  }
  for (const table of TABLES) {
    const isBroken = or(...Object.values(getTableColumns(table)).map(breaksType));
    if (isBroken && (await db.$count(table, isBroken))) throw new AppError('backup.errors.altered');
  }
  const orphans = await db.values(sql`select 1 from pragma_foreign_key_check limit 1`);
  if (orphans.length > 0) throw new AppError('backup.errors.altered');
}
