import { desc, eq } from 'drizzle-orm';

import type { Details } from '@/lib/questions/details';
import type { AppContext } from '@/services/context';
import { questions } from '@/services/database/schema/questions';
import { tagNames } from '@/services/questions/read-question';

/** The scope, level and tags of the last question saved. */
export async function latestLabels(app: AppContext): Promise<Partial<Details>> {
  const [latest] = await app.notebook.read((db) =>
    db
      .select({ scope: questions.scope, level: questions.level, tags: tagNames() })
      .from(questions)
      .where(eq(questions.archived, false))
      .orderBy(desc(questions.createdAt), desc(questions.id))
      .limit(1),
  );
  return latest ?? {};
}
