import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';

import { RestoreDialog } from './RestoreDialog';
import type { Job, JobProgress } from './useJob';

export function JobDialog({ job: { progress, offer, notice, setNotice } }: { job: Job }) {
  const { t } = useTranslation();
  if (progress) return <ProgressDialog {...progress} />;
  if (offer) return <RestoreDialog {...offer} />;
  if (!notice) return null;

  const close = () => setNotice(null);
  return (
    <Dialog
      {...notice}
      onClose={close}
      actions={[{ label: t('common.close'), variant: 'primary', onPress: close }]}
    />
  );
}

function ProgressDialog({ title, fraction, cancel }: JobProgress) {
  const { t } = useTranslation();
  // A locked screen would suspend the job.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Dialog
      title={title}
      message={t('backup.keepOpen')}
      actions={[{ label: t('common.cancel'), onPress: cancel }]}
    >
      <ProgressBar label={title} progress={fraction} />
    </Dialog>
  );
}
