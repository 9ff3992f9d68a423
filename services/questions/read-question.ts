import { eq, getTableColumns, sql } from 'drizzle-orm';

import { AppError } from '@/lib/errors/app-error';
import type { Photo } from '@/lib/photos/photo';
import type { PhotoRole } from '@/lib/questions/kinds';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { photos, questions, questionTexts } from '@/services/database/schema/questions';

export type QuestionTexts = Omit<typeof questionTexts.$inferSelect, 'questionId'>;

export type Question = typeof questions.$inferSelect &
  QuestionTexts & { tags: string[]; photo: Photo | null; explanationPhoto: Photo | null };

/** A column of the selected question's tag names, in the learner's order. */
export const tagNames = () =>
  sql`(
    select json_group_array(tags.name order by question_tags.position)
    from question_tags join tags on tags.key = question_tags.tag_key
    where question_tags.question_id = questions.id
  )`.mapWith((json: string): string[] => JSON.parse(json));

export async function readQuestion(db: Db, id: string): Promise<Question | null> {
  const { questionId: _text, ...textColumns } = getTableColumns(questionTexts);
  const { questionId: _photo, role, ...photo } = getTableColumns(photos);
  const rows = await db
    .select({ question: getTableColumns(questions), textColumns, tags: tagNames(), role, photo })
    .from(questions)
    .innerJoin(questionTexts, eq(questionTexts.questionId, questions.id))
    .leftJoin(photos, eq(photos.questionId, questions.id))
    .where(eq(questions.id, id));

  const [first] = rows;
  if (!first) return null;
  const photoFor = (wanted: PhotoRole) => rows.find((row) => row.role === wanted)?.photo ?? null;
  return {
    ...first.question,
    ...first.textColumns,
    tags: first.tags,
    photo: photoFor('question'),
    explanationPhoto: photoFor('explanation'),
  };
}

export async function requireQuestion(db: Db, id: string): Promise<Question> {
  const question = await readQuestion(db, id);
  if (!question) throw new AppError('common.errors.questionGone');
  return question;
}

export const getQuestion = (app: AppContext, id: string) =>
  app.notebook.read((db) => readQuestion(db, id));
