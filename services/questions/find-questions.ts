import { and, asc, desc, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isFiltering, type QuestionFilter, type QuestionSort } from '@/lib/questions/filter';
import { tagKey } from '@/lib/questions/tags';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { photos, questions } from '@/services/database/schema/questions';

import { CARD_COLUMNS, IS_CARD_PHOTO, type Card } from './cards';
import { holdsWords } from './search-index';

export interface QuestionQuery {
  filter: QuestionFilter;
  sort: QuestionSort;
}

export interface Slice {
  offset: number;
  limit: number;
}

/** Each follows an index, and ends in the id so that it is total. `due` is the queue's order. */
const SORT_KEYS = {
  newest: [questions.createdAt, questions.id],
  due: [questions.dueAt, questions.createdAt, questions.id],
  missed: [questions.wrongStreakTotal, questions.createdAt, questions.id],
};

export const ORDERS: Record<QuestionSort, SQL[]> = {
  newest: SORT_KEYS.newest.map(desc),
  due: SORT_KEYS.due.map(asc),
  missed: SORT_KEYS.missed.map(desc),
};

const carriesTag = (tag: string): SQL =>
  sql`${questions.id} in (select question_id from question_tags where tag_key = ${tagKey(tag)})`;

const matching = ({ search, category, tag, level, scope, chronic, archived }: QuestionFilter) =>
  and(
    eq(questions.archived, archived ?? false),
    category ? eq(questions.category, category) : undefined,
    level ? eq(questions.level, level) : undefined,
    scope ? eq(questions.scope, scope) : undefined,
    chronic ? eq(questions.chronic, true) : undefined,
    tag ? carriesTag(tag) : undefined,
    search ? holdsWords(search) : undefined,
  );

export const countQuestions = (db: Db, filter: QuestionFilter): Promise<number> =>
  db.$count(questions, matching(filter));

export async function readQuestionIds(
  db: Db,
  { filter, sort, offset = 0, limit = Number.MAX_SAFE_INTEGER }: QuestionQuery & Partial<Slice>,
): Promise<string[]> {
  const rows = await db
    .select({ id: questions.id })
    .from(questions)
    .where(matching(filter))
    .orderBy(...ORDERS[sort])
    .limit(limit)
    .offset(offset);
  return rows.map(({ id }) => id);
}

export const findQuestionIds = (app: AppContext, query: QuestionQuery & Partial<Slice>) =>
  app.notebook.read((db) => readQuestionIds(db, query));

export type WhyEmpty = 'noQuestions' | 'allArchived' | 'noMatch';

/** The part of a result that is on screen, and the size of the whole. */
export interface CardPage {
  total: number;
  offset: number;
  cards: Card[];
  /** Set when the total is 0. */
  whyEmpty?: WhyEmpty;
}

const commas = (parts: SQLWrapper[]) => sql.join(parts, sql`, `);

/** One statement, since every trip to SQLite shows in the time that a keystroke takes. */
function readSlice(db: Db, { filter, sort, offset, limit }: QuestionQuery & Slice) {
  const matches = sql`select ${commas(SORT_KEYS[sort])} from questions where ${matching(filter)}`;
  // A search reads every text, so its matches are kept for both uses. Filters have their indexes.
  const found = filter.search ? sql`kept` : sql`(${matches})`;
  const slice = sql`(select id from ${found} as questions
    order by ${commas(ORDERS[sort])} limit ${limit} offset ${offset})`;
  return db
    .with(db.$with('kept', {}).as(matches))
    .select({ ...CARD_COLUMNS, total: sql<number>`(select count(*) from ${found})` })
    .from(questions)
    .leftJoin(photos, IS_CARD_PHOTO)
    .where(inArray(questions.id, slice))
    .orderBy(...ORDERS[sort]);
}

async function explainEmpty(db: Db, filter: QuestionFilter): Promise<WhyEmpty> {
  if (isFiltering(filter)) return 'noMatch';
  return (await countQuestions(db, { archived: true })) > 0 ? 'allArchived' : 'noQuestions';
}

export const findCards = (app: AppContext, query: QuestionQuery & Slice): Promise<CardPage> =>
  app.notebook.read(async (db) => {
    const { filter, offset } = query;
    const rows = await readSlice(db, query);
    const total = rows[0]?.total ?? (offset === 0 ? 0 : await countQuestions(db, filter));
    const whyEmpty = total === 0 ? await explainEmpty(db, filter) : undefined;
    return { total, offset, cards: rows.map(({ total: _, ...card }) => card), whyEmpty };
  });
