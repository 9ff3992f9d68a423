import { useTranslation } from 'react-i18next';

import { useRestart } from '@/hooks/useRestart';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { restore } from '@/services/backup/restore';
import type { Notebook } from '@/services/notebook/notebook';

import type { Job } from './useJob';

/** It needs no store, so that it also works when the notebook will not open. */
export function useRestore(job: Job, notebook?: Notebook) {
  const { t } = useTranslation();
  const services = useServices();
  const restart = useRestart();
  const toast = useToast();

  // Only toasts outlive a restart.
  const whileClosed = (swap: () => Promise<void>) =>
    restart(swap).then(() => toast.show(t('backup.restore.done')), toast.showError);

  return () =>
    job.run('restore', (controls) => restore(services, { ...controls, notebook, whileClosed }));
}
