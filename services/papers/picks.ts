import { and, desc, eq, gt, inArray, type SQL } from 'drizzle-orm';

import { PAPER_LIMIT } from '@/lib/paper/draft';
import { rankTags } from '@/lib/report/weakness';
import { today, type AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questions, questionTags } from '@/services/database/schema/questions';
import { among } from '@/services/database/sql-helpers';
import { ORDERS } from '@/services/questions/find-questions';
import { readQuestions } from '@/services/questions/read-question';
import { readTagTallies } from '@/services/report/report';

/** The papers that take one tap. */
export const QUICK_PICKS = ['chronic', 'weak'] as const;
export type QuickPick = (typeof QUICK_PICKS)[number];

/** As many active questions as a paper holds: chronic ones first, then the most missed. */
async function readWorst(db: Db, condition: SQL): Promise<string[]> {
  const rows = await db
    .select({ id: questions.id })
    .from(questions)
    .where(and(eq(questions.archived, false), condition))
    .orderBy(desc(questions.chronic), ...ORDERS.missed)
    .limit(PAPER_LIMIT);
  return rows.map(({ id }) => id);
}

export const quickPick = (app: AppContext, pick: QuickPick): Promise<string[]> =>
  app.notebook.read(async (db) => {
    if (pick === 'chronic') return readWorst(db, eq(questions.chronic, true));
    const { weaknesses } = rankTags(await readTagTallies(db, today(app)));
    const keys = weaknesses.map(({ key }) => key);
    const tagged = db
      .select({ id: questionTags.questionId })
      .from(questionTags)
      .where(among(questionTags.tagKey, keys));
    return readWorst(db, inArray(questions.id, tagged));
  });

export const lastLookQuestions = (app: AppContext) =>
  app.notebook.read(async (db) =>
    readQuestions(db, await readWorst(db, gt(questions.wrongStreakTotal, 0))),
  );

export const pickedQuestions = (app: AppContext, ids: readonly string[]) =>
  app.notebook.read((db) => readQuestions(db, ids));
