import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { sweepImages, sweepLeftovers } from '@/services/notebook/sweep';

const AFTER_LAUNCH_MS = 10_000;

/** A sweep that fails has cost nothing but space, and the next one tries again. */
const ignore = () => undefined;

export function Housekeeping() {
  const app = useApp();
  useEffect(() => {
    const timer = setTimeout(() => sweepLeftovers(app).catch(ignore), AFTER_LAUNCH_MS);
    // Checking every image's name would stall a pen stroke, so it waits until the learner leaves.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') sweepImages(app).catch(ignore);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [app]);
  return null;
}
