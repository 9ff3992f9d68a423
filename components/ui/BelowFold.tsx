import { useDeferredValue, type ReactNode } from 'react';

/** Mounts the end of a long page just after its start, so that the start shows sooner. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
