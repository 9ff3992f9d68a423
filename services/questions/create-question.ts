import { eq } from 'drizzle-orm';

import { dayOf } from '@/lib/calendar/day';
import { AppError } from '@/lib/errors/app-error';
import type { NewPhoto, Photo } from '@/lib/photos/photo';
import { BLANK_DETAILS, checked, detailsSchema, type Details } from '@/lib/questions/details';
import { newProgress } from '@/lib/schedule/progress';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { photos, questions, questionTexts } from '@/services/database/schema/questions';

import { savingPhotos } from './photo-files';
import { writeTags } from './question-tags';
import type { QuestionTexts } from './read-question';
import { settleScope } from './scopes';
import { refreshSearch } from './search-index';

export interface NewQuestion<Picture = NewPhoto> extends Partial<Details & QuestionTexts> {
  title: string;
  /** Saving twice under one id makes one question. */
  id?: string;
  photo?: Picture | null;
  explanationPhoto?: Picture | null;
  sourceQuestionId?: string;
}

/** Adds a question inside the caller's transaction, and returns its id. */
export async function insertQuestion(
  app: AppContext,
  db: Db,
  { id = app.newId(), photo, explanationPhoto, ...fields }: NewQuestion<Photo>,
): Promise<string> {
  const details = checked(detailsSchema, { ...BLANK_DETAILS, ...fields });
  if (!photo && !details.text) throw new AppError('common.rules.photoOrText');

  const createdAt = app.clock.now();
  const addedOn = dayOf(createdAt);
  const scope = await settleScope(db, details.scope);
  const row = { ...fields, ...details, ...newProgress(addedOn), id, scope, createdAt, addedOn };
  await db.insert(questions).values(row);
  await db.insert(questionTexts).values({ ...row, questionId: id });
  if (photo) await db.insert(photos).values({ ...photo, questionId: id, role: 'question' });
  if (explanationPhoto) {
    await db.insert(photos).values({ ...explanationPhoto, questionId: id, role: 'explanation' });
  }
  await writeTags(db, [row]);
  await refreshSearch(db, [id]);
  return id;
}

export const createQuestion = (app: AppContext, question: NewQuestion): Promise<string> =>
  savingPhotos(app, (store) =>
    app.notebook.write(async (db) => {
      if (question.id && (await db.$count(questions, eq(questions.id, question.id)))) {
        return question.id;
      }
      const photo = question.photo && (await store(question.photo));
      const explanationPhoto =
        question.explanationPhoto && (await store(question.explanationPhoto));
      return insertQuestion(app, db, { ...question, photo, explanationPhoto });
    }),
  );
