import { shiftDay, type Day } from '@/lib/calendar/day';

/** The most questions that the due queue offers in one day. */
export const DAILY_CAP = 50;

/** What is left of the cap after `capUsed` sessions of origin `review`. */
export const roomLeft = (capUsed: number): number => Math.max(0, DAILY_CAP - capUsed);

interface QueueDay {
  day: Day;
  /** How many questions the day's queue holds. */
  count: number;
  /** How many questions, in queue order, earlier days have taken. */
  offset: number;
}

export interface QueueOutlook {
  today: Day;
  capUsed: number;
  /** How many active questions fall due on each day, past days included. */
  dueCounts: readonly { day: Day; count: number }[];
}

/** The queue on each of the next `days` days, today first, if the learner clears it daily. */
export function forecastQueue({ today, capUsed, dueCounts }: QueueOutlook, days: number) {
  const arrivals = new Map<Day, number>();
  for (const { day, count } of dueCounts) {
    const from = day < today ? today : day;
    arrivals.set(from, (arrivals.get(from) ?? 0) + count);
  }

  const forecast: QueueDay[] = [];
  let arrived = 0;
  let offset = 0;
  for (let ahead = 0; ahead < days; ahead++) {
    const day = shiftDay(today, ahead);
    arrived += arrivals.get(day) ?? 0;
    const count = Math.min(arrived - offset, roomLeft(ahead === 0 ? capUsed : 0));
    forecast.push({ day, count, offset });
    offset += count;
  }
  return forecast;
}
