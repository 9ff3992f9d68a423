import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { photos, questions } from '@/services/database/schema/questions';
import { among } from '@/services/database/sql-helpers';

/** What a grid or a list shows of a question. */
export type Card = typeof questions.$inferSelect & {
  thumbnail: string | null;
  /** How its text begins, when it has no photo. */
  excerpt: string | null;
};

/** A card's columns, for a select from `questions` joined to `photos` on `IS_CARD_PHOTO`. */
export const CARD_COLUMNS = {
  ...getTableColumns(questions),
  thumbnail: photos.thumbnail,
  excerpt: sql<string | null>`case when ${photos.thumbnail} is null then
    (select substr(text, 1, 400) from question_texts where question_id = ${questions.id}) end`,
};

export const IS_CARD_PHOTO = and(eq(photos.questionId, questions.id), eq(photos.role, 'question'));

/** In the order of `ids`, without those that are gone. */
export async function readCards(db: Db, ids: readonly string[]): Promise<Card[]> {
  if (ids.length === 0) return [];
  const cards = await db
    .select(CARD_COLUMNS)
    .from(questions)
    .leftJoin(photos, IS_CARD_PHOTO)
    .where(among(questions.id, ids));
  const byId = new Map(cards.map((card) => [card.id, card]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const cardsByIds = (app: AppContext, ids: readonly string[]) =>
  app.notebook.read((db) => readCards(db, ids));
