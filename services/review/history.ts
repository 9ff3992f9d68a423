import { eq } from 'drizzle-orm';

import { NO_WORKING, type Working } from '@/lib/ink/sheet';
import type { AppContext } from '@/services/context';
import { sessionInk, sessions } from '@/services/database/schema/sessions';
import type { Session } from '@/services/sessions/results';

/** Oldest first. */
export const listSessions = (app: AppContext, questionId: string): Promise<Session[]> =>
  app.notebook.read((db) =>
    db.select().from(sessions).where(eq(sessions.questionId, questionId)).orderBy(sessions.number),
  );

export async function getSessionInk(app: AppContext, sessionId: string): Promise<Working> {
  const { strokes, questionText } = sessionInk;
  const row = await app.notebook.read((db) =>
    db
      .select({ strokes, questionText })
      .from(sessionInk)
      .where(eq(sessionInk.sessionId, sessionId))
      .get(),
  );
  return row ?? NO_WORKING;
}
