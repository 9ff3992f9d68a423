import { getTableColumns } from 'drizzle-orm';

import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { settings } from '@/services/database/schema/settings';

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;

const DEFAULT_SETTINGS: Settings = {
  notifyTime: '08:00',
  notifyOn: true,
  apiKeySet: false,
  examName: '',
  examDay: null,
  lastBackupAt: null,
};

export async function readSettings(db: Db): Promise<Settings> {
  const { id: _id, ...columns } = getTableColumns(settings);
  return (await db.select(columns).from(settings).get()) ?? DEFAULT_SETTINGS;
}

export async function writeSettings(db: Db, changes: Partial<Settings>): Promise<void> {
  await db
    .insert(settings)
    .values({ id: 1, ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: settings.id, set: changes });
}

export const getSettings = (app: AppContext) => app.notebook.read(readSettings);

export const updateSettings = (app: AppContext, changes: Partial<Settings>) =>
  app.notebook.write((db) => writeSettings(db, changes));
