import { daysBetween, shiftDay, type Day } from '@/lib/calendar/day';

/** The final pass runs on this many days, the last of which is the day before the exam. */
export const STRETCH_DAYS = 21;

export type ExamPhase = 'ahead' | 'stretch' | 'examDay' | 'over';

export const stretchStart = (examDay: Day): Day => shiftDay(examDay, -STRETCH_DAYS);

export function examPhase(today: Day, examDay: Day): ExamPhase {
  const daysLeft = daysBetween(today, examDay);
  if (daysLeft > STRETCH_DAYS) return 'ahead';
  if (daysLeft > 0) return 'stretch';
  return daysLeft === 0 ? 'examDay' : 'over';
}
