import { subMinutes } from 'date-fns/subMinutes';

const STYLES = {
  /** Mar 10, 2027 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Mar 10 */
  day: { month: 'short', day: 'numeric' },
  /** Wednesday, March 10 */
  fullDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** March 2027 */
  month: { year: 'numeric', month: 'long' },
  /** Mar */
  monthName: { month: 'short' },
  /** W */
  weekday: { weekday: 'narrow' },
  /** 8:00 AM */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

/** Making a formatter is slow, above all in Hermes. */
const formatters: Record<string, Intl.DateTimeFormat> = {};

export function formatDate(instant: Date | number, style: DateStyle, language: string): string {
  // A formatter keeps the zone that it was made in, so it is given the local time as if it were UTC.
  const formatter = (formatters[`${language} ${style}`] ??= new Intl.DateTimeFormat(language, {
    ...STYLES[style],
    timeZone: 'UTC',
  }));
  return formatter.format(subMinutes(instant, new Date(instant).getTimezoneOffset()));
}
