import { and, eq, sql } from 'drizzle-orm';

import type { Day } from '@/lib/calendar/day';
import { AppError } from '@/lib/errors/app-error';
import type { Stroke } from '@/lib/ink/stroke';
import { applyMark, replayMarks } from '@/lib/schedule/progress';
import type { Origin } from '@/lib/schedule/session';
import type { Db } from '@/services/database/database';
import { questions } from '@/services/database/schema/questions';
import { sessionInk, sessions, studyDays } from '@/services/database/schema/sessions';

export type Session = typeof sessions.$inferSelect;

export interface NewSession extends Omit<typeof sessions.$inferInsert, 'number' | 'hasInk'> {
  strokes?: Stroke[];
  questionText?: string | null;
}

async function countReview(db: Db, { day, origin }: { day: Day; origin: Origin }, step: 1 | -1) {
  const capStep = origin === 'review' ? step : 0;
  await db
    .insert(studyDays)
    .values({ day, reviews: step, capUsed: capStep })
    .onConflictDoUpdate({
      target: studyDays.day,
      set: {
        reviews: sql`${studyDays.reviews} + ${step}`,
        capUsed: sql`${studyDays.capUsed} + ${capStep}`,
      },
    });
}

/**
 * Stores a session and moves the schedule, the day's cap and the forest, inside the caller's
 * transaction. A session id counts once, however often it arrives.
 */
export async function recordResult(db: Db, { strokes = [], questionText, ...session }: NewSession) {
  const isQuestion = eq(questions.id, session.questionId);
  const before = await db.select().from(questions).where(isQuestion).get();
  if (!before) throw new AppError('common.errors.questionGone');

  const progress = applyMark(before, session);
  const hasInk = strokes.length > 0;
  const added = await db
    .insert(sessions)
    .values({ ...session, number: progress.reviewCount, hasInk })
    .onConflictDoNothing({ target: sessions.id })
    .returning({ id: sessions.id });
  if (added.length === 0) return;

  if (hasInk) await db.insert(sessionInk).values({ sessionId: session.id, strokes, questionText });
  await db.update(questions).set(progress).where(isQuestion);
  await countReview(db, session, 1);
}

/** Takes back a question's latest session, and returns it with its ink. Null if it is gone. */
export async function undoResult(
  db: Db,
  sessionId: string,
): Promise<(Session & { strokes: Stroke[] }) | null> {
  const found = await db
    .select({ session: sessions, question: questions, strokes: sessionInk.strokes })
    .from(sessions)
    .innerJoin(questions, eq(questions.id, sessions.questionId))
    .leftJoin(sessionInk, eq(sessionInk.sessionId, sessions.id))
    .where(eq(sessions.id, sessionId))
    .get();
  if (!found) return null;
  const { session, question, strokes } = found;
  if (session.number !== question.reviewCount) throw new AppError('common.errors.reviewedSince');

  await db.delete(sessions).where(eq(sessions.id, sessionId));
  const earlier = await db
    .select({ result: sessions.result, day: sessions.day })
    .from(sessions)
    .where(eq(sessions.questionId, question.id))
    .orderBy(sessions.number);
  await db
    .update(questions)
    .set(replayMarks(question.addedOn, earlier))
    .where(eq(questions.id, question.id));
  await countReview(db, session, -1);
  await db.delete(studyDays).where(and(eq(studyDays.day, session.day), eq(studyDays.reviews, 0)));
  return { ...session, strokes: strokes ?? [] };
}
