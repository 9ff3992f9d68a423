import { and, between, eq, inArray, or } from 'drizzle-orm';

import { reportStart } from '@/lib/report/weakness';
import type { Cause } from '@/lib/schedule/session';
import { today, type AppContext } from '@/services/context';
import { questions } from '@/services/database/schema/questions';
import { sessions } from '@/services/database/schema/sessions';
import { ORDERS } from '@/services/questions/find-questions';

/** The active questions behind a cause in the report, most missed first. */
export const questionsWithCause = (app: AppContext, cause: Cause): Promise<string[]> =>
  app.notebook.read(async (db) => {
    const period = [reportStart(today(app)), today(app)] as const;
    const onSaving = and(eq(questions.cause, cause), between(questions.addedOn, ...period));
    const onResult = db
      .select({ id: sessions.questionId })
      .from(sessions)
      .where(and(eq(sessions.cause, cause), between(sessions.day, ...period)));
    const rows = await db
      .select({ id: questions.id })
      .from(questions)
      .where(and(eq(questions.archived, false), or(onSaving, inArray(questions.id, onResult))))
      .orderBy(...ORDERS.missed);
    return rows.map(({ id }) => id);
  });
