import { count, eq, sql } from 'drizzle-orm';

import { leastReadyFirst, SECURE_BOX, type ScopeReadiness } from '@/lib/exam/readiness';
import type { Db } from '@/services/database/database';
import { questions } from '@/services/database/schema/questions';

export async function readReadiness(db: Db): Promise<ScopeReadiness[]> {
  const { box, chronic, recentResults } = questions;
  const scopes = await db
    .select({
      scope: questions.scope,
      total: count(),
      new: sql<number>`count(*) filter (where ${recentResults} = '[]')`,
      secure: sql<number>`count(*) filter (
        where ${box} >= ${SECURE_BOX} and not ${chronic} and ${recentResults} like '%"correct"]')`,
    })
    .from(questions)
    .where(eq(questions.archived, false))
    .groupBy(questions.scope);
  return scopes
    .map((scope) => ({ ...scope, shaky: scope.total - scope.new - scope.secure }))
    .sort(leastReadyFirst);
}
