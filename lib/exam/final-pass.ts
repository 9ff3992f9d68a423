import { daysBetween, type Day } from '@/lib/calendar/day';
import { sum } from '@/lib/layout/statistics';
import { DAILY_CAP, forecastQueue, roomLeft, type QueueOutlook } from '@/lib/schedule/daily-cap';

/** A question is unseen while it has had no result since the stretch began. */
export interface Coverage {
  /** How many active questions are unseen. */
  unseen: number;
  /** Whether each question is unseen, in queue order, as far as the queue could get in time. */
  unseenInQueue: readonly boolean[];
  /** When each was due, of those that stopped being unseen today outside the due queue. */
  seenToday: readonly Day[];
}

export interface FinalPass {
  /** How many questions are still on offer today. */
  today: number;
  doneToday: number;
  /** Unseen questions that the schedule would not bring back in time, today's included. */
  remaining: number;
  /** How many of those find no room, even if every day is filled to the cap. */
  shortfall: number;
  /** How many questions, in queue order, the due queue gets through before the exam. */
  reach: number;
}

/** Of one day's reviews, the share that is expected back after so many days. */
const RETURNS = [
  { after: 1, share: 0.3 },
  { after: 3, share: 0.25 },
  { after: 7, share: 0.2 },
  { after: 14, share: 0.1 },
];

/**
 * Late days look empty only because the reviews that will fill them have not been made yet.
 * Counting on that room would leave too much for the end.
 */
function withReturns(loads: readonly number[], extraEachDay: number): number[] {
  const expected: number[] = [];
  for (const [day, load] of loads.entries()) {
    const returning = RETURNS.map(({ after, share }) => {
      const earlier = expected[day - after];
      return earlier === undefined ? 0 : share * Math.min(DAILY_CAP, earlier + extraEachDay);
    });
    expected.push(load + Math.round(sum(returning)));
  }
  return expected;
}

/** The smallest daily share that places `total`, where no day takes more than its room. */
function evenShare(total: number, rooms: readonly number[]): number {
  let share = 0;
  while (share < DAILY_CAP && sum(rooms.map((room) => Math.min(room, share))) < total) share++;
  return share;
}

/** For a day of the stretch. It keeps no state, so a missed day is spread over those left. */
export function planFinalPass(outlook: QueueOutlook, examDay: Day, coverage: Coverage): FinalPass {
  const { unseen, unseenInQueue, seenToday } = coverage;
  const queues = forecastQueue(outlook, daysBetween(outlook.today, examDay));
  const reach = sum(queues.map(({ count }) => count));
  const remaining = unseen - unseenInQueue.slice(0, reach).filter(Boolean).length;

  // Practice on a question that was coming anyway is no part of the pass, unless the queue is full
  // to the end, and so has a place freed by it.
  const isFull = queues.at(-1)?.count === DAILY_CAP;
  const doneToday = seenToday.filter((dueAt) => isFull || dueAt >= examDay).length;

  // Planned as at the start of the day, so that finishing today's share brings no second one.
  const total = remaining + doneToday;
  const loads = queues.map(({ count }, ahead) => count + (ahead === 0 ? outlook.capUsed : 0));
  const share = evenShare(total, withReturns(loads, total / loads.length).map(roomLeft));

  const [loadToday = DAILY_CAP, ...laterLoads] = loads;
  const roomToday = roomLeft(loadToday + seenToday.length);
  return {
    today: Math.max(0, Math.min(share - doneToday, roomToday, remaining)),
    doneToday,
    remaining,
    shortfall: Math.max(0, remaining - roomToday - sum(laterLoads.map(roomLeft))),
    reach,
  };
}
