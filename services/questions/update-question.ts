import { and, eq } from 'drizzle-orm';

import { AppError } from '@/lib/errors/app-error';
import { photoFiles, type NewPhoto } from '@/lib/photos/photo';
import { checked, detailsSchema, type Details } from '@/lib/questions/details';
import type { PhotoRole } from '@/lib/questions/kinds';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { photos, questions, questionTexts } from '@/services/database/schema/questions';
import { among } from '@/services/database/sql-helpers';

import { removeImages, savingPhotos } from './photo-files';
import { writeTags } from './question-tags';
import { requireQuestion, type QuestionTexts } from './read-question';
import { settleScope } from './scopes';
import { refreshSearch } from './search-index';

export interface QuestionUpdate {
  id: string;
  changes: Partial<Details & QuestionTexts>;
}

/** Edits inside the caller's transaction. A changed text is the learner's unless it says not. */
export async function writeQuestion(db: Db, { id, changes }: QuestionUpdate): Promise<void> {
  const before = await requireQuestion(db, id);
  const { title, scope, level, category, cause, tags, ...texts } = checked(detailsSchema, {
    ...before,
    ...changes,
  });
  if (!before.photo && !texts.text) throw new AppError('common.rules.photoOrText');

  const editor = (field: 'text' | 'explanationText') =>
    texts[field] === before[field] ? undefined : 'learner';
  await db
    .update(questions)
    .set({ title, scope: await settleScope(db, scope, before.scope), level, category, cause })
    .where(eq(questions.id, id));
  await db
    .update(questionTexts)
    .set({
      ...texts,
      needsFigure: changes.needsFigure,
      textSource: changes.textSource ?? editor('text'),
      explanationSource: changes.explanationSource ?? editor('explanationText'),
    })
    .where(eq(questionTexts.questionId, id));
  if (changes.tags) await writeTags(db, [{ id, tags }]);
  await refreshSearch(db, [id]);
}

export const updateQuestion = (app: AppContext, update: QuestionUpdate) =>
  app.notebook.write((db) => writeQuestion(db, update));

export interface PhotoChange {
  id: string;
  role: PhotoRole;
  /** Null removes it. */
  photo: NewPhoto | null;
}

export async function setQuestionPhoto(app: AppContext, { id, role, photo }: PhotoChange) {
  const replaced = await savingPhotos(app, (store) =>
    app.notebook.write(async (db) => {
      const { text } = await requireQuestion(db, id);
      if (role === 'question' && !photo && !text) throw new AppError('common.rules.photoOrText');
      const old = await db
        .delete(photos)
        .where(and(eq(photos.questionId, id), eq(photos.role, role)))
        .returning();
      if (photo) await db.insert(photos).values({ ...(await store(photo)), questionId: id, role });
      return old;
    }),
  );
  await removeImages(app, replaced.flatMap(photoFiles));
}

export async function setArchived(
  app: AppContext,
  { ids, archived }: { ids: readonly string[]; archived: boolean },
): Promise<void> {
  await app.notebook.write((db) =>
    db.update(questions).set({ archived }).where(among(questions.id, ids)),
  );
}
