import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/useErrorText';
import { useToast } from '@/hooks/useToast';
import { Cancelled, type Watcher } from '@/services/backup/progress';

export interface JobProgress {
  title: string;
  fraction: number;
  cancel(): void;
}

export interface JobControls extends Watcher {
  /** Takes the dialog down before a restart. A later failure goes to a toast, which outlives it. */
  leaveDialog(): void;
}

/** Runs one backup, restore or export at a time. A `JobDialog` shows how it is going. */
export function useJob() {
  const { t } = useTranslation();
  const { showError } = useToast();
  const errorText = useErrorText();
  const isRunning = useRef(false);
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [notice, setNotice] = useState<{ title: string; message: string } | null>(null);

  async function run(
    kind: 'backUp' | 'restore' | 'export',
    work: (controls: JobControls) => Promise<void>,
  ) {
    if (isRunning.current) return;
    isRunning.current = true;
    const stop = new AbortController();
    let hasDialog = true;
    try {
      await work({
        signal: stop.signal,
        onProgress: (fraction) =>
          setProgress({ title: t(`backup.${kind}.working`), fraction, cancel: () => stop.abort() }),
        leaveDialog() {
          hasDialog = false;
          setProgress(null);
        },
      });
    } catch (error) {
      if (error instanceof Cancelled) return;
      if (!hasDialog) return showError(error);
      const message = `${errorText(error)}\n\n${t('backup.failed.untouched')}`;
      setNotice({ title: t(`backup.failed.${kind}`), message });
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  return { run, progress, notice, setNotice };
}

export type Job = ReturnType<typeof useJob>;
