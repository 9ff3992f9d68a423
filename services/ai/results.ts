import { and, desc, eq, sql } from 'drizzle-orm';

import { parseContent, type AiContents, type AiKind, type AiResult } from '@/lib/ai/results';
import type { AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { aiResults } from '@/services/database/schema/ai';
import { requireQuestion, type Question } from '@/services/questions/read-question';

import { throwIfCancelled } from './pause';

export interface NewAiResult<Kind extends AiKind> {
  questionId: string;
  kind: Kind;
  content: AiContents[Kind];
}

/**
 * Stores a reply inside the caller's transaction, and returns its question as it is now. It throws
 * if the call was cancelled or the question deleted in the meantime.
 */
export async function storeResult<Kind extends AiKind>(
  app: AppContext,
  db: Db,
  { questionId, kind, content }: NewAiResult<Kind>,
  signal: AbortSignal,
): Promise<Question> {
  const question = await requireQuestion(db, questionId);
  throwIfCancelled(signal);
  await db.insert(aiResults).values({
    id: app.newId(),
    questionId,
    kind,
    createdAt: app.clock.now(),
    content: JSON.stringify(content),
  });
  return question;
}

/** The last to arrive comes first, even if the clock has been set back since. */
export async function readResults<Kind extends AiKind>(
  db: Db,
  questionId: string,
  kind: Kind,
): Promise<AiResult<Kind>[]> {
  const rows = await db
    .select()
    .from(aiResults)
    .where(and(eq(aiResults.questionId, questionId), eq(aiResults.kind, kind)))
    .orderBy(desc(sql`rowid`));
  return rows.flatMap(({ id, createdAt, content: json }) => {
    const content = parseContent(kind, json);
    return content ? [{ id, kind, createdAt, content }] : [];
  });
}
