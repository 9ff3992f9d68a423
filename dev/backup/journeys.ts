import { sql } from 'drizzle-orm';

import { createTestApp } from '@/dev/testing/test-app';
import { photoFiles } from '@/lib/photos/photo';
import { backUp } from '@/services/backup/back-up';
import { exportRecords } from '@/services/backup/export-records';
import { restore, type RestoreSteps } from '@/services/backup/restore';
import type { AppContext } from '@/services/context';
import { photos } from '@/services/database/schema/questions';
import { openNotebook } from '@/services/notebook/notebook';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** What the app does around a restore or a wipe. */
export async function whileClosed(app: AppContext, work: () => Promise<void>) {
  await app.notebook.close();
  try {
    await work();
  } finally {
    app.notebook = await openNotebook(app);
  }
}

function lastDelivered({ documents }: TestApp): Blob {
  const file = documents.delivered.at(-1);
  if (!file) throw new Error('No file was delivered');
  return file.blob;
}

export async function backupOf(app: TestApp): Promise<Uint8Array<ArrayBuffer>> {
  await backUp(app);
  return new Uint8Array(await lastDelivered(app).arrayBuffer());
}

export async function exportOf(app: TestApp): Promise<Record<string, unknown>> {
  await exportRecords(app);
  return JSON.parse(await lastDelivered(app).text());
}

export function restoreInto(
  app: TestApp,
  file: Uint8Array<ArrayBuffer>,
  steps: Partial<RestoreSteps> = {},
) {
  app.documents.toPick = new Blob([file]);
  return restore(app, {
    notebook: app.notebook,
    confirm: async () => true,
    whileClosed: (swap) => whileClosed(app, swap),
    ...steps,
  });
}

export async function restoredFrom(file: Uint8Array<ArrayBuffer>): Promise<TestApp> {
  const app = await createTestApp();
  await restoreInto(app, file);
  // Test ids count from 1, and the backup has used those.
  return { ...app, newId: () => `restored-${app.newId()}` };
}

/** Every row that SQLite holds, whatever the schema in the code says, and every named image. */
export const contentsOf = ({ files, notebook }: AppContext) =>
  notebook.read(async (db) => {
    const rows: Record<string, unknown[][]> = {};
    const tables = await db.values<[string]>(
      sql`select name from sqlite_schema where type = 'table'`,
    );
    for (const [table] of tables) {
      rows[table] = await db.values(sql`select * from ${sql.identifier(table)} order by rowid`);
    }
    const images: Record<string, string | null> = {};
    for (const name of (await db.select().from(photos)).flatMap(photoFiles)) {
      const bytes = await files.read(notebook.imagePath(name)).catch(() => null);
      images[name] = bytes && Buffer.from(bytes).toString('base64');
    }
    return { rows, images };
  });
