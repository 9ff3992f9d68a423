import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useDates } from '@/hooks/useDates';
import { useRestart } from '@/hooks/useRestart';
import { useToast } from '@/hooks/useToast';
import { wipe } from '@/services/notebook/wipe';

interface Props {
  lastBackupAt: number | null;
  onBackUp(): void;
  onClose(): void;
}

export function WipeDialog({ lastBackupAt, onBackUp, onClose }: Props) {
  const { t } = useTranslation();
  const { format } = useDates();
  const restart = useRestart();
  const toast = useToast();

  const [wipeAll] = useAction(async () => {
    toast.show(t('backup.wipe.working'));
    await restart(wipe);
    toast.show(t('backup.wipe.done'));
  });

  const made = lastBackupAt && { date: format(lastBackupAt), time: format(lastBackupAt, 'time') };
  return (
    <Dialog
      title={t('backup.wipe.title')}
      message={t('backup.wipe.message')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('backup.wipe.action'), variant: 'danger', onPress: wipeAll },
      ]}
    >
      <Banner
        icon="backup"
        message={made ? t('backup.wipe.backedUp', made) : t('backup.wipe.neverBackedUp')}
        action={{ label: t('backup.wipe.backUpFirst'), variant: 'secondary', onPress: onBackUp }}
      />
    </Dialog>
  );
}
