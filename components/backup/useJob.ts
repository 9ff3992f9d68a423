import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/useErrorText';
import { Cancelled, type Watcher } from '@/services/backup/progress';
import type { RestoreOffer, RestoreSteps } from '@/services/backup/restore';

export interface JobProgress {
  title: string;
  fraction: number;
  cancel(): void;
}

export interface PendingOffer extends RestoreOffer {
  answer(isConfirmed: boolean): void;
}

type Work = (controls: Watcher & Pick<RestoreSteps, 'confirm'>) => Promise<unknown>;

/** Runs one backup, restore or export at a time. A `JobDialog` shows how it is going. */
export function useJob() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const running = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const [offer, setOffer] = useState<PendingOffer | null>(null);
  const [notice, setNotice] = useState<{ title: string; message: string } | null>(null);

  // Without its dialog, nobody could cancel or answer it.
  useEffect(() => () => running.current?.abort(), []);

  async function run(kind: 'backUp' | 'restore' | 'export', work: Work) {
    if (running.current) return;
    const stop = new AbortController();
    running.current = stop;
    try {
      await work({
        signal: stop.signal,
        onProgress: (fraction) =>
          setProgress({ title: t(`backup.${kind}.working`), fraction, cancel: () => stop.abort() }),
        confirm: (checked) =>
          new Promise<boolean>((answer) => {
            if (stop.signal.aborted) return answer(false);
            stop.signal.addEventListener('abort', () => answer(false));
            setProgress(null);
            setOffer({ ...checked, answer });
          }).finally(() => setOffer(null)),
      });
    } catch (error) {
      if (error instanceof Cancelled) return;
      const message = `${errorText(error)}\n\n${t('backup.failed.untouched')}`;
      setNotice({ title: t(`backup.failed.${kind}`), message });
    } finally {
      running.current = undefined;
      setProgress(null);
    }
  }

  return { run, progress, offer, notice, setNotice };
}

export type Job = ReturnType<typeof useJob>;
