import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { SettingsCard } from '@/components/ui/SettingsCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PAPER_LIMIT } from '@/lib/paper/draft';
import { lastLookJob } from '@/services/printing/print-jobs';
import { useLastLookQuestionsQuery } from '@/store/papers-api';

import { PageSizeRow } from './LayoutRows';
import { PrintProgress } from './PrintProgress';
import { useLastLayout } from './useLastLayout';
import { usePrinting } from './usePrinting';

export function LastLookDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const isEmpty = useLastLookQuestionsQuery().data?.length === 0;
  const [layout, setLayout] = useLastLayout();
  const [asPhotos, setAsPhotos] = useState(false);
  const { progress, print, savePdf } = usePrinting((app, options) =>
    lastLookJob(app, { pageSize: layout.pageSize, asPhotos }, options),
  );
  const close = { label: t('common.close'), onPress: onClose };

  return (
    <Dialog
      title={t('paper.lastLook.title')}
      message={
        isEmpty ? t('paper.lastLook.nothing') : t('paper.lastLook.about', { limit: PAPER_LIMIT })
      }
      onClose={onClose}
      actions={isEmpty ? [close] : [close, savePdf, print]}
    >
      {!isEmpty && (
        <SettingsCard>
          <PageSizeRow layout={layout} onChange={setLayout} />
          <SwitchRow label={t('paper.photos.all')} value={asPhotos} onChange={setAsPhotos} />
        </SettingsCard>
      )}
      <PrintProgress progress={progress} />
    </Dialog>
  );
}
