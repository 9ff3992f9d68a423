import { eq, getTableColumns, sql } from 'drizzle-orm';

import { AppError } from '@/lib/errors/app-error';
import type { Photo } from '@/lib/photos/photo';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { photos, questions, questionTexts } from '@/services/database/schema/questions';
import { among } from '@/services/database/sql-helpers';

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

/** In the order of `ids`, without those that are gone. */
export async function readQuestions(db: Db, ids: readonly string[]): Promise<Question[]> {
  const { questionId: _text, ...texts } = getTableColumns(questionTexts);
  const { questionId: _photo, role, ...photo } = getTableColumns(photos);
  const rows = await db
    .select({ fields: getTableColumns(questions), texts, tags: tagNames(), role, photo })
    .from(questions)
    .innerJoin(questionTexts, eq(questionTexts.questionId, questions.id))
    .leftJoin(photos, eq(photos.questionId, questions.id))
    .where(among(questions.id, ids));

  // A question comes in one row for each of its photos.
  const byId = new Map<string, Question>();
  for (const row of rows) {
    const question = byId.get(row.fields.id) ?? {
      ...row.fields,
      ...row.texts,
      tags: row.tags,
      photo: null,
      explanationPhoto: null,
    };
    question[row.role === 'explanation' ? 'explanationPhoto' : 'photo'] = row.photo;
    byId.set(question.id, question);
  }
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const readQuestion = async (db: Db, id: string): Promise<Question | null> =>
  (await readQuestions(db, [id]))[0] ?? null;

export async function requireQuestion(db: Db, id: string): Promise<Question> {
  const question = await readQuestion(db, id);
  if (!question) throw new AppError('common.errors.questionGone');
  return question;
}

export const getQuestion = (app: AppContext, id: string) =>
  app.notebook.read((db) => readQuestion(db, id));
