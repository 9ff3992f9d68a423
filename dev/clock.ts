import { addDays } from 'date-fns/addDays';

const KEY = 'preview:days-ahead';

export const daysAhead = (): number => Number(localStorage.getItem(KEY));

/** The browser's clock, plus the days that the dev menu has moved it. */
export const previewClock = { now: () => addDays(Date.now(), daysAhead()).getTime() };

export function setDaysAhead(days: number): void {
  localStorage.setItem(KEY, String(days));
  // The app looks at the clock whenever it comes to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
