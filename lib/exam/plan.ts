import { daysBetween, shiftDay, type Day } from '@/lib/calendar/day';
import { AppError } from '@/lib/errors/app-error';
import { codePointCount, tidyLine } from '@/lib/questions/limits';

const NAME_LIMIT = 40;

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

/** The name as it is stored. */
export function checkedExamName(typed: string): string {
  const name = tidyLine(typed);
  if (codePointCount(name) > NAME_LIMIT)
    throw new AppError('exam.errors.nameLength', { max: NAME_LIMIT });
  return name;
}
