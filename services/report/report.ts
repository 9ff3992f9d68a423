import { and, between, count, eq, sql } from 'drizzle-orm';

import type { Day } from '@/lib/calendar/day';
import type { ScopeReadiness } from '@/lib/exam/readiness';
import { rankCauses, type CauseCount } from '@/lib/report/causes';
import { trendStart, weeklyTrend, type Trend } from '@/lib/report/trend';
import {
  addTallies,
  rankTags,
  reportStart,
  type TagTally,
  type Tally,
} from '@/lib/report/weakness';
import { today, type AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { questionTags } from '@/services/database/schema/questions';
import { sessions } from '@/services/database/schema/sessions';
import { readReadiness } from '@/services/exam/readiness';
import { countQuestions } from '@/services/questions/find-questions';

import { readCauses, readCausesByTag } from './causes';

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
}

const tally = { total: count(), wrong: sql<number>`sum(${sessions.result} = 'wrong')` };

const readDayTallies = (db: Db, day: Day) =>
  db
    .select({ day: sessions.day, ...tally })
    .from(sessions)
    .where(between(sessions.day, trendStart(day), day))
    .groupBy(sessions.day);

// A cross join makes SQLite start from the recent sessions, not from every tag of every question.
export const readTagTallies = (db: Db, day: Day) =>
  db
    .select({
      key: questionTags.tagKey,
      name: sql<string>`(select name from tags where key = ${questionTags.tagKey})`,
      ...tally,
    })
    .from(sessions)
    .crossJoin(questionTags)
    .where(
      and(
        between(sessions.day, reportStart(day), day),
        eq(questionTags.questionId, sessions.questionId),
      ),
    )
    .groupBy(questionTags.tagKey);

export const getReport = (app: AppContext): Promise<Report> =>
  app.notebook.read(async (db) => {
    const day = today(app);
    const first = reportStart(day);
    const days = await readDayTallies(db, day);
    const ranking = rankTags(await readTagTallies(db, day));
    const tagCauses = await readCausesByTag(db, day);
    return {
      ...ranking,
      weaknesses: ranking.weaknesses.map((tag) => ({
        ...tag,
        causes: rankCauses(tagCauses.filter(({ key }) => key === tag.key)),
      })),
      overall: addTallies(days.filter((tallied) => tallied.day >= first)),
      causes: rankCauses(await readCauses(db, day)),
      trend: weeklyTrend(day, days),
      readiness: await readReadiness(db),
      chronicCount: await countQuestions(db, { chronic: true }),
    };
  });
