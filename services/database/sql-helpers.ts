import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

/*
 * Lists travel as one JSON parameter. SQLite limits the number of parameters, and building a
 * statement with thousands of them takes longer than running it.
 */

/** `IN`, for a list of any length. */
export const among = (column: SQLWrapper, values: readonly string[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** Inserts any number of whole rows in one statement. */
export async function insertAll<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onConflict: 'abort' | 'ignore' | 'replace' = 'abort',
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const values = rows.map((row) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const cells = columns.map((_, index) => `value ->> ${index}`).join(', ');
  await db.run(sql`
    insert or ${sql.raw(onConflict)} into ${table} ${names}
    select ${sql.raw(cells)} from json_each(${JSON.stringify(values)})
  `);
}
