import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** In `tagKey`, for the row that counts every question once. No tag is blank. */
export const ALL_TAGS = '';

/**
 * A day's sessions and noted causes, counted for each tag, so that the report reads no history.
 * It is derived from the other tables by `REPORT_TRIGGERS`.
 */
export const reportCounts = sqliteTable(
  'report_counts',
  {
    tagKey: text().notNull(),
    day: text().notNull(),
    total: integer().notNull(),
    wrong: integer().notNull(),
    concept: integer().notNull(),
    calculation: integer().notNull(),
    misread: integer().notNull(),
    time: integer().notNull(),
    guessed: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.tagKey, t.day] })],
);
