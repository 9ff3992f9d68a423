import { useRef } from 'react';

import { useConfirmDiscard, useLeaveGuard } from '@/hooks/useLeaveGuard';

/** The ways out of a screen with unsaved work. It ends once, however often it is asked to. */
export function useExit(hasWork: () => boolean, onExit: (saved: boolean) => void) {
  const confirmDiscard = useConfirmDiscard();
  const ended = useRef(false);
  const isUnsaved = () => !ended.current && hasWork();
  useLeaveGuard(isUnsaved);

  function end(saved: boolean) {
    if (ended.current) return;
    ended.current = true;
    onExit(saved);
  }

  return {
    isUnsaved,
    finish: () => end(true),
    async cancel() {
      if (!isUnsaved() || (await confirmDiscard())) end(false);
    },
  };
}
