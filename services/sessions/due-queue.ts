import { and, count, eq, lte } from 'drizzle-orm';

import type { Day } from '@/lib/calendar/day';
import { roomLeft, type QueueOutlook } from '@/lib/schedule/daily-cap';
import type { Db } from '@/services/database/database';
import { questions } from '@/services/database/schema/questions';
import { studyDays } from '@/services/database/schema/sessions';
import { ORDERS } from '@/services/questions/find-questions';

async function readCapUsed(db: Db, day: Day): Promise<number> {
  const row = await db.select().from(studyDays).where(eq(studyDays.day, day)).get();
  return row?.capUsed ?? 0;
}

/** What is left of today's queue, oldest first, within the daily cap. */
export async function dueQueue(db: Db, today: Day): Promise<{ id: string; scope: string }[]> {
  const room = roomLeft(await readCapUsed(db, today));
  if (room === 0) return [];
  return db
    .select({ id: questions.id, scope: questions.scope })
    .from(questions)
    .where(and(eq(questions.archived, false), lte(questions.dueAt, today)))
    .orderBy(...ORDERS.due)
    .limit(room);
}

/** What `forecastQueue` needs. Its days run in order. */
export async function readQueueOutlook(db: Db, today: Day): Promise<QueueOutlook> {
  const dueCounts = await db
    .select({ day: questions.dueAt, count: count() })
    .from(questions)
    .where(eq(questions.archived, false))
    .groupBy(questions.dueAt)
    .orderBy(questions.dueAt);
  return { today, capUsed: await readCapUsed(db, today), dueCounts };
}
