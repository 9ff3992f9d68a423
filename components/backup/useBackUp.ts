import { useTranslation } from 'react-i18next';

import { useApp } from '@/hooks/useApp';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { byteSize } from '@/lib/backup/byte-size';
import { backUp } from '@/services/backup/back-up';
import { api } from '@/store/api';

import type { Job } from './useJob';

export function useBackUp(job: Job) {
  const { t } = useTranslation();
  const app = useApp();
  const dispatch = useAppDispatch();
  const toast = useToast();

  return () =>
    job.run('backUp', async (watcher) => {
      const report = await backUp(app, watcher);
      if (!report) return;
      dispatch(api.util.invalidateTags(['Settings']));

      const count = report.missingPhotos;
      if (count === 0) return toast.show(t('backup.backUp.done', { size: byteSize(report.bytes) }));
      job.setNotice({
        title: t('backup.backUp.doneTitle'),
        message: t('backup.backUp.missing', { count }),
      });
    });
}
