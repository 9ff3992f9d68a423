import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import type { AppContext } from '@/services/context';
import type { JobOptions } from '@/services/printing/print-jobs';
import type { PrintJob } from '@/services/printing/printer';

/** Android reports back before its dialog covers the screen, when a second tap could still land. */
const DIALOG_OPENS_MS = 800;

/** Makes a job and hands it to the printer, one at a time. `progress` is null while idle. */
export function usePrinting(makeJob: (app: AppContext, options: JobOptions) => Promise<PrintJob>) {
  const { t, i18n } = useTranslation();
  const app = useApp();
  const [progress, setProgress] = useState<number | null>(null);

  const [send, isBusy] = useAction(async (to: 'print' | 'savePdf') => {
    setProgress(0);
    try {
      const job = await makeJob(app, { t, language: i18n.language, onProgress: setProgress });
      await app.printer[to](job);
    } finally {
      setProgress(null);
    }
    await new Promise((resolve) => setTimeout(resolve, DIALOG_OPENS_MS));
  });

  return {
    // A picture that was under way when another failed still reports afterwards.
    progress: isBusy ? progress : null,
    savePdf: { label: t('paper.savePdf'), disabled: isBusy, onPress: () => send('savePdf') },
    print: {
      label: t('paper.print'),
      variant: 'primary',
      icon: 'print',
      disabled: isBusy,
      onPress: () => send('print'),
    },
  } as const;
}
