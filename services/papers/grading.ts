import { and, desc, eq } from 'drizzle-orm';

import { dayOf } from '@/lib/calendar/day';
import { AppError } from '@/lib/errors/app-error';
import type { Marks } from '@/lib/paper/score';
import type { AppContext } from '@/services/context';
import { paperItems, papers } from '@/services/database/schema/papers';
import { sessions } from '@/services/database/schema/sessions';
import { among } from '@/services/database/sql-helpers';
import { recordResult, undoResult } from '@/services/sessions/results';

import { readPaperRows } from './papers';

/** Records every mark as a review, or none. A paper that is already graded is left as it is. */
export const gradePaper = (app: AppContext, { id, marks }: { id: string; marks: Marks }) =>
  app.notebook.write(async (db) => {
    const paper = await readPaperRows(db, id);
    if (!paper) throw new AppError('paper.errors.gone');
    if (paper.gradedAt !== null) return;

    const gradedAt = app.clock.now();
    for (const { questionId } of paper.rows) {
      const mark = marks[questionId];
      if (!mark) throw new AppError('paper.errors.unmarked');
      const { result } = mark;
      await recordResult(db, {
        id: app.newId(),
        questionId,
        result,
        cause: result === 'wrong' ? mark.cause : null,
        origin: 'paper',
        startedAt: gradedAt,
        day: dayOf(gradedAt),
      });
      const isItem = and(eq(paperItems.paperId, id), eq(paperItems.questionId, questionId));
      await db.update(paperItems).set({ result }).where(isItem);
    }
    await db.update(papers).set({ gradedAt }).where(eq(papers.id, id));
  });

/** Takes the whole grading back, and returns its marks so that one of them can be put right. */
export const undoGrading = (app: AppContext, id: string): Promise<Marks | null> =>
  app.notebook.write(async (db) => {
    const paper = await readPaperRows(db, id);
    if (!paper?.gradedAt) return null;

    const questionIds = paper.rows.map(({ questionId }) => questionId);
    // A paper's sessions all carry the instant at which it was graded.
    const graded = await db
      .select()
      .from(sessions)
      .where(
        and(
          among(sessions.questionId, questionIds),
          eq(sessions.origin, 'paper'),
          eq(sessions.startedAt, paper.gradedAt),
        ),
      )
      .orderBy(desc(sessions.number));
    const marks: Marks = {};
    for (const { id: sessionId, questionId, result, cause } of graded) {
      // An earlier one is another paper's.
      if (marks[questionId]) continue;
      await undoResult(db, sessionId);
      marks[questionId] = { result: result === 'correct' ? result : 'wrong', cause };
    }
    await db.update(paperItems).set({ result: null }).where(eq(paperItems.paperId, id));
    await db.update(papers).set({ gradedAt: null }).where(eq(papers.id, id));
    return marks;
  });
