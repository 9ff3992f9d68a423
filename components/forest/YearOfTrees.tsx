import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { size, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useToday } from '@/hooks/useToday';
import { useWindowSize } from '@/hooks/useWindowSize';
import { monthOf } from '@/lib/calendar/day';
import { shiftMonth } from '@/lib/calendar/month-grid';
import { totalReviews, type ForestMonth } from '@/lib/forest/months';
import { speciesOf } from '@/lib/forest/species';
import { reviewsToNextStage } from '@/lib/forest/stage';

import { TreePicture } from './TreePicture';

const PICTURE_SIZE = 96;
const NARROWEST_CELL = 112;
/** Those that divide a year evenly. */
const COLUMN_COUNTS = [6, 4, 3, 2];

export function YearOfTrees({ year, trees }: { year: string; trees: ForestMonth[] }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { width, fontScale, gutter } = useWindowSize();
  const room = (Math.min(width, size.page) - 2 * gutter) / (NARROWEST_CELL * fontScale);
  const columns = COLUMN_COUNTS.find((count) => count <= room) ?? 1;
  const cell = [styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` as const }];
  // The months still to come fill out the last row as bare plots.
  const latest = trees.reduce(
    (last, { month }) => (month > last ? month : last),
    monthOf(useToday()),
  );
  const plots = Array.from({ length: columns - 1 - ((trees.length - 1) % columns) }, (_, index) =>
    shiftMonth(latest, index + 1),
  ).filter((month) => month.startsWith(year));

  const total = (
    <AppText variant="small" color="textMuted">
      {t('common.reviews', { count: totalReviews(trees) })}
    </AppText>
  );
  return (
    <Panel title={t('forest.year', { year })} action={total}>
      <View style={styles.grid}>
        {trees.map(({ month, stage, reviews }) => {
          const left = reviewsToNextStage(reviews);
          return (
            <View key={month} accessible testID="forest-month" style={cell}>
              <TreePicture month={month} stage={stage} size={PICTURE_SIZE} />
              <AppText variant="action" centered>
                {dates.format(month, 'monthName')} · {t(`forest.stages.${stage}`)}
              </AppText>
              <AppText variant="caption" color="textMuted" centered>
                {t('common.reviews', { count: reviews })}
                {'\n'}
                {left === null ? t('forest.toNext.4') : t('forest.left', { left })}
              </AppText>
            </View>
          );
        })}
        {plots.map((month) => (
          <View key={month} accessible style={cell}>
            <View style={styles.faint}>
              <TreePicture month={month} stage={0} size={PICTURE_SIZE} />
            </View>
            <AppText variant="small" color="textMuted" centered>
              {dates.format(month, 'monthName')}
            </AppText>
            <AppText variant="caption" color="textMuted" centered>
              {t(`forest.species.${speciesOf(month).name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, marginHorizontal: -space.md },
  faint: { opacity: 0.5 },
  cell: { alignItems: 'center', gap: 2 },
});
