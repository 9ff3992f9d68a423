import { and, eq, or, sql, type SQL } from 'drizzle-orm';

import { asHalfTyped } from '@/lib/search/half-typed';
import { likePatterns, searchText } from '@/lib/search/search-text';
import type { Db } from '@/services/database/database';
import { questions, questionSearch, questionTexts } from '@/services/database/schema/questions';
import { among, insertAll } from '@/services/database/sql-helpers';

import { tagNames } from './read-question';

/** Bounds the text that is in memory at once. */
const BATCH = 500;

/** Rebuilds the search column of the given questions from their stored fields. */
export async function refreshSearch(db: Db, ids: readonly string[]): Promise<void> {
  for (let start = 0; start < ids.length; start += BATCH) {
    const rows = await db
      .select({
        id: questions.id,
        title: questions.title,
        scope: questions.scope,
        tags: tagNames(),
        text: questionTexts.text,
        explanationText: questionTexts.explanationText,
      })
      .from(questions)
      .innerJoin(questionTexts, eq(questionTexts.questionId, questions.id))
      .where(among(questions.id, ids.slice(start, start + BATCH)));
    const entries = rows.map((row) => ({ questionId: row.id, folded: searchText(row) }));
    await insertAll(db, questionSearch, entries, 'replace');
  }
}

const everyWord = (search: string) =>
  and(...likePatterns(search).map((pattern) => sql`folded like ${pattern} escape '\\'`));

const idsWhere = (condition: SQL | undefined) =>
  sql`select question_id from question_search where ${condition}`;

/**
 * The questions that hold every word. If none does, the last Korean syllable is taken as half
 * typed, so that the result does not empty on the way to each syllable.
 */
export function holdsWords(search: string): SQL | undefined {
  const asTyped = everyWord(search);
  if (!asTyped) return undefined;
  const half = asHalfTyped(search);
  if (!half) return sql`${questions.id} in (${idsWhere(asTyped)})`;

  const endings = or(...half.globs.map((pattern) => sql`folded glob ${pattern}`));
  // A limit of 0 spares the second scan.
  return sql`${questions.id} in (
    with as_typed as materialized (${idsWhere(asTyped)})
    select * from as_typed union all
    select * from (${idsWhere(and(everyWord(half.settled), endings))}
      limit iif(exists (select 1 from as_typed), 0, -1)))`;
}
