import { eq } from 'drizzle-orm';

import { tagKey } from '@/lib/questions/tags';
import type { Db } from '@/services/database/database';
import { questions } from '@/services/database/schema/questions';

import { refreshSearch } from './search-index';

/**
 * The scope to store for a typed one. As with tags, spellings that differ only in case or width
 * are one scope. Respelling a question's own scope respells it on every question.
 */
export async function settleScope(db: Db, typed: string, own = ''): Promise<string> {
  if (typed === own) return own;
  const key = tagKey(typed);
  if (!key) return typed;
  if (key === tagKey(own)) {
    const respelt = await db
      .update(questions)
      .set({ scope: typed })
      .where(eq(questions.scope, own))
      .returning({ id: questions.id });
    const ids = respelt.map(({ id }) => id);
    await refreshSearch(db, ids);
    return typed;
  }
  const known = await db.selectDistinct({ scope: questions.scope }).from(questions);
  return known.find(({ scope }) => tagKey(scope) === key)?.scope ?? typed;
}
