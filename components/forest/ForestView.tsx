import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { useWindowSize } from '@/hooks/useWindowSize';
import { monthOf } from '@/lib/calendar/day';
import { totalReviews, treeOf, withCurrent, type ForestMonth } from '@/lib/forest/months';

import { ForestPicture } from './ForestPicture';
import { ThisMonth } from './ThisMonth';
import { YearOfTrees } from './YearOfTrees';

const yearOf = ({ month }: ForestMonth) => month.slice(0, 4);

export const ForestView = memo(function ForestView({ forest }: { forest: ForestMonth[] }) {
  const { t } = useTranslation();
  const { isPhone } = useWindowSize();
  const month = monthOf(useToday());
  const years = [...new Set(forest.map(yearOf))].reverse();
  const totals = [
    t('forest.trees', { count: forest.length }),
    t('common.reviews', { count: totalReviews(forest) }),
  ];

  return (
    <>
      <ForestPicture
        testID="forest-picture"
        trees={withCurrent(forest, month)}
        style={isPhone ? styles.small : styles.large}
      >
        <AppText variant={isPhone ? 'heading' : 'title'} role="heading" maxFontSizeMultiplier={1.3}>
          {t('forest.title')}
        </AppText>
        <AppText variant="small" maxFontSizeMultiplier={1.3}>
          {forest.length === 0 ? t('forest.empty') : totals.join(' · ')}
        </AppText>
      </ForestPicture>
      <ThisMonth tree={treeOf(forest, month)} />
      <BelowFold>
        {years.map((year) => (
          <YearOfTrees
            key={year}
            year={year}
            trees={forest.filter((tree) => yearOf(tree) === year)}
          />
        ))}
        <AppText variant="caption" color="textMuted" centered>
          {t('forest.howItGrows')}
        </AppText>
        <Button
          pill
          label={t('forest.keepGrowing')}
          onPress={() => router.navigate('/')}
          style={styles.onward}
        />
      </BelowFold>
    </>
  );
});

const styles = StyleSheet.create({
  onward: { alignSelf: 'center' },
  small: { height: 320, padding: space.lg },
  large: { height: 460, padding: space.xl, gap: 2 },
});
