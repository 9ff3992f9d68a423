import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { ShareBar } from '@/components/ui/ShareBar';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { growthWithin, type ForestMonth } from '@/lib/forest/months';
import { speciesOf } from '@/lib/forest/species';
import { reviewsToNextStage, STAGE_STARTS } from '@/lib/forest/stage';

import { TreePicture } from './TreePicture';

const STEPS = [1, 2, 3, 4] as const;

/** Where this month's tree stands on its way from seed to tree. */
export function ThisMonth({ tree: { month, reviews, stage } }: { tree: ForestMonth }) {
  const { t } = useTranslation();
  const pictureSize = useWindowSize().isPhone ? 56 : 72;
  return (
    <Panel testID="this-month" style={styles.panel}>
      <View style={styles.summary}>
        <AppText variant="group" color="textMuted" role="heading">
          {t('forest.thisMonth')} · {t(`forest.species.${speciesOf(month).name}`)}
        </AppText>
        <AppText variant="heading">
          {t(`forest.stages.${stage}`)} · {t('common.reviews', { count: reviews })}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t(`forest.toNext.${stage}`, { left: reviewsToNextStage(reviews) })}
        </AppText>
      </View>
      <View style={styles.steps}>
        {STEPS.map((step) => (
          <Fragment key={step}>
            <View style={styles.step}>
              <View style={step > stage && styles.ahead}>
                <TreePicture month={month} stage={step} size={pictureSize} />
              </View>
              <AppText
                variant="caption"
                color={step === stage ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
                style={step === stage && styles.current}
              >
                {t(`forest.stages.${step}`)}
              </AppText>
              <AppText variant="micro" color="textMuted" maxFontSizeMultiplier={1.3}>
                {t('forest.from', { reviews: STAGE_STARTS[step] })}
              </AppText>
            </View>
            {step < 4 && (
              <ShareBar
                parts={[{ share: growthWithin(step, reviews), color: 'correct' }]}
                style={styles.link}
              />
            )}
          </Fragment>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.lg,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: space.xs },
  steps: { flexGrow: 2, flexShrink: 1, flexBasis: 380, flexDirection: 'row', alignItems: 'center' },
  step: { alignItems: 'center' },
  ahead: { opacity: 0.35 },
  current: { fontWeight: '700' },
  link: { flex: 1, height: 4 },
});
