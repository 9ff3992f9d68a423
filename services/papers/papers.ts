import { count, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import { AppError } from '@/lib/errors/app-error';
import { checkedTitle, PAPER_LIMIT, type PaperDraft } from '@/lib/paper/draft';
import type { Grade, Score } from '@/lib/paper/score';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { paperItems, papers } from '@/services/database/schema/papers';
import { questions } from '@/services/database/schema/questions';
import { among, insertAll } from '@/services/database/sql-helpers';
import { readQuestions, type Question } from '@/services/questions/read-question';

type PaperRow = typeof papers.$inferSelect;

export interface PaperItem {
  /** As it was printed, even if a question before it has been deleted since. */
  number: number;
  question: Question;
  result: Grade | null;
}

export interface Paper extends Pick<PaperRow, 'createdAt' | 'gradedAt'> {
  draft: PaperDraft;
  items: PaperItem[];
}

export type PaperSummary = PaperRow & Score;

/** The newest first. */
export const listPapers = (app: AppContext): Promise<PaperSummary[]> =>
  app.notebook.read((db) =>
    db
      .select({
        ...getTableColumns(papers),
        total: count(),
        correct: sql<number>`sum(${paperItems.result} is 'correct')`,
      })
      .from(papers)
      .innerJoin(paperItems, eq(paperItems.paperId, papers.id))
      .groupBy(papers.id)
      .orderBy(desc(papers.createdAt), desc(papers.id)),
  );

/** A paper's row with those of its items, in order. Null if it is gone. */
export async function readPaperRows(db: Db, id: string) {
  const paper = await db.select().from(papers).where(eq(papers.id, id)).get();
  if (!paper) return null;
  const ofPaper = eq(paperItems.paperId, id);
  const rows = await db.select().from(paperItems).where(ofPaper).orderBy(paperItems.position);
  return { ...paper, rows };
}

export const getPaper = (app: AppContext, id: string): Promise<Paper | null> =>
  app.notebook.read(async (db) => {
    const found = await readPaperRows(db, id);
    if (!found) return null;
    const { rows, createdAt, gradedAt, ...setup } = found;
    const questionIds = rows.map(({ questionId }) => questionId);
    const photoIds = rows.filter(({ asPhoto }) => asPhoto).map(({ questionId }) => questionId);
    const items = (await readQuestions(db, questionIds)).map((question, index) => ({
      number: (rows[index]?.position ?? index) + 1,
      question,
      result: rows[index]?.result ?? null,
    }));
    return { draft: { ...setup, questionIds, photoIds }, items, createdAt, gradedAt };
  });

/** Adds the paper, or replaces the ungraded one with its id. Returns it with its title tidied. */
export const savePaper = (app: AppContext, draft: PaperDraft): Promise<PaperDraft> =>
  app.notebook.write(async (db) => {
    const { id, layout, questionIds, photoIds } = draft;
    const title = checkedTitle(draft);
    if (questionIds.length === 0) throw new AppError('paper.errors.empty');
    if (questionIds.length > PAPER_LIMIT)
      throw new AppError('paper.errors.full', { limit: PAPER_LIMIT });
    if ((await db.$count(questions, among(questions.id, questionIds))) < questionIds.length) {
      throw new AppError('common.errors.questionGone');
    }

    const [saved] = await db
      .insert(papers)
      .values({ id, title, layout, createdAt: app.clock.now() })
      .onConflictDoUpdate({ target: papers.id, set: { title, layout } })
      .returning({ gradedAt: papers.gradedAt });
    if (saved?.gradedAt) throw new AppError('paper.errors.graded');

    await db.delete(paperItems).where(eq(paperItems.paperId, id));
    const rows = questionIds.map((questionId, position) => ({
      paperId: id,
      questionId,
      position,
      asPhoto: photoIds.includes(questionId),
      result: null,
    }));
    await insertAll(db, paperItems, rows);
    return { ...draft, title };
  });

/** Its sessions stay in each question's history. */
export async function deletePaper(app: AppContext, id: string): Promise<void> {
  await app.notebook.write(async (db) => void (await db.delete(papers).where(eq(papers.id, id))));
}
