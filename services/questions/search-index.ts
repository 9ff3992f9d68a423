import { eq } from 'drizzle-orm';

import { searchText } from '@/lib/search/search-text';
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
