import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';

import { isFiltering, type QuestionFilter, type QuestionSort } from '@/lib/questions/filter';
import { tagKey } from '@/lib/questions/tags';
import { likePatterns } from '@/lib/search/search-text';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questions } from '@/services/database/schema/questions';

import { readCards, type Card } from './cards';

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

function holdsWords(search: string): SQL | undefined {
  const words = likePatterns(search).map((pattern) => sql`folded like ${pattern} escape '\\'`);
  if (words.length === 0) return undefined;
  return sql`${questions.id} in (select question_id from question_search where ${and(...words)})`;
}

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

async function readSlice(db: Db, query: QuestionQuery & Slice) {
  const { filter, sort, offset, limit } = query;
  if (!filter.search) {
    return { ids: await readQuestionIds(db, query), total: await countQuestions(db, filter) };
  }
  // A search reads every text, so one pass both counts and cuts the slice.
  const rows = await db.all<[string, number]>(sql`
    with found as materialized (
      select ${sql.join(SORT_KEYS[sort], sql`, `)} from questions where ${matching(filter)}
    )
    select id, (select count(*) from found) from found as questions
    order by ${sql.join(ORDERS[sort], sql`, `)} limit ${limit} offset ${offset}
  `);
  const total = rows[0]?.[1] ?? (offset === 0 ? 0 : await countQuestions(db, filter));
  return { ids: rows.map(([id]) => id), total };
}

async function explainEmpty(db: Db, filter: QuestionFilter): Promise<WhyEmpty> {
  if (isFiltering(filter)) return 'noMatch';
  return (await countQuestions(db, { archived: true })) > 0 ? 'allArchived' : 'noQuestions';
}

export const findCards = (app: AppContext, query: QuestionQuery & Slice): Promise<CardPage> =>
  app.notebook.read(async (db) => {
    const { ids, total } = await readSlice(db, query);
    const whyEmpty = total === 0 ? await explainEmpty(db, query.filter) : undefined;
    return { total, offset: query.offset, cards: await readCards(db, ids), whyEmpty };
  });
