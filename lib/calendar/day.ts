import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar day as `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;

export const dayOf = (instant: Date | number): Day =>
  formatISO(instant, { representation: 'date' });

/** The day's first instant in the current time zone. */
export const startOf = (day: Day): Date => parseISO(day);

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(startOf(day), days));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(startOf(to), startOf(from));

export const monthOf = (day: Day): Month => day.slice(0, 7);
