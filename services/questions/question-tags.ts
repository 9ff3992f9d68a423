import { eq, notExists } from 'drizzle-orm';

import { tagKey } from '@/lib/questions/tags';
import type { Db } from '@/services/database/database';
import { questionTags, tags } from '@/services/database/schema/questions';
import { among, insertAll } from '@/services/database/sql-helpers';

export async function dropUnusedTags(db: Db): Promise<void> {
  await db
    .delete(tags)
    .where(notExists(db.select().from(questionTags).where(eq(questionTags.tagKey, tags.key))));
}

/** Replaces the questions' tags. A tag that the notebook already has keeps its spelling. */
export async function writeTags(
  db: Db,
  tagged: readonly { id: string; tags: readonly string[] }[],
): Promise<void> {
  const links = tagged.flatMap(({ id, tags: names }) =>
    names.map((name, position) => ({ questionId: id, tagKey: tagKey(name), position, name })),
  );
  const ids = tagged.map(({ id }) => id);
  await db.delete(questionTags).where(among(questionTags.questionId, ids));
  await insertAll(
    db,
    tags,
    links.map((link) => ({ key: link.tagKey, name: link.name })),
    'ignore',
  );
  await insertAll(db, questionTags, links);
  await dropUnusedTags(db);
}
