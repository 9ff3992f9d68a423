import { useRef, useState } from 'react';

import { useToast } from './useToast';

/**
 * Wraps a button's work: presses that arrive while it runs are ignored, and a failure is shown.
 * Returns the press handler and whether the work is under way.
 */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second press that comes before the next render.
  const running = useRef(false);

  async function start(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setIsRunning(true);
    try {
      await work(...args);
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setIsRunning(false);
    }
  }

  return [start, isRunning] as const;
}
