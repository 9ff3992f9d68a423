import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Attempt } from '@/services/review/attempt';

/** Runs an attempt's clock while it is on screen and the app is in the foreground. */
export function useSolvingClock(attempt: Attempt): void {
  useEffect(() => {
    attempt.takeUp();
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'active' ? attempt.takeUp() : attempt.putAside(),
    );
    return () => {
      subscription.remove();
      attempt.putAside();
    };
  }, [attempt]);
}
