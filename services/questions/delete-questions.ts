import { eq, notExists } from 'drizzle-orm';

import { photoFiles } from '@/lib/photos/photo';
import type { AppContext } from '@/services/context';
import { paperItems, papers } from '@/services/database/schema/papers';
import { photos, questions } from '@/services/database/schema/questions';
import { among } from '@/services/database/sql-helpers';

import { removeImages } from './photo-files';
import { dropUnusedTags } from './question-tags';

/** Sessions, ink, AI results and places on papers go with each question, by foreign key. */
export async function deleteQuestions(app: AppContext, ids: readonly string[]): Promise<void> {
  const pictures = await app.notebook.write(async (db) => {
    const named = await db
      .select({ file: photos.file, thumbnail: photos.thumbnail, original: photos.original })
      .from(photos)
      .where(among(photos.questionId, ids));
    await db.delete(questions).where(among(questions.id, ids));
    await db
      .delete(papers)
      .where(notExists(db.select().from(paperItems).where(eq(paperItems.paperId, papers.id))));
    await dropUnusedTags(db);
    return named;
  });
  await removeImages(app, pictures.flatMap(photoFiles));
}
