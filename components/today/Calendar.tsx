import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { daysBetween, monthOf, type Day } from '@/lib/calendar/day';
import { monthGrid, shiftMonth } from '@/lib/calendar/month-grid';
import { forecastQueue } from '@/lib/schedule/daily-cap';
import type { Overview } from '@/services/today/overview';

import { CalendarDay, COMING_MARK, DONE_MARK } from './CalendarDay';
import { DayDialog } from './DayDialog';

/** A month of reviews done and coming. */
export function Calendar({ overview: { today, studied, outlook, exam } }: { overview: Overview }) {
  const { t } = useTranslation();
  const dates = useDates();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const [opened, setOpened] = useState<Day | null>(null);

  const month = shiftMonth(monthOf(today), monthsAhead);
  const weeks = monthGrid(month);
  const forecast = forecastQueue(outlook, daysBetween(today, `${shiftMonth(month, 1)}-01`));
  const coming = new Map(forecast.map(({ day, count }) => [day, count]));
  const done = new Map(studied.map(({ day, reviews }) => [day, reviews]));

  const factsOf = (day: Day) =>
    [
      day === exam?.day && (exam.name || t('exam.unnamed')),
      done.get(day) && t('today.calendar.doneCount', { number: done.get(day) }),
      coming.get(day) && t('today.calendar.comingCount', { number: coming.get(day) }),
    ].filter(Boolean);

  return (
    <Panel style={styles.panel}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <AppText variant="strong" role="heading" aria-live="polite">
            {dates.format(month, 'month')}
          </AppText>
          <AppText variant="micro" color="textMuted" aria-hidden>
            <AppText variant="micro" color="correct">
              {DONE_MARK} {t('today.calendar.done')}
            </AppText>
            {`    ${COMING_MARK} `}
            {t('today.calendar.coming')}
          </AppText>
        </View>
        {monthsAhead !== 0 && (
          <IconButton
            icon="calendar"
            label={t('today.calendar.thisMonth')}
            onPress={() => setMonthsAhead(0)}
          />
        )}
        <IconButton
          icon="chevronLeft"
          label={t('today.calendar.previous')}
          onPress={() => setMonthsAhead(monthsAhead - 1)}
        />
        <IconButton
          icon="chevronRight"
          label={t('today.calendar.following')}
          onPress={() => setMonthsAhead(monthsAhead + 1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {/* The second week is always whole. */}
        {weeks[1]?.map((day) => (
          <AppText key={day} variant="micro" color="textMuted" centered style={styles.cell}>
            {day && dates.format(day, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <CalendarDay
                key={day}
                day={day}
                label={[dates.format(day, 'fullDay'), ...factsOf(day)].join(', ')}
                done={done.get(day) ?? 0}
                coming={coming.get(day) ?? 0}
                isPast={day < today}
                isSelected={day === (opened ?? today)}
                isExam={day === exam?.day}
                onOpen={setOpened}
              />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
      {opened && (
        <DayDialog
          day={opened}
          summary={factsOf(opened).join(' · ')}
          wasStudied={done.has(opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Seven targets of 44 points just fit a window 360 wide.
  panel: { flexGrow: 1, gap: 0, padding: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingTop: space.xs },
  titles: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingTop: space.md, paddingBottom: space.xs },
  week: { flexGrow: 1, flexDirection: 'row' },
  cell: { flex: 1 },
});
