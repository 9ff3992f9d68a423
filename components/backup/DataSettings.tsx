import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { useApp } from '@/hooks/useApp';
import { useDates } from '@/hooks/useDates';
import { useHeld } from '@/hooks/useHeld';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { byteSize } from '@/lib/backup/byte-size';
import { exportRecords } from '@/services/backup/export-records';
import { useSpaceUsedQuery } from '@/store/backup-api';
import { useSettingsQuery } from '@/store/settings-api';

import { JobDialog } from './JobDialog';
import { useBackUp } from './useBackUp';
import { useJob } from './useJob';
import { useRestore } from './useRestore';
import { WipeDialog } from './WipeDialog';

export function DataSettings() {
  const { t } = useTranslation();
  const { format } = useDates();
  const app = useApp();
  const settings = useSettingsQuery().data;
  const bytes = useHeld(useSpaceUsedQuery(undefined, useWhileFocused()).data);
  const [isWipeAsked, setIsWipeAsked] = useState(false);
  const job = useJob();
  const backUp = useBackUp(job);
  const restore = useRestore(job, app.notebook);

  const lastBackupAt = settings?.lastBackupAt ?? null;
  const texts = (action: 'backUp' | 'restore' | 'export' | 'wipe') => ({
    label: t(`backup.${action}.action`),
    detail: t(`backup.${action}.hint`),
  });

  return (
    <>
      <SettingsCard title={t('backup.title')} footnote={t('backup.footer')}>
        <ListRow
          icon="chart"
          label={t('backup.spaceUsed')}
          value={bytes ? byteSize(bytes) : undefined}
        />
        <ListRow
          icon="calendar"
          label={t('backup.lastBackup')}
          value={lastBackupAt ? format(lastBackupAt) : settings && t('backup.never')}
        />
        <ListRow icon="backup" {...texts('backUp')} onPress={backUp} />
        <ListRow icon="restore" {...texts('restore')} onPress={restore} />
        <ListRow
          icon="share"
          {...texts('export')}
          onPress={() => job.run('export', (watcher) => exportRecords(app, watcher))}
        />
        <ListRow icon="trash" destructive {...texts('wipe')} onPress={() => setIsWipeAsked(true)} />
      </SettingsCard>
      {/* After "Back up first" the question comes back, and only a second answer wipes. */}
      {isWipeAsked && !job.progress && !job.notice && (
        <WipeDialog
          lastBackupAt={lastBackupAt}
          onBackUp={backUp}
          onClose={() => setIsWipeAsked(false)}
        />
      )}
      <JobDialog job={job} />
    </>
  );
}
