import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Loaded } from '@/components/ui/Loaded';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { monthOf } from '@/lib/calendar/day';
import { treeOf, type ForestMonth } from '@/lib/forest/months';
import { reviewsToNextStage, stageOf, type Stage } from '@/lib/forest/stage';
import { useForestQuery } from '@/store/progress-api';

import { ForestPicture } from './ForestPicture';
import { GROUND_LINE, TreePicture } from './TreePicture';

const TREE_SIZE = 184;
const GROWTH = { duration: 1100, dampingRatio: 0.7 };
const PAUSE_MS = 350;
const NO_TREES: ForestMonth[] = [];

/** This month's tree, growing by the reviews that were just made. */
export function GrowingTree({ gained }: { gained: number }) {
  const { t } = useTranslation();
  const month = monthOf(useToday());
  return (
    <View style={styles.box}>
      <Loaded query={useForestQuery()}>
        {(forest) => {
          const tree = treeOf(forest, month);
          const { reviews, stage } = tree;
          const before = stageOf(reviews - gained);
          return (
            <>
              <Growth key={reviews} tree={tree} before={before} />
              {gained > 0 && stage !== 0 && (
                <AppText variant="strong" centered>
                  {t(stage > before ? `forest.reached.${stage}` : 'forest.grew')}
                </AppText>
              )}
              <AppText variant="small" color="textSecondary" centered>
                {t('forest.monthReviews', { count: reviews })}
                {' · '}
                {t(`forest.toNext.${stage}`, { left: reviewsToNextStage(reviews) })}
              </AppText>
            </>
          );
        }}
      </Loaded>
    </View>
  );
}

function Growth({ tree: { month, stage }, before }: { tree: ForestMonth; before: Stage }) {
  const growth = useSharedValue(0);
  // Under the system's reduced motion, Reanimated jumps straight to the end.
  useEffect(() => growth.set(withDelay(PAUSE_MS, withSpring(1, GROWTH))), [growth]);

  const isNewStage = stage > before;
  const startSize = isNewStage ? 0.4 : 0.8;
  const fading = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - growth.get() * 2) }));
  const rising = useAnimatedStyle(() => ({
    opacity: isNewStage ? Math.min(1, growth.get() * 2) : 1,
    transform: [{ scale: startSize + (1 - startSize) * growth.get() }],
  }));

  return (
    <ForestPicture trees={NO_TREES} style={styles.picture}>
      {isNewStage && (
        <Animated.View style={[styles.tree, fading]}>
          <TreePicture month={month} stage={before} size={TREE_SIZE} />
        </Animated.View>
      )}
      <Animated.View testID="growing-tree" style={[styles.tree, rising]}>
        <TreePicture month={month} stage={stage} size={TREE_SIZE} />
      </Animated.View>
    </ForestPicture>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', minHeight: 280, gap: space.xs },
  picture: { height: 220, alignItems: 'center', marginBottom: space.sm },
  tree: {
    position: 'absolute',
    bottom: space.sm,
    transformOrigin: [TREE_SIZE / 2, TREE_SIZE * GROUND_LINE, 0],
  },
});
