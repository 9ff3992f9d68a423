import { eq, isNull, sql } from 'drizzle-orm';

import { AppError } from '@/lib/errors/app-error';
import type { ReviewQueue } from '@/lib/review/queue';
import { today, type AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { reviewQueue } from '@/services/database/schema/drafts';
import { questions } from '@/services/database/schema/questions';
import { sessions } from '@/services/database/schema/sessions';
import { among, insertAll } from '@/services/database/sql-helpers';
import { readQuestionIds, type QuestionQuery } from '@/services/questions/find-questions';
import { dueQueue } from '@/services/sessions/due-queue';

export type ReviewSource =
  | { kind: 'due'; scope?: string }
  | { kind: 'picked'; ids: readonly string[] }
  | ({ kind: 'matching' } & QuestionQuery);

const waitingRows = (db: Db) =>
  db
    .select({ id: reviewQueue.questionId, origin: reviewQueue.origin })
    .from(reviewQueue)
    .where(isNull(reviewQueue.sessionId))
    .orderBy(reviewQueue.position);

async function idsFrom(app: AppContext, db: Db, source: ReviewSource): Promise<string[]> {
  if (source.kind === 'matching') return readQuestionIds(db, source);
  if (source.kind === 'due') {
    const due = await dueQueue(db, today(app));
    return due.filter(({ scope }) => scope === (source.scope ?? scope)).map(({ id }) => id);
  }
  const rows = await db
    .select({ id: questions.id })
    .from(questions)
    .where(among(questions.id, source.ids));
  const existing = new Set(rows.map(({ id }) => id));
  return source.ids.filter((id) => existing.has(id));
}

/** Replaces the stored review. If that was cut short on one of these questions, it comes first. */
export const startReview = (app: AppContext, source: ReviewSource): Promise<void> =>
  app.notebook.write(async (db) => {
    const ids = await idsFrom(app, db, source);
    if (ids.length === 0) throw new AppError('review.errors.nothingToReview');

    const interrupted = await waitingRows(db).limit(1).get();
    const ordered = new Set([...ids.filter((id) => id === interrupted?.id), ...ids]);
    const origin = source.kind === 'due' ? ('review' as const) : ('manual' as const);
    const rows = [...ordered].map((questionId, position) => ({
      position,
      questionId,
      origin,
      sessionId: null,
    }));
    await db.delete(reviewQueue);
    await insertAll(db, reviewQueue, rows);
  });

/** The stored review. A daily one keeps only what is still due and still within the day's cap. */
export const loadReview = (app: AppContext): Promise<ReviewQueue> =>
  app.notebook.read(async (db) => {
    const rows = await waitingRows(db);
    const marked = await db
      .select({
        sessionId: sessions.id,
        questionId: sessions.questionId,
        title: questions.title,
        origin: sessions.origin,
        result: sessions.result,
        cause: sessions.cause,
        durationMs: sql<number>`coalesce(${sessions.durationMs}, 0)`,
      })
      .from(reviewQueue)
      .innerJoin(sessions, eq(sessions.id, reviewQueue.sessionId))
      .innerJoin(questions, eq(questions.id, reviewQueue.questionId))
      .orderBy(reviewQueue.position);

    const origin = (rows[0] ?? marked[0])?.origin ?? 'manual';
    const due = origin === 'review' ? await idsFrom(app, db, { kind: 'due' }) : null;
    const waiting = rows.map(({ id }) => id).filter((id) => due?.includes(id) ?? true);
    return { origin, waiting, marked };
  });

export async function moveToEnd(app: AppContext, questionId: string): Promise<void> {
  await app.notebook.write((db) =>
    db
      .update(reviewQueue)
      .set({ position: sql`(select max(position) + 1 from ${reviewQueue})` })
      .where(eq(reviewQueue.questionId, questionId)),
  );
}

/** Forgets the queue. Results and drafts stay. */
export async function endReview(app: AppContext): Promise<void> {
  await app.notebook.write((db) => db.delete(reviewQueue));
}
