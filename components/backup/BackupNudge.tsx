import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useDates } from '@/hooks/useDates';
import { useHeld } from '@/hooks/useHeld';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { isNudgeDue } from '@/lib/backup/nudge';
import { nudgeDismissedPreference, useUnsavedSinceQuery } from '@/store/backup-api';

import { JobDialog } from './JobDialog';
import { useBackUp } from './useBackUp';
import { useJob } from './useJob';

export function BackupNudge() {
  const { t } = useTranslation();
  const { format } = useDates();
  const today = useToday();
  const unsavedSince = useHeld(useUnsavedSinceQuery(undefined, useWhileFocused()).data);
  const [dismissedOn, setDismissedOn] = usePreference(nudgeDismissedPreference);
  const job = useJob();
  const backUp = useBackUp(job);

  return (
    <>
      {unsavedSince && isNudgeDue({ today, unsavedSince, dismissedOn }) ? (
        <Banner
          icon="backup"
          message={t('backup.nudge.message', { date: format(unsavedSince) })}
          action={{ label: t('backup.backUp.action'), onPress: backUp }}
          onDismiss={() => setDismissedOn(today)}
        />
      ) : null}
      <JobDialog job={job} />
    </>
  );
}
