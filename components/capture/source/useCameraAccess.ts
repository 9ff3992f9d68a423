import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef } from 'react';

import { useForeground } from '@/hooks/useForeground';

/** Asks for the camera the first time that it is wanted, and notices a change made in settings. */
export function useCameraAccess() {
  const [permission, request, check] = useCameraPermissions();
  const hasAsked = useRef(false);
  const status = permission?.status;

  useEffect(() => {
    if (status !== 'undetermined' || hasAsked.current) return;
    hasAsked.current = true;
    void request();
  }, [status, request]);
  useForeground(() => void check());

  return { status, request };
}
