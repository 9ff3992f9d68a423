import { eq } from 'drizzle-orm';

import { daysBetween, type Day } from '@/lib/calendar/day';
import { forecastQueue, type QueueOutlook } from '@/lib/schedule/daily-cap';
import type { Result } from '@/lib/schedule/session';
import { today, type AppContext } from '@/services/context';
import type { Db } from '@/services/database/database';
import { sessions } from '@/services/database/schema/sessions';
import { readCards, type Card } from '@/services/questions/cards';
import { readQuestionIds } from '@/services/questions/find-questions';
import { readQueueOutlook } from '@/services/sessions/due-queue';

export interface DayEntry {
  key: string;
  card: Card;
  /** Null for a review that is still to come. */
  result: Result | null;
}

/** The queue of a day, if every earlier one is cleared. */
export async function readComing(db: Db, outlook: QueueOutlook, day: Day): Promise<string[]> {
  const queue = forecastQueue(outlook, daysBetween(outlook.today, day) + 1).at(-1);
  if (!queue?.count) return [];
  return readQuestionIds(db, { filter: {}, sort: 'due', offset: queue.offset, limit: queue.count });
}

/** The questions that a day's queue will hold, then the reviews made on that day. */
export const questionsOnDay = (app: AppContext, day: Day): Promise<DayEntry[]> =>
  app.notebook.read(async (db) => {
    const coming = await readComing(db, await readQueueOutlook(db, today(app)), day);
    const done = await db
      .select({ key: sessions.id, id: sessions.questionId, result: sessions.result })
      .from(sessions)
      .where(eq(sessions.day, day))
      .orderBy(sessions.startedAt, sessions.number);

    const entries = [...coming.map((id) => ({ key: id, id, result: null })), ...done];
    const cards = await readCards(
      db,
      entries.map(({ id }) => id),
    );
    return entries.flatMap(({ key, result }, index) => {
      const card = cards[index];
      return card ? { key, card, result } : [];
    });
  });
