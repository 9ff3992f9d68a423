import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Draft } from '@/lib/capture/draft';
import { forgetCapture, keepCapture } from '@/services/capture/drafts';

import type { DetailsForm } from './details/useDetailsForm';

const TYPING_PAUSE = 400;

/** Puts the capture on disk after each step and each pause in typing. */
export function useKeptOnDisk(draft: Draft, form: DetailsForm, isUnsaved: () => boolean) {
  const services = useServices();

  const keep = useEffectEvent(() => {
    const kept = { draft, details: form.getValues(), keptAt: services.clock.now() };
    const writing = isUnsaved() ? keepCapture(services, kept) : forgetCapture(services, draft.id);
    // The work is still on screen, and Save will report a full disk.
    writing.catch(() => {});
  });

  useEffect(() => keep(), [draft]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer);
        timer = setTimeout(() => keep(), TYPING_PAUSE);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [form]);
}
