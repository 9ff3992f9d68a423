import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { recoverCapture } from '@/services/capture/recover';
import { selectOpenedFromOutside } from '@/store/launch-slice';

/** Reopens a capture when the system ended the app while the camera or the gallery was open. */
export function CaptureResume() {
  const services = useServices();
  const store = useAppStore();
  const { showError } = useToast();

  const reopen = useEffectEvent(async () => {
    const resume = await recoverCapture(services).catch(showError);
    // After a share or a reminder the learner came for that. Add question still offers the draft.
    if (!resume || selectOpenedFromOutside(store.getState())) return;
    router.navigate({ pathname: '/capture', params: { resume } });
  });
  useEffect(() => void reopen(), []);

  return null;
}
