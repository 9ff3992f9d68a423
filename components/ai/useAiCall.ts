import { useCallback, useEffect, useRef, useState } from 'react';

import { useApp } from '@/hooks/useApp';
import type { AppContext } from '@/services/context';

type CallState =
  { status: 'idle' | 'pending' | 'done' | 'cancelled' } | { status: 'failed'; error: unknown };

/**
 * One call to the AI at a time, aborted on cancel and on unmount. It is no RTK Query mutation,
 * because a pending one holds back the refresh of every screen until it ends.
 */
export function useAiCall() {
  const app = useApp();
  const [state, setState] = useState<CallState>({ status: 'idle' });
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  const start = useCallback(
    async (work: (app: AppContext, signal: AbortSignal) => Promise<void>) => {
      if (running.current) return;
      const { signal } = (running.current = new AbortController());
      setState({ status: 'pending' });
      try {
        await work(app, signal);
        setState({ status: 'done' });
      } catch (error) {
        setState(signal.aborted ? { status: 'cancelled' } : { status: 'failed', error });
      }
      running.current = null;
    },
    [app],
  );

  return { ...state, start, cancel: () => running.current?.abort() };
}
