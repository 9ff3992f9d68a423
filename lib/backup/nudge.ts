import { daysBetween, type Day } from '@/lib/calendar/day';

const NUDGE_AFTER_DAYS = 30;

interface NudgeFacts {
  today: Day;
  /** The first day with work that no backup holds. */
  unsavedSince: Day | null;
  dismissedOn: Day | null;
}

/** Dismissing the nudge buys the same time again. */
export function isNudgeDue({ today, unsavedSince, dismissedOn }: NudgeFacts): boolean {
  const isLongAgo = (day: Day) => daysBetween(day, today) >= NUDGE_AFTER_DAYS;
  return (
    unsavedSince !== null && isLongAgo(unsavedSince) && (!dismissedOn || isLongAgo(dismissedOn))
  );
}
