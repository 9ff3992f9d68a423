import { getTableColumns, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { AppError } from '@/lib/errors/app-error';
import type { Db } from '@/services/database/database';
import { photos, questions } from '@/services/database/schema/questions';
import { reportCounts } from '@/services/database/schema/report';
import { sessions, studyDays } from '@/services/database/schema/sessions';
import { settings } from '@/services/database/schema/settings';

import { checkShapes } from './check-shapes';
import type { Advance } from './progress';
import { TABLES } from './tables';

export const DAYS: SQLiteColumn[] = [
  questions.addedOn,
  questions.dueAt,
  questions.lastReviewedOn,
  sessions.day,
  studyDays.day,
  reportCounts.day,
  settings.examDay,
];

/** SQLite stores any value in any column, so the schema's types have to be asked for. */
function breaksType(column: SQLiteColumn): SQL | undefined {
  if (column.enumValues) return notInArray(column, column.enumValues);
  if (column.dataType === 'boolean') return sql`${column} not in (0, 1)`;
  if (column.dataType === 'number') return sql`typeof(${column}) = 'text'`;
  if (column.dataType === 'json') return sql`not json_valid(${column})`;
  if (DAYS.includes(column)) return sql`date(${column}, '+0 days') is not ${column}`;
  if (column === settings.notifyTime) return sql`strftime('%H:%M', ${column}) is not ${column}`;
  return undefined;
}

const leavesFolder = (name: SQLiteColumn) => sql`${name} glob '*[^A-Za-z0-9_.-]*' or ${name} < '0'`;

/** Checksums show that a backup is as it was written, and this that the app could have written it. */
export async function checkRecords(db: Db, advance: Advance): Promise<void> {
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
  await checkShapes(db, advance);
}
