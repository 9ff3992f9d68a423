import { eq } from 'drizzle-orm';

import type { Stroke } from '@/lib/ink/stroke';
import type { AppContext } from '@/services/context';
import { sessionInk, sessions } from '@/services/database/schema/sessions';
import type { Session } from '@/services/sessions/results';

/** Oldest first. */
export const listSessions = (app: AppContext, questionId: string): Promise<Session[]> =>
  app.notebook.read((db) =>
    db.select().from(sessions).where(eq(sessions.questionId, questionId)).orderBy(sessions.number),
  );

export async function getSessionInk(app: AppContext, sessionId: string): Promise<Stroke[]> {
  const row = await app.notebook.read((db) =>
    db.select().from(sessionInk).where(eq(sessionInk.sessionId, sessionId)).get(),
  );
  return row?.strokes ?? [];
}
