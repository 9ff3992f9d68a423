import type { NewPhoto } from '@/lib/photos/photo';
import { today, type AppContext } from '@/services/context';
import { photos, questions, questionTexts } from '@/services/database/schema/questions';
import { sessionInk, sessions, studyDays } from '@/services/database/schema/sessions';
import { insertAll } from '@/services/database/sql-helpers';
import { savingPhotos } from '@/services/questions/photo-files';
import { writeTags } from '@/services/questions/question-tags';
import { refreshSearch } from '@/services/questions/search-index';

import { photograph } from './photograph';
import type { Entry } from './questions/catalogue';
import { seededRandom } from './random';
import { sampleQuestions, sampleSessions } from './rows';

const SEED = 1;

/**
 * Fills an empty notebook with `count` questions and five sessions each on average, a tenth of
 * them due. False when it already has questions. Outside a browser, hand in `draw`.
 */
export async function fillWithSample(
  app: AppContext,
  count: number,
  draw = photograph,
): Promise<boolean> {
  if (await app.notebook.read((db) => db.$count(questions))) return false;
  const random = seededRandom(SEED);
  const rows = sampleQuestions(count, today(app), app.newId, random);
  const history = sampleSessions(rows, app.newId, random);

  const drawn = new Map<Entry, Promise<NewPhoto>>();
  function photoOf(entry: Entry): Promise<NewPhoto> {
    const photo = drawn.get(entry) ?? draw(entry);
    drawn.set(entry, photo);
    return photo;
  }

  await savingPhotos(app, async (store) => {
    const photoRows = await Promise.all(
      rows
        .filter(({ textOnly }) => !textOnly)
        .map(async ({ entry, questionId }) => ({
          ...(await store(await photoOf(entry))),
          questionId,
          role: 'question' as const,
        })),
    );
    await app.notebook.write(async (db) => {
      await insertAll(db, questions, rows);
      await insertAll(db, questionTexts, rows);
      await insertAll(db, photos, photoRows);
      await writeTags(db, rows);
      await refreshSearch(
        db,
        rows.map(({ id }) => id),
      );
      await insertAll(db, sessions, history.sessions);
      await insertAll(
        db,
        sessionInk,
        history.sessions
          .filter(({ hasInk }) => hasInk)
          .map((ink) => ({ ...ink, questionText: null })),
      );
      await insertAll(db, studyDays, history.days);
    });
  });
  return true;
}
