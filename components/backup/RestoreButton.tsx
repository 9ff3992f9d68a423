import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useApp } from '@/hooks/useApp';

import { JobDialog } from './JobDialog';
import { useJob } from './useJob';
import { useRestore } from './useRestore';

export function RestoreButton() {
  const { t } = useTranslation();
  const job = useJob();
  const restore = useRestore(job, useApp().notebook);
  return (
    <>
      <Button icon="restore" label={t('backup.restore.action')} onPress={restore} />
      <JobDialog job={job} />
    </>
  );
}
