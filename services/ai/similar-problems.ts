import { eq } from 'drizzle-orm';

import { problemDetails } from '@/lib/ai/problem-details';
import type { OfferedProblem } from '@/lib/ai/results';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questions } from '@/services/database/schema/questions';
import { insertQuestion } from '@/services/questions/create-question';
import { requireQuestion } from '@/services/questions/read-question';

async function readSavedIds(db: Db, sourceId: string): Promise<string[]> {
  const saved = await db
    .select({ id: questions.id })
    .from(questions)
    .where(eq(questions.sourceQuestionId, sourceId));
  return saved.map(({ id }) => id);
}

/** The ids of a question's similar problems that are in the notebook. */
export const savedProblemIds = (app: AppContext, sourceId: string) =>
  app.notebook.read((db) => readSavedIds(db, sourceId));

export const saveProblem = (
  app: AppContext,
  { sourceId, problem }: { sourceId: string; problem: OfferedProblem },
): Promise<void> =>
  app.notebook.write(async (db) => {
    if ((await readSavedIds(db, sourceId)).includes(problem.id)) return;
    const { title, scope, level, tags } = await requireQuestion(db, sourceId);
    await insertQuestion(app, db, {
      ...problemDetails(problem, title),
      id: problem.id,
      sourceQuestionId: sourceId,
      scope,
      level,
      tags,
      category: 'resolve',
      textSource: 'ai',
      explanationSource: 'ai',
    });
  });
