import { useEffect, useState } from 'react';

import type { Ink } from '@/lib/ink/ink';

/** Outlasts a triple tap, and is shorter than anyone needs to read a question. */
const GUARD_MS = 600;

/**
 * The next question appears faster than a finger can tap twice, so the buttons rest for a moment
 * after a result. Writing shows that the learner has moved on, and ends the rest early.
 */
export function useTapGuard(ink: Ink | undefined) {
  const [isGuarded, setIsGuarded] = useState(false);

  useEffect(() => {
    if (!isGuarded) return;
    const lower = () => setIsGuarded(false);
    const timer = setTimeout(lower, GUARD_MS);
    const stop = ink?.edited.listen(lower);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [isGuarded, ink]);

  return { isGuarded, raise: () => setIsGuarded(true) };
}
