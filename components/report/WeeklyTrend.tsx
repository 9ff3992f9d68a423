import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { colors, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import type { DayTally, Trend } from '@/lib/report/trend';
import { percent, REPORT_DAYS, wrongRate, type Tally } from '@/lib/report/weakness';

const TALLEST_BAR = 84;

const VERDICT_COLORS = {
  improving: 'correct',
  slipping: 'wrong',
  steady: 'textSecondary',
  unknown: 'textSecondary',
} as const;

export function WeeklyTrend({ trend, overall }: { trend: Trend; overall: Tally }) {
  const { t } = useTranslation();
  const { weeks, verdict, points } = trend;
  const highest = Math.max(0.1, ...weeks.map(wrongRate));

  const average = overall.total > 0 && (
    <AppText variant="caption" color="textMuted" style={styles.average}>
      {t('report.trend.overall', { rate: percent(wrongRate(overall)), days: REPORT_DAYS })}
    </AppText>
  );
  return (
    <Panel title={t('report.trend.title')} action={average}>
      <AppText variant="caption" color={VERDICT_COLORS[verdict]}>
        {t(`report.trend.${verdict}`, { points })}
      </AppText>
      {weeks.some(({ total }) => total > 0) && (
        <View style={styles.chart}>
          {weeks.map((week) => (
            <WeekBar
              key={week.day}
              week={week}
              highest={highest}
              isLatest={week === weeks.at(-1)}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}

function WeekBar({
  week,
  highest,
  isLatest,
}: {
  week: DayTally;
  highest: number;
  isLatest: boolean;
}) {
  const { t } = useTranslation();
  const dates = useDates();
  const { day, wrong, total } = week;

  const counts = total > 0 ? t('report.wrongOf', { wrong, total }) : t('report.trend.noReviews');
  const small = {
    variant: 'micro',
    color: isLatest ? 'text' : 'textMuted',
    maxFontSizeMultiplier: 1.1,
  } as const;
  return (
    <View
      key={day}
      accessible
      role="img"
      aria-label={`${t('report.trend.week', { date: dates.format(day, 'day') })}, ${counts}`}
      style={styles.week}
    >
      <AppText {...small}>{total > 0 ? percent(wrongRate(week)) : '–'}</AppText>
      <View
        style={[
          styles.bar,
          isLatest && styles.latest,
          { height: 2 + (wrongRate(week) / highest) * TALLEST_BAR },
        ]}
      />
      <AppText {...small}>
        {t('report.trend.axis', {
          month: Number(day.slice(5, 7)),
          date: Number(day.slice(8)),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  average: { flexShrink: 1, textAlign: 'right' },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  week: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: '62%', maxWidth: 40, borderRadius: 6, backgroundColor: colors.tint },
  latest: { backgroundColor: colors.accent },
});
