import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useRestart } from '@/hooks/useRestart';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { formatDate } from '@/i18n/dates';
import type { Holdings } from '@/services/backup/holdings';
import { restore, type RestoreOffer } from '@/services/backup/restore';
import type { Notebook } from '@/services/notebook/notebook';

import type { Job } from './useJob';

/** It needs no store, so that it also works when the notebook will not open. */
export function useRestore(job: Job, notebook?: Notebook) {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const restart = useRestart();
  const toast = useToast();

  const listed = ({ questions, reviews, photos, papers }: Holdings) =>
    t('backup.holdings', {
      questions: t('common.questions', { count: questions }),
      reviews: t('common.reviews', { count: reviews }),
      photos: t('backup.photos', { count: photos }),
      papers: t('backup.papers', { count: papers }),
    });

  function effectOn(current: Holdings | null) {
    if (!current) return t('backup.restore.keepsDamaged');
    if (current.questions === 0) return t('backup.restore.replacesNothing');
    return t('backup.restore.replaces', { holdings: listed(current) });
  }

  function ask({ createdAt, backup, current }: RestoreOffer) {
    const holds = t('backup.restore.holds', {
      date: formatDate(createdAt, 'date', i18n.language),
      time: formatDate(createdAt, 'time', i18n.language),
      holdings: listed(backup),
    });
    return confirm({
      title: t('backup.restore.title'),
      message: `${holds}\n\n${effectOn(current)}`,
      confirmLabel: t('backup.restore.action'),
      destructive: Boolean(current?.questions),
    });
  }

  return () =>
    job.run('restore', async ({ leaveDialog, ...watcher }) => {
      await restore(services, {
        ...watcher,
        notebook,
        confirm(offer) {
          leaveDialog();
          return ask(offer);
        },
        async whileClosed(swap) {
          await restart(swap);
          toast.show(t('backup.restore.done'));
        },
      });
    });
}
