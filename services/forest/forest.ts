import { growForest, type ForestMonth, type StudyDay } from '@/lib/forest/months';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { studyDays } from '@/services/database/schema/sessions';

export const readStudyDays = (db: Db): Promise<StudyDay[]> =>
  db
    .select({ day: studyDays.day, reviews: studyDays.reviews })
    .from(studyDays)
    .orderBy(studyDays.day);

/** Oldest first. */
export const getForest = async (app: AppContext): Promise<ForestMonth[]> =>
  growForest(await app.notebook.read(readStudyDays));
