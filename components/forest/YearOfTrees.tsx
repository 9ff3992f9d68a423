import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { size, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useWindowSize } from '@/hooks/useWindowSize';
import { totalReviews, type ForestMonth } from '@/lib/forest/months';
import { reviewsToNextStage } from '@/lib/forest/stage';

import { TreePicture } from './TreePicture';

const NARROWEST_CELL = 112;
/** Those that divide a year evenly. */
const COLUMN_COUNTS = [6, 4, 3, 2];

export function YearOfTrees({ year, trees }: { year: string; trees: ForestMonth[] }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { width, fontScale, gutter } = useWindowSize();
  const room = (Math.min(width, size.page) - 2 * gutter) / (NARROWEST_CELL * fontScale);
  const columns = COLUMN_COUNTS.find((count) => count <= room) ?? 1;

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
            <View
              key={month}
              accessible
              testID="forest-month"
              style={[styles.cell, { width: `${100 / columns - 0.01}%` }]}
            >
              <TreePicture month={month} stage={stage} size={96} />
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
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg, marginHorizontal: -space.md },
  cell: { alignItems: 'center', gap: 2 },
});
