import { shiftDay, type Day } from '@/lib/calendar/day';
import type { FinalPass } from '@/lib/exam/final-pass';
import type { StudyDay } from '@/lib/forest/months';
import type { QueueOutlook } from '@/lib/schedule/daily-cap';
import { today, type AppContext } from '@/services/context';
import { readFinalPass } from '@/services/exam/final-pass';
import { readStudyDays } from '@/services/forest/forest';
import { readCards, type Card } from '@/services/questions/cards';
import { countQuestions } from '@/services/questions/find-questions';
import { dueQueue, readQueueOutlook } from '@/services/sessions/due-queue';
import { readSettings } from '@/services/settings/settings';

import { readComing } from './day-questions';

export interface Exam {
  name: string;
  day: Day;
  finalPass: FinalPass | null;
}

export interface Overview {
  today: Day;
  /** There is no question at all, active or archived. */
  isEmpty: boolean;
  /** What is left of today's queue. */
  queue: Card[];
  /** How many due questions the cap holds back. */
  waiting: number;
  /** The first day after today with a queue. Null when every question is archived. */
  nextDue: Day | null;
  /** The queue of that day, once today's is empty. */
  upcoming: Card[];
  chronicCount: number;
  studied: StudyDay[];
  outlook: QueueOutlook;
  exam: Exam | null;
}

/** All that Today shows, from one consistent reading of the notebook. */
export const getOverview = (app: AppContext): Promise<Overview> =>
  app.notebook.read(async (db) => {
    const day = today(app);
    const outlook = await readQueueOutlook(db, day);
    const { dueCounts } = outlook;
    const ids = (await dueQueue(db, day)).map(({ id }) => id);
    const due = dueCounts.reduce((sum, entry) => sum + (entry.day <= day ? entry.count : 0), 0);
    const waiting = due - ids.length;
    const nextArrival = dueCounts.find((entry) => entry.day > day)?.day ?? null;
    const nextDue = waiting > 0 ? shiftDay(day, 1) : nextArrival;
    const upcoming = nextDue && ids.length === 0 ? await readComing(db, outlook, nextDue) : [];
    const { examName, examDay } = await readSettings(db);

    return {
      today: day,
      isEmpty: dueCounts.length === 0 && (await countQuestions(db, { archived: true })) === 0,
      queue: await readCards(db, ids),
      waiting,
      nextDue,
      upcoming: await readCards(db, upcoming),
      chronicCount: await countQuestions(db, { chronic: true }),
      studied: await readStudyDays(db),
      outlook,
      exam: examDay
        ? { name: examName, day: examDay, finalPass: await readFinalPass(db, outlook, examDay) }
        : null,
    };
  });
