import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Day } from '@/lib/calendar/day';

/** A time on the local clock, as `HH:mm`. */
export type TimeOfDay = string;

export const timeOfDayAt = (instant: Date | number): TimeOfDay => lightFormat(instant, 'HH:mm');

/** A time that daylight saving skips falls an hour later on that day. */
export const instantOn = (day: Day, time: TimeOfDay): number =>
  parseISO(`${day}T${time}`).getTime();
