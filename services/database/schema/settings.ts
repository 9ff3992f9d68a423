import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  /** `HH:mm`. */
  notifyTime: text().notNull(),
  notifyOn: integer({ mode: 'boolean' }).notNull(),
  apiKeySet: integer({ mode: 'boolean' }).notNull(),
  examName: text().notNull(),
  examDay: text(),
  lastBackupAt: integer(),
});
