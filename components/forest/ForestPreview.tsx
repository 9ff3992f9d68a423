import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TouchableRow } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import type { Month } from '@/lib/calendar/day';
import { growForest, treeOf, withCurrent, type StudyDay } from '@/lib/forest/months';

import { ForestPicture } from './ForestPicture';

const LATEST_TREES = 7;

export function ForestPreview({ studied, month }: { studied: StudyDay[]; month: Month }) {
  const { t } = useTranslation();
  const trees = useMemo(
    () => withCurrent(growForest(studied), month).slice(-LATEST_TREES),
    [studied, month],
  );
  const { stage, reviews } = treeOf(trees, month);
  const caption =
    stage === 0
      ? t('forest.toNext.0')
      : `${t(`forest.stages.${stage}`)} · ${t('forest.monthReviews', { count: reviews })}`;

  return (
    <TouchableRow
      role="link"
      label={`${t('forest.title')}, ${caption}`}
      onPress={() => router.navigate('/forest')}
      style={styles.link}
    >
      <ForestPicture trees={trees} style={styles.picture}>
        <AppText variant="caption" style={styles.caption}>
          {caption}
        </AppText>
      </ForestPicture>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1.5, minHeight: 112 },
  picture: { flexGrow: 1, alignItems: 'flex-start', padding: space.md },
  caption: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
    fontWeight: '600',
  },
});
