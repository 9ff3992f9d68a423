import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Panel } from '@/components/ui/Panel';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDates } from '@/hooks/useDates';
import { daysBetween, type Day } from '@/lib/calendar/day';
import { examPhase } from '@/lib/exam/plan';
import type { Exam } from '@/services/today/overview';
import { useSaveExamMutation } from '@/store/progress-api';

import { FinalPassButton, FinalPassStatus } from './FinalPass';

/** The countdown on Today, with the final pass in the last days. */
export function ExamCard({ exam: { name, day, finalPass }, today }: { exam: Exam; today: Day }) {
  const { t } = useTranslation();
  const dates = useDates();
  const [saveExam] = useSaveExamMutation();
  const [clear] = useAction(() => saveExam({ examDay: null }).unwrap());
  const phase = examPhase(today, day);

  if (phase === 'over') {
    return (
      <Banner
        icon="flag"
        message={t('exam.over')}
        action={{ label: t('exam.setNext'), onPress: () => router.navigate('/settings') }}
        onDismiss={clear}
      />
    );
  }
  const isToday = phase === 'examDay';
  return (
    <Panel style={styles.card}>
      <View style={styles.facts}>
        <AppText variant="title" color="unsure" maxFontSizeMultiplier={1.2}>
          {isToday ? t('exam.examDay') : t('exam.countdown', { days: daysBetween(today, day) })}
        </AppText>
        <View style={styles.texts}>
          <AppText variant="action">{name || t('exam.unnamed')}</AppText>
          {finalPass ? (
            <FinalPassStatus pass={finalPass} />
          ) : (
            <AppText variant="caption" color="textSecondary">
              {isToday ? t('exam.goodLuck') : dates.format(day)}
            </AppText>
          )}
        </View>
      </View>
      {finalPass && finalPass.today > 0 && <FinalPassButton />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.md },
  // It outgrows the button, which so fills the width only once it has wrapped.
  facts: {
    flexGrow: 99,
    flexShrink: 1,
    flexBasis: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
  },
  texts: { flex: 1 },
});
