import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, type DateStyle } from '@/i18n/dates';
import { daysBetween, startOf, type Day } from '@/lib/calendar/day';

import { useToday } from './useToday';

/** Dates in the app's language. */
export function useDates() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const today = useToday();

  return useMemo(
    () => ({
      /** Takes a day, a month (`YYYY-MM`) or an instant. */
      format: (when: Day | number, style: DateStyle = 'date') =>
        formatDate(typeof when === 'string' ? startOf(when) : when, style, language),

      /** "today", "tomorrow", "in 3 days", "2 days ago". */
      relative(day: Day): string {
        const days = daysBetween(today, day);
        if (days === 0) return t('common.when.today');
        if (days === 1) return t('common.when.tomorrow');
        if (days === -1) return t('common.when.yesterday');
        return t(days > 0 ? 'common.when.inDays' : 'common.when.daysAgo', { days: Math.abs(days) });
      },
    }),
    [language, t, today],
  );
}
