import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Toolbar } from '@/components/ink/Toolbar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { ReviewQueue } from '@/lib/review/queue';
import type { Attempt } from '@/services/review/attempt';

/** What the title and the whole toolbar need, margins included. */
const WIDTHS = { title: 340, toolbar: 620 };

interface Props {
  attempt: Attempt;
  queue: ReviewQueue;
}

export const ReviewHeader = memo(function ReviewHeader({ attempt, queue }: Props) {
  const { t } = useTranslation();
  const { width, isLandscape } = useWindowSize();
  const goBack = useGoBack();
  const done = queue.marked.length;
  const total = done + queue.waiting.length;
  const toolbarRoom = isLandscape ? width - WIDTHS.title : width;

  return (
    <View style={[styles.header, isLandscape && styles.oneRow]}>
      <View style={[styles.heading, isLandscape && styles.fill]}>
        <IconButton variant="secondary" icon="close" label={t('review.leave')} onPress={goBack} />
        <View style={styles.fill}>
          <AppText variant="strong" role="heading" aria-live="polite" numberOfLines={1}>
            {attempt.question.title}
          </AppText>
          <View style={styles.progress}>
            <AppText testID="review-position" variant="caption" color="textMuted">
              {t('review.position', { position: done + 1, total })}
            </AppText>
            <ProgressBar label={t('review.progress')} progress={done / total} style={styles.fill} />
          </View>
        </View>
      </View>
      <Toolbar ink={attempt.ink} isCompact={toolbarRoom < WIDTHS.toolbar} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The toolbar's tray hangs over the sheet.
  header: { zIndex: 1, alignItems: 'center', rowGap: space.sm, columnGap: space.xl },
  oneRow: { flexDirection: 'row' },
  heading: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
