import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupNudge } from '@/components/backup/BackupNudge';
import { ExamCard } from '@/components/exam/ExamCard';
import { ForestPreview } from '@/components/forest/ForestPreview';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { ChronicLink } from '@/components/report/ChronicLink';
import { LinkTile } from '@/components/ui/LinkTile';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { monthOf } from '@/lib/calendar/day';
import type { Overview } from '@/services/today/overview';

import { Calendar } from './Calendar';
import { QueuePanel } from './QueuePanel';

/** The window widths from which the queue, and then the forest, has room beside the calendar. */
const QUEUE_BESIDE = 980;
const FOREST_BESIDE = 700;

export const TodayView = memo(function TodayView({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const { width, isLandscape } = useWindowSize();
  const { today, exam, studied, chronicCount } = overview;

  const work = (
    <>
      <QueuePanel overview={overview} />
      {exam && <ExamCard exam={exam} today={today} />}
    </>
  );
  const notices = (
    <>
      <ReminderBanner />
      <BackupNudge />
    </>
  );
  const calendar = <Calendar overview={overview} />;
  const forest = <ForestPreview studied={studied} month={monthOf(today)} />;
  const links = (
    <>
      <ChronicLink count={chronicCount} />
      <LinkTile
        icon="paper"
        title={t('today.papers')}
        hint={t('today.papersHint')}
        onPress={() => router.navigate('/papers')}
      />
    </>
  );

  if (isLandscape && width >= QUEUE_BESIDE) {
    return (
      <View style={styles.columns}>
        <View style={styles.wide}>
          {work}
          {forest}
        </View>
        <View style={styles.narrow}>
          {calendar}
          {links}
          {notices}
        </View>
      </View>
    );
  }
  return (
    <>
      {work}
      {notices}
      {width >= FOREST_BESIDE ? (
        <View style={styles.columns}>
          <View style={styles.even}>{calendar}</View>
          <View style={styles.narrow}>
            {forest}
            {links}
          </View>
        </View>
      ) : (
        <>
          {links}
          <View style={styles.roomy}>{forest}</View>
          {calendar}
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: space.lg },
  wide: { flex: 1.6, gap: space.md },
  roomy: { minHeight: 170 },
  even: { flex: 1.3 },
  narrow: { flex: 1, gap: space.md },
});
