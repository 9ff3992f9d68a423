import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { REPORT_DAYS } from '@/lib/report/weakness';

export function Period() {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textMuted">
      {t('report.period', { days: REPORT_DAYS })}
    </AppText>
  );
}
