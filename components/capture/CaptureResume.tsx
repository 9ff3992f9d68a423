import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { recoverCapture } from '@/services/capture/recover';

/** Reopens a capture when the system ended the app while the camera or the gallery was open. */
export function CaptureResume() {
  const services = useServices();
  const { showError } = useToast();
  const report = useEffectEvent(showError);

  useEffect(() => {
    recoverCapture(services).then(
      (resume) => resume && router.navigate({ pathname: '/capture', params: { resume } }),
      (error: unknown) => report(error),
    );
  }, [services]);

  return null;
}
