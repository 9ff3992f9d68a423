import { and, between, count, eq, inArray, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

import type { Day } from '@/lib/calendar/day';
import type { CauseCount } from '@/lib/report/causes';
import { reportStart } from '@/lib/report/weakness';
import { CAUSES, type Cause } from '@/lib/schedule/session';
import { today, type AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questions, questionTags } from '@/services/database/schema/questions';
import { sessions } from '@/services/database/schema/sessions';
import { ORDERS } from '@/services/questions/find-questions';

/** One row for each time that a cause was noted in the report's days: on saving, or on a result. */
function notedCauses(db: Db, day: Day, causes: readonly Cause[] = CAUSES) {
  const first = reportStart(day);
  const cause = sql<Cause>`cause`.as('cause');
  return unionAll(
    db
      .select({ questionId: sessions.questionId, cause })
      .from(sessions)
      .where(and(inArray(sessions.cause, causes), between(sessions.day, first, day))),
    db
      .select({ questionId: questions.id, cause })
      .from(questions)
      .where(and(inArray(questions.cause, causes), between(questions.addedOn, first, day))),
  ).as('noted');
}

export function readCauses(db: Db, day: Day): Promise<CauseCount[]> {
  const noted = notedCauses(db, day);
  return db
    .select({ cause: noted.cause, count: count() })
    .from(noted)
    .groupBy(sql`cause`);
}

export function readCausesByTag(db: Db, day: Day): Promise<(CauseCount & { key: string })[]> {
  const noted = notedCauses(db, day);
  return db
    .select({ key: questionTags.tagKey, cause: noted.cause, count: count() })
    .from(noted)
    .crossJoin(questionTags)
    .where(eq(questionTags.questionId, noted.questionId))
    .groupBy(questionTags.tagKey, sql`cause`);
}

/** The active questions behind a cause in the report, most missed first. */
export const questionsWithCause = (app: AppContext, cause: Cause): Promise<string[]> =>
  app.notebook.read(async (db) => {
    const noted = notedCauses(db, today(app), [cause]);
    const rows = await db
      .select({ id: questions.id })
      .from(questions)
      .where(
        and(
          eq(questions.archived, false),
          inArray(questions.id, db.select({ id: noted.questionId }).from(noted)),
        ),
      )
      .orderBy(...ORDERS.missed);
    return rows.map(({ id }) => id);
  });
