import { eq } from 'drizzle-orm';

import { placeStrokes } from '@/lib/ink/ink';
import type { Cause } from '@/lib/schedule/session';
import type { AppContext } from '@/services/context';
import { reviewQueue } from '@/services/database/schema/drafts';
import { sessions } from '@/services/database/schema/sessions';
import { recordResult, undoResult, type NewSession } from '@/services/sessions/results';

import { changeDraft, deleteDraft } from './drafts';

/** Turns the draft into a session in one transaction, so the ink is always in one of the two. */
export const saveResult = (app: AppContext, session: NewSession): Promise<void> =>
  app.notebook.write(async (db) => {
    await recordResult(db, session);
    await deleteDraft(db, session.questionId);
    await db
      .update(reviewQueue)
      .set({ sessionId: session.id })
      .where(eq(reviewQueue.questionId, session.questionId));
  });

/** The reverse of `saveResult`. Deleting the session puts its question back in the queue. */
export const takeBackResult = (app: AppContext, sessionId: string): Promise<void> =>
  app.notebook.write(async (db) => {
    const session = await undoResult(db, sessionId);
    if (!session) return;
    await changeDraft(db, session.questionId, {
      durationMs: session.durationMs ?? 0,
      added: placeStrokes(session.strokes),
    });
  });

export async function noteCause(
  app: AppContext,
  { sessionId, cause }: { sessionId: string; cause: Cause | null },
): Promise<void> {
  await app.notebook.write((db) =>
    db.update(sessions).set({ cause }).where(eq(sessions.id, sessionId)),
  );
}
