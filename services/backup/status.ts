import { and, gt, inArray, min, sql } from 'drizzle-orm';

import { dayOf, type Day } from '@/lib/calendar/day';
import type { AppContext } from '@/services/context';
import { questions } from '@/services/database/schema/questions';
import { studyDays } from '@/services/database/schema/sessions';
import { imageFolder } from '@/services/notebook/generations';
import { readSettings } from '@/services/settings/settings';

/** The bytes of the database and the images. */
export async function spaceUsed({ files, notebook }: AppContext): Promise<number> {
  const [records] = await notebook.read((db) =>
    db.get<[number]>(sql`select page_count * page_size from pragma_page_count, pragma_page_size`),
  );
  return records + ((await files.size(imageFolder(notebook.generation))) ?? 0);
}

/** The first day with a new question or a review that no backup holds. */
export const unsavedSince = (app: AppContext): Promise<Day | null> =>
  app.notebook.read(async (db) => {
    const backedUpAt = (await readSettings(db)).lastBackupAt ?? 0;
    const added = await db
      .select({ at: min(questions.createdAt) })
      .from(questions)
      // Naming both values lets SQLite use the index that begins with `archived`.
      .where(and(inArray(questions.archived, [false, true]), gt(questions.createdAt, backedUpAt)))
      .get();
    const studied = await db
      .select({ day: min(studyDays.day) })
      .from(studyDays)
      .where(gt(studyDays.day, dayOf(backedUpAt)))
      .get();
    const days = [added?.at ? dayOf(added.at) : null, studied?.day];
    return days.filter(Boolean).sort()[0] ?? null;
  });
