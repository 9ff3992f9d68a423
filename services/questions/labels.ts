import { count, desc, ne, sql } from 'drizzle-orm';

import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questions, tags } from '@/services/database/schema/questions';

/** A tag or a scope, and how many questions carry it. */
export interface Label {
  name: string;
  count: number;
}

/** Most used first. */
function readTags(db: Db): Promise<Label[]> {
  const uses = sql<number>`(select count(*) from question_tags where tag_key = tags.key)`.as(
    'uses',
  );
  return db.select({ name: tags.name, count: uses }).from(tags).orderBy(desc(uses), tags.key);
}

export const listTags = (app: AppContext) => app.notebook.read(readTags);

/** In order of first use, which is the order in which they are given their colours. */
export const listScopes = (app: AppContext): Promise<Label[]> =>
  app.notebook.read((db) =>
    db
      .select({ name: questions.scope, count: count() })
      .from(questions)
      .where(ne(questions.scope, ''))
      .groupBy(questions.scope)
      .orderBy(sql`min(${questions.createdAt})`, questions.scope),
  );
