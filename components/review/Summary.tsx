import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GrowingTree } from '@/components/forest/GrowingTree';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { RESULT_ICONS } from '@/components/ui/ResultMark';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowSize } from '@/hooks/useWindowSize';
import { clamp } from '@/lib/geometry/shapes';
import { isMiss, type Marked } from '@/lib/review/queue';
import { RESULTS } from '@/lib/schedule/session';

import { MissedList } from './MissedList';
import type { ReviewProps } from './review-props';
import { useDurationText } from './useDurationText';

/** What the header, the tally, the tree's caption and the buttons take of a landscape window. */
const BESIDE_TREE = 410;

export function Summary({ queue: { marked }, actions, isResting }: ReviewProps) {
  const { t } = useTranslation();
  const { isLandscape, height } = useWindowSize();
  const goBack = useGoBack();

  if (marked.length === 0) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState icon="check" title={t('review.none')} message={t('review.noneAdvice')}>
          <Button variant="primary" label={t('common.done')} onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const treeHeight = clamp(isLandscape ? height - BESIDE_TREE : height * 0.28, 220, 520);
  const action = { pill: true, disabled: isResting, style: styles.action };
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('review.summary.title')}
          subtitle={t('common.questions', { count: marked.length })}
        />
      }
      footer={
        <ActionBar>
          <Button {...action} icon="undo" label={t('review.undoResult')} onPress={actions.undo} />
          <Button {...action} variant="primary" label={t('common.done')} onPress={goBack} />
        </ActionBar>
      }
    >
      <View style={[styles.stack, isLandscape && styles.columns]}>
        <View style={[styles.stack, isLandscape && styles.narrow]}>
          <Tally marked={marked} />
          <GrowingTree gained={marked.length} height={treeHeight} />
        </View>
        <View style={isLandscape && styles.wide}>
          <MissedList missed={marked.filter(isMiss)} onCause={actions.noteCause} />
        </View>
      </View>
    </Screen>
  );
}

function Tally({ marked }: { marked: readonly Marked[] }) {
  const { t } = useTranslation();
  const durationText = useDurationText();
  const totalMs = marked.reduce((sum, { durationMs }) => sum + durationMs, 0);
  return (
    <Panel>
      <View style={styles.counts}>
        {RESULTS.map((result) => (
          <View key={result} accessible testID={`tally-${result}`} style={styles.count}>
            <AppText variant="title" color={result}>
              {marked.filter((item) => item.result === result).length}
            </AppText>
            <View style={styles.caption}>
              <Icon name={RESULT_ICONS[result]} size={16} color={result} />
              <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
                {t(`common.results.${result}`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <AppText variant="small" color="textMuted" centered>
        {t(marked.length > 1 ? 'review.summary.timeEach' : 'review.summary.time', {
          total: durationText(totalMs),
          each: durationText(totalMs / marked.length),
        })}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  columns: { flexDirection: 'row' },
  narrow: { flex: 5 },
  wide: { flex: 6 },
  action: { minWidth: 156 },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
