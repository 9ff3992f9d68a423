import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { dayOf, monthOf, startOf, type Day, type Month } from './day';

export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(dayOf(addMonths(startOf(month), months)));

/** The month's weeks, each from Sunday to Saturday, with null for the days of other months. */
export function monthGrid(month: Month): (Day | null)[][] {
  const first = startOf(month);
  const [lead, length] = [first.getDay(), getDaysInMonth(first)];
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const date = week * 7 + weekday - lead + 1;
      return date >= 1 && date <= length ? `${month}-${String(date).padStart(2, '0')}` : null;
    }),
  );
}
