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

/** Of the picture's height. */
const TREE_SHARE = 0.8;
const CAPTION_HEIGHT = 60;
const GROWTH = { duration: 1100, dampingRatio: 0.7 };
const PAUSE_MS = 350;
const NO_TREES: ForestMonth[] = [];

/** This month's tree, growing by the reviews that were just made. */
export function GrowingTree({ gained, height }: { gained: number; height: number }) {
  const { t } = useTranslation();
  const month = monthOf(useToday());
  return (
    <View style={[styles.box, { minHeight: height + CAPTION_HEIGHT }]}>
      <Loaded query={useForestQuery()}>
        {(forest) => {
          const tree = treeOf(forest, month);
          const { reviews, stage } = tree;
          const before = stageOf(reviews - gained);
          return (
            <>
              <Growth key={reviews} tree={tree} before={before} height={height} />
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

interface GrowthProps {
  tree: ForestMonth;
  before: Stage;
  height: number;
}

function Growth({ tree: { month, stage }, before, height }: GrowthProps) {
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

  const size = height * TREE_SHARE;
  const rooted = [styles.tree, { transformOrigin: [size / 2, size * GROUND_LINE, 0] }];
  return (
    <ForestPicture trees={NO_TREES} style={[styles.picture, { height }]}>
      {isNewStage && (
        <Animated.View style={[rooted, fading]}>
          <TreePicture month={month} stage={before} size={size} />
        </Animated.View>
      )}
      <Animated.View testID="growing-tree" style={[rooted, rising]}>
        <TreePicture month={month} stage={stage} size={size} />
      </Animated.View>
    </ForestPicture>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', gap: space.xs },
  picture: { alignItems: 'center', marginBottom: space.sm },
  tree: { position: 'absolute', bottom: space.sm },
});
