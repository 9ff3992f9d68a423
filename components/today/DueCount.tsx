import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import type { Overview } from '@/services/today/overview';

export function DueCount({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { today, queue, waiting, nextDue, studied } = overview;
  const done = studied.findLast(({ day }) => day === today)?.reviews ?? 0;

  const next = nextDue
    ? t('today.nextReview', { when: dates.relative(nextDue) })
    : t('today.allArchived');
  const progress = done > 0 ? t('today.doneToday', { count: done }) : t('today.oldestFirst');

  return (
    <View style={styles.block}>
      <AppText testID="today-date" variant="group" color="textMuted" role="heading">
        {dates.format(today, 'fullDay')}
      </AppText>
      <View accessible style={styles.figure}>
        <AppText testID="due-count" variant="display" maxFontSizeMultiplier={1.2}>
          {queue.length}
        </AppText>
        <View style={styles.words}>
          <AppText variant="strong">{t('today.due', { count: queue.length })}</AppText>
          <AppText variant="small" color="textSecondary">
            {queue.length === 0 ? next : progress}
            {waiting > 0 && ` · ${t('today.waiting', { count: waiting })}`}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexShrink: 1, gap: space.xs },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
