import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { MEGABYTE } from '@/lib/backup/format';
import type { Db } from '@/services/database/database';

import type { Advance } from './progress';

/*
 * SQLite writes the JSON. Ink is most of a notebook's records, and this way JavaScript never
 * parses or builds any of it.
 */

export type Fields = Record<string, SQLWrapper>;

export interface RowSource {
  name: string;
  table: SQLiteTable;
  /** A table with at most one row for each of `table`'s. */
  joined?: { table: SQLiteTable; on: SQL };
  fields: Fields;
}

const PART = { rows: 2000, bytes: MEGABYTE };

export function jsonObject(fields: Fields): SQL {
  const pairs = Object.entries(fields).map(([key, value]) => sql`${key}, ${value}`);
  return sql`json_object(${sql.join(pairs, sql`, `)})`;
}

/** A column's value in JSON, with nothing lost. */
export function storedValue(column: SQLiteColumn): SQLWrapper {
  if (column.dataType === 'json') return sql`json(${column})`;
  if (column.dataType !== 'number') return column;
  // SQLite's JSON rounds a fraction to 15 digits, and `quote` does not.
  return sql`iif(typeof(${column}) = 'real', json(quote(${column})), ${column})`;
}

/** The source's rows in order, about a megabyte at a time, as JSON objects parted by commas. */
async function* partsOf(db: Db, { table, joined, fields }: RowSource) {
  const rowid = sql`${table}.rowid`;
  const from = joined ? sql`${table} left join ${joined.table} on ${joined.on}` : table;
  const lengths = (joined ? [table, joined.table] : [table])
    .flatMap((part) => Object.values(getTableColumns(part)))
    .map((column) => sql`ifnull(octet_length(${column}), 0)`);

  const rangesAfter = (last: number) =>
    db.values<[first: number, last: number, rows: number]>(sql`
      select min(id), max(id), count(*) from (
        select id, cast(sum(bytes) over (order by id) / ${PART.bytes} as integer) as part from (
          select ${rowid} as id, ${sql.join(lengths, sql` + `)} as bytes from ${from}
          where ${rowid} > ${last} order by ${rowid} limit ${PART.rows}
        )
      ) group by part order by part
    `);

  let done = Number.MIN_SAFE_INTEGER;
  for (let ranges = await rangesAfter(done); ranges.length > 0; ranges = await rangesAfter(done)) {
    for (const [first, last, rows] of ranges) {
      const [json] = await db.get<[string]>(sql`
        select group_concat(${jsonObject(fields)}, ${',\n'})
        from ${from} where ${rowid} between ${first} and ${last}
      `);
      yield { json, rows };
      done = last;
    }
  }
}

/** Returns a reader of the sources' parts that reports its progress through all of them. */
export async function readingRows(db: Db, sources: readonly RowSource[], advance: Advance) {
  const counts = new Map<RowSource, number>();
  for (const source of sources) counts.set(source, await db.$count(source.table));
  const total = [...counts.values()].reduce((sum, count) => sum + count);
  let read = 0;

  return async function* (source: RowSource): AsyncGenerator<string> {
    const readBefore = read;
    for await (const { json, rows } of partsOf(db, source)) {
      read += rows;
      await advance(read / total);
      yield json;
    }
    // No checksum would ever notice rows that were not written in the first place.
    if (read - readBefore !== counts.get(source))
      throw new Error(`Rows of ${source.name} were missed`);
  };
}
