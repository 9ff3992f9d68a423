import { and, between, eq, sql, type SQL } from 'drizzle-orm';

import type { Day } from '@/lib/calendar/day';
import type { ScopeReadiness } from '@/lib/exam/readiness';
import { CHRONIC_LIST } from '@/lib/questions/filter';
import { rankCauses, type CauseCount } from '@/lib/report/causes';
import { trendStart, weeklyTrend, type Trend } from '@/lib/report/trend';
import {
  addTallies,
  rankTags,
  reportStart,
  type TagTally,
  type Tally,
} from '@/lib/report/weakness';
import { CAUSES, type Cause } from '@/lib/schedule/session';
import { today, type AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { tags } from '@/services/database/schema/questions';
import { ALL_TAGS, reportCounts } from '@/services/database/schema/report';
import { readReadiness } from '@/services/exam/readiness';
import { readCards, type Card } from '@/services/questions/cards';
import { countQuestions, readQuestionIds } from '@/services/questions/find-questions';

export interface Weakness extends TagTally {
  causes: CauseCount[];
}

export interface Report {
  overall: Tally;
  weaknesses: Weakness[];
  others: TagTally[];
  unranked: TagTally[];
  causes: CauseCount[];
  trend: Trend;
  readiness: ScopeReadiness[];
  chronicCount: number;
  /** The head of the chronic list. */
  worstChronic: Card[];
}

const SUMS = Object.fromEntries(
  (['total', 'wrong', ...CAUSES] as const).map((name) => [name, sql`sum(${reportCounts[name]})`]),
) as Record<keyof Tally | Cause, SQL<number>>;

/** Every tag with a session in the report's days. */
export const readTagTallies = (db: Db, day: Day) =>
  db
    .select({ key: tags.key, name: tags.name, ...SUMS })
    .from(tags)
    // A cross join makes SQLite seek each tag's recent days, and not scan all history.
    .crossJoin(reportCounts)
    .where(and(eq(reportCounts.tagKey, tags.key), between(reportCounts.day, reportStart(day), day)))
    .groupBy(tags.key)
    .having(sql`${SUMS.total} > 0`);

export const getReport = (app: AppContext): Promise<Report> =>
  app.notebook.read(async (db) => {
    const day = today(app);
    const days = await db
      .select()
      .from(reportCounts)
      .where(
        and(eq(reportCounts.tagKey, ALL_TAGS), between(reportCounts.day, trendStart(day), day)),
      );
    const first = reportStart(day);
    const period = days.filter((counts) => counts.day >= first);
    const ranking = rankTags(await readTagTallies(db, day));

    return {
      ...ranking,
      weaknesses: ranking.weaknesses.map((tag) => ({ ...tag, causes: rankCauses([tag]) })),
      overall: addTallies(period),
      causes: rankCauses(period),
      trend: weeklyTrend(day, days),
      readiness: await readReadiness(db),
      chronicCount: await countQuestions(db, CHRONIC_LIST.filter),
      worstChronic: await readCards(db, await readQuestionIds(db, { ...CHRONIC_LIST, limit: 3 })),
    };
  });
