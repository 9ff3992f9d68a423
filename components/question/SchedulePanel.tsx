import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Panel';
import { colors, space } from '@/constants/theme';
import { useDates } from '@/hooks/useDates';
import { useDueText } from '@/hooks/useDueText';
import { INTERVALS, TOP_BOX } from '@/lib/schedule/boxes';
import { correctsStillNeeded } from '@/lib/schedule/chronic';
import type { Question } from '@/services/questions/read-question';

export function SchedulePanel({ question }: { question: Question }) {
  const { t } = useTranslation();
  const dates = useDates();
  const dueText = useDueText();
  const { box, dueAt, archived, chronic, reviewCount, wrongStreakTotal } = question;
  const record = reviewCount
    ? `${t('common.reviews', { count: reviewCount })} · ${t('question.schedule.missed', { count: wrongStreakTotal })}`
    : t('question.schedule.unreviewed');

  return (
    <Panel
      testID="schedule"
      title={dueText(question)}
      action={
        !archived && (
          <AppText variant="small" color="textSecondary">
            {dates.format(dueAt)}
          </AppText>
        )
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('question.schedule.picture', { box, top: TOP_BOX })}
        style={styles.steps}
      >
        {INTERVALS.map((days, step) => (
          <View key={days} style={styles.step}>
            <View
              style={[
                styles.box,
                { minHeight: 28 + step * 7 },
                step < box && styles.passed,
                step === box && styles.current,
              ]}
            >
              <AppText variant="action" color={step === box ? 'onAccent' : 'textSecondary'}>
                {step}
              </AppText>
            </View>
            <AppText variant="caption" color={step === box ? 'text' : 'textMuted'} centered>
              {t('question.schedule.days', { days })}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="small" color="textSecondary">
        {`${t('question.schedule.box', { box })} · ${record}`}
      </AppText>
      {archived && <Banner icon="archive" message={t('question.archivedNotice')} />}
      {chronic && !archived && (
        <Banner
          icon="chronic"
          message={t('question.schedule.chronic', {
            count: correctsStillNeeded(question.recentResults),
          })}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  step: { flex: 1, gap: space.xs },
  box: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 3,
    borderRadius: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  passed: { backgroundColor: colors.border },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
});
