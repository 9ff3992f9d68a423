import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useStartReview } from '@/hooks/useStartReview';
import type { FinalPass } from '@/lib/exam/final-pass';
import { DAILY_CAP } from '@/lib/schedule/daily-cap';
import { useLazyFinalPassQueueQuery } from '@/store/progress-api';

function stateOf({ today, doneToday, remaining }: FinalPass) {
  if (today > 0) return 'offer';
  if (doneToday > 0) return 'done';
  return remaining === 0 ? 'covered' : 'full';
}

export function FinalPassStatus({ pass }: { pass: FinalPass }) {
  const { t } = useTranslation();
  const { today, remaining, shortfall } = pass;
  const later = remaining - today;
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {t(`exam.finalPass.${stateOf(pass)}`, { count: today })}
        {later > 0 && shortfall === 0 && `\u00A0· ${t('exam.finalPass.later', { number: later })}`}
      </AppText>
      {shortfall > 0 && (
        <AppText variant="caption" color="unsure">
          {t('exam.finalPass.shortfall', { count: shortfall, cap: DAILY_CAP })}
        </AppText>
      )}
    </>
  );
}

export function FinalPassButton() {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const [loadQueue] = useLazyFinalPassQueueQuery();
  const [start] = useAction(async () =>
    startReview({ kind: 'picked', ids: await loadQueue().unwrap() }),
  );
  return (
    <Button icon="flag" label={t('exam.finalPass.start')} onPress={start} style={styles.button} />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, backgroundColor: colors.tintSoft } });
