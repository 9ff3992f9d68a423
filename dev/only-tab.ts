import { showNotice } from './page-notice';

/** Long enough for the page before a reload to let go. */
const PATIENCE_MS = 400;

/** SQLite's browser storage serves one tab. Resolves once this tab is that one. */
export function becomeOnlyTab(): Promise<void> {
  let hideNotice: (() => void) | undefined;
  const timer = setTimeout(() => (hideNotice = showNotice('otherTab')), PATIENCE_MS);
  return new Promise((resolve) => {
    void navigator.locks.request('regrove', () => {
      clearTimeout(timer);
      hideNotice?.();
      resolve();
      // Held until the page goes.
      return new Promise(() => undefined);
    });
  });
}
