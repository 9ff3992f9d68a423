import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readiness } from '@/components/exam/Readiness';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Report } from '@/services/report/report';

import { Causes } from './Causes';
import { ChronicPanel } from './ChronicPanel';
import { OtherTags, Weaknesses } from './Tags';
import { WeeklyTrend } from './WeeklyTrend';

const TWO_COLUMNS_FROM = 760;

export const ReportView = memo(function ReportView({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowSize();
  if (report.readiness.length === 0 && report.overall.total === 0) {
    return (
      <EmptyState icon="chart" title={t('report.empty.title')} message={t('report.empty.message')}>
        <Button
          variant="primary"
          label={t('today.empty.capture')}
          onPress={() => router.navigate('/capture')}
        />
      </EmptyState>
    );
  }

  const weaknesses = <Weaknesses tags={report.weaknesses} />;
  const otherTags = (
    <BelowFold>
      <OtherTags ranked={report.others} unranked={report.unranked} />
    </BelowFold>
  );
  const patterns = (
    <>
      <ChronicPanel count={report.chronicCount} worst={report.worstChronic} />
      <WeeklyTrend trend={report.trend} overall={report.overall} />
      <BelowFold>
        <Causes causes={report.causes} />
      </BelowFold>
    </>
  );
  const readiness = (
    <BelowFold>
      <Readiness scopes={report.readiness} />
    </BelowFold>
  );

  if (width < TWO_COLUMNS_FROM * fontScale) {
    return (
      <>
        {weaknesses}
        {patterns}
        {readiness}
        {otherTags}
      </>
    );
  }
  // Readiness goes under the shorter column.
  const hasFewTags = report.others.length === 0;
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        {weaknesses}
        {otherTags}
        {hasFewTags && readiness}
      </View>
      <View style={styles.column}>
        {patterns}
        {!hasFewTags && readiness}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.lg },
  column: { flex: 1, gap: space.lg },
});
