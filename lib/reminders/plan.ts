import type { Day } from '@/lib/calendar/day';
import { intervalOf, TOP_BOX } from '@/lib/schedule/boxes';

import { instantOn, type TimeOfDay } from './time-of-day';

/** iOS keeps only 64 pending notifications. */
const MAX_REMINDERS = 60;
/** Enough days for a full run of reminders, even when the first is a whole interval away. */
export const DAYS_AHEAD = intervalOf(TOP_BOX) + MAX_REMINDERS;

/** Which of Today's two counts a reminder gives. */
export type ReminderQueue = 'due' | 'finalPass';

export interface Reminder {
  time: number;
  count: number;
  queue: ReminderQueue;
}

/** One reminder for each coming day with work, earliest first. */
export function planReminders(
  workload: readonly ({ day: Day } & Record<ReminderQueue, number>)[],
  timeOfDay: TimeOfDay,
  now: number,
): Reminder[] {
  return workload
    .map((work): Reminder => {
      const queue = work.due > 0 ? 'due' : 'finalPass';
      return { time: instantOn(work.day, timeOfDay), count: work[queue], queue };
    })
    .filter(({ time, count }) => count > 0 && time > now)
    .slice(0, MAX_REMINDERS);
}
