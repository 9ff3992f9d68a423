import { and, asc, desc, eq, lt, ne, notInArray, sql } from 'drizzle-orm';

import type { Day } from '@/lib/calendar/day';
import { planFinalPass, type Coverage, type FinalPass } from '@/lib/exam/final-pass';
import { examPhase, STRETCH_DAYS, stretchStart } from '@/lib/exam/plan';
import { DAILY_CAP, type QueueOutlook } from '@/lib/schedule/daily-cap';
import { replayMarks, type Mark } from '@/lib/schedule/progress';
import { today, type AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questions } from '@/services/database/schema/questions';
import { sessions } from '@/services/database/schema/sessions';
import { ORDERS } from '@/services/questions/find-questions';
import { readQueueOutlook } from '@/services/sessions/due-queue';
import { readSettings } from '@/services/settings/settings';

const isActive = eq(questions.archived, false);

const isUnseen = (examDay: Day) =>
  sql`coalesce(${questions.lastReviewedOn}, '') < ${stretchStart(examDay)}`;

/** A result overwrites the due date, so the one before it is replayed from the history. */
async function readSeenToday(db: Db, day: Day, examDay: Day): Promise<Day[]> {
  const isFirstOfStretch = sql`sessions.number = (
    select min(number) from sessions as other
    where other.question_id = sessions.question_id and other.day >= ${stretchStart(examDay)})`;
  const earlier = sql<string>`(
    select json_group_array(json_object('day', other.day, 'result', other.result) order by other.number)
    from sessions as other
    where other.question_id = sessions.question_id and other.number < sessions.number)`;
  const rows = await db
    .select({ addedOn: questions.addedOn, earlier })
    .from(sessions)
    .innerJoin(questions, eq(questions.id, sessions.questionId))
    .where(and(eq(sessions.day, day), ne(sessions.origin, 'review'), isFirstOfStretch));
  return rows.map((row) => replayMarks(row.addedOn, JSON.parse(row.earlier) as Mark[]).dueAt);
}

export async function readCoverage(db: Db, day: Day, examDay: Day): Promise<Coverage> {
  const queue = await db
    .select({ unseen: isUnseen(examDay).mapWith(Boolean) })
    .from(questions)
    .where(and(isActive, lt(questions.dueAt, examDay)))
    .orderBy(...ORDERS.due)
    .limit(STRETCH_DAYS * DAILY_CAP);
  return {
    unseen: await db.$count(questions, and(isActive, isUnseen(examDay))),
    unseenInQueue: queue.map(({ unseen }) => unseen),
    seenToday: await readSeenToday(db, day, examDay),
  };
}

/** Null outside the last days before an exam. */
export async function readFinalPass(
  db: Db,
  outlook: QueueOutlook,
  examDay: Day,
): Promise<FinalPass | null> {
  if (examPhase(outlook.today, examDay) !== 'stretch') return null;
  return planFinalPass(outlook, examDay, await readCoverage(db, outlook.today, examDay));
}

/** What is left of today's final pass: chronic first, then most missed, then longest unseen. */
export const finalPassQueue = (app: AppContext): Promise<string[]> =>
  app.notebook.read(async (db) => {
    const { examDay } = await readSettings(db);
    if (!examDay) return [];
    const pass = await readFinalPass(db, await readQueueOutlook(db, today(app)), examDay);
    if (!pass?.today) return [];

    const dueInTime = db
      .select({ id: questions.id })
      .from(questions)
      .where(isActive)
      .orderBy(...ORDERS.due)
      .limit(pass.reach);
    const rows = await db
      .select({ id: questions.id })
      .from(questions)
      .where(and(isActive, isUnseen(examDay), notInArray(questions.id, dueInTime)))
      .orderBy(
        desc(questions.chronic),
        desc(questions.wrongStreakTotal),
        asc(questions.lastReviewedOn),
        asc(questions.id),
      )
      .limit(pass.today);
    return rows.map(({ id }) => id);
  });
