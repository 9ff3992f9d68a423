import { datedName, EXPORT_FORMAT } from '@/lib/backup/format';
import { growForest } from '@/lib/forest/months';
import type { AppContext } from '@/services/context';
import { readStudyDays } from '@/services/forest/forest';
import { readSettings } from '@/services/settings/settings';

import { EXPORT_SECTIONS } from './export-sections';
import { readingRows } from './json-rows';
import { advancing, type Watcher } from './progress';
import { deliverWhole } from './whole-document';

/** Streams every record into one JSON file, and hands it to the share sheet. */
export async function exportRecords(app: AppContext, watcher: Watcher = {}): Promise<void> {
  const now = app.clock.now();
  const name = datedName(EXPORT_FORMAT.format, now, 'json');
  const document = await app.documents.createForSharing({ name, mimeType: 'application/json' });
  const append = (text: string) => document.append(new TextEncoder().encode(text));

  await deliverWhole(document, () =>
    app.notebook.read(async (db) => {
      const { lastBackupAt, ...settings } = await readSettings(db);
      const heading = {
        ...EXPORT_FORMAT,
        exportedAt: new Date(now),
        settings: { ...settings, lastBackupAt: lastBackupAt && new Date(lastBackupAt) },
        forestMonths: growForest(await readStudyDays(db)),
      };
      await append(JSON.stringify(heading).slice(0, -1));

      const partsOf = await readingRows(db, EXPORT_SECTIONS, advancing(watcher));
      for (const section of EXPORT_SECTIONS) {
        await append(`,\n"${section.name}":[`);
        let separator = '\n';
        for await (const rows of partsOf(section)) {
          await append(separator + rows);
          separator = ',\n';
        }
        await append(']');
      }
      await append('}\n');
    }),
  );
}
