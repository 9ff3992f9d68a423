import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Day } from '@/lib/calendar/day';

import { useDates } from './useDates';

/** "Due tomorrow", or "Archived" for a question that is out of the schedule. */
export function useDueText() {
  const { t } = useTranslation();
  const { relative } = useDates();
  return useMemo(() => {
    // A grid's many cards share a few days.
    const dueOn = weakMapMemoize((day: Day) => t('question.due', { when: relative(day) }));
    return ({ archived, dueAt }: { archived: boolean; dueAt: Day }): string =>
      archived ? t('common.archived') : dueOn(dueAt);
  }, [relative, t]);
}
