import { and, eq } from 'drizzle-orm';

import type { AppContext } from '@/services/context';
import { draftStrokes } from '@/services/database/schema/drafts';
import { sessions } from '@/services/database/schema/sessions';
import { requireQuestion } from '@/services/questions/read-question';

/** Ink lies over the question's photo, so once there is any, only a lost photo can be replaced. */
export async function canRetake(app: AppContext, id: string): Promise<boolean> {
  const { photo, inked } = await app.notebook.read(async (db) => ({
    photo: (await requireQuestion(db, id)).photo,
    inked:
      (await db.$count(sessions, and(eq(sessions.questionId, id), eq(sessions.hasInk, true)))) +
      (await db.$count(draftStrokes, eq(draftStrokes.questionId, id))),
  }));
  if (inked === 0) return true;
  return photo !== null && (await app.files.size(app.notebook.imagePath(photo.file))) === null;
}
