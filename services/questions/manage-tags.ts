import { eq } from 'drizzle-orm';

import { AppError } from '@/lib/errors/app-error';
import { checked, detailsSchema, tagSchema } from '@/lib/questions/details';
import { tagKey } from '@/lib/questions/tags';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questions, questionTags, tags } from '@/services/database/schema/questions';
import { among } from '@/services/database/sql-helpers';

import { writeTags } from './question-tags';
import { tagNames } from './read-question';
import { refreshSearch } from './search-index';

async function rewriteTags(db: Db, ids: readonly string[], rewrite: (tags: string[]) => string[]) {
  const rows = await db
    .select({ id: questions.id, tags: tagNames() })
    .from(questions)
    .where(among(questions.id, ids));
  await writeTags(
    db,
    rows.map((row) => ({ ...row, tags: checked(detailsSchema.shape.tags, rewrite(row.tags)) })),
  );
  await refreshSearch(db, ids);
}

/** Puts `replacement` in the tag's place on every question that carries it. */
async function replaceTag(db: Db, name: string, replacement: string[]) {
  const key = tagKey(name);
  const links = await db.select().from(questionTags).where(eq(questionTags.tagKey, key));
  await rewriteTags(
    db,
    links.map((link) => link.questionId),
    (names) => names.flatMap((carried) => (tagKey(carried) === key ? replacement : carried)),
  );
}

function checkedName(typed: string): string {
  const name = checked(tagSchema, typed);
  if (!name) throw new AppError('common.rules.tagRequired');
  return name;
}

export const addTag = (app: AppContext, { ids, name }: { ids: readonly string[]; name: string }) =>
  app.notebook.write((db) => {
    const added = checkedName(name);
    return rewriteTags(db, ids, (names) => [...names, added]);
  });

/** Renaming a tag to another's name merges the two. */
export const renameTag = (app: AppContext, { from, to }: { from: string; to: string }) =>
  app.notebook.write(async (db) => {
    const name = checkedName(to);
    await db
      .update(tags)
      .set({ name })
      .where(eq(tags.key, tagKey(name)));
    await replaceTag(db, from, [name]);
  });

export const deleteTag = (app: AppContext, name: string) =>
  app.notebook.write((db) => replaceTag(db, name, []));
