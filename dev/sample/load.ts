import { showNotice } from '@/dev/page-notice';
import type { Services } from '@/services/context';
import { openNotebook } from '@/services/notebook/notebook';

import { fillWithSample } from './fill';

/** Fills the notebook while the app is not running. False when it already had questions. */
export async function loadSample(services: Services, count: number): Promise<boolean> {
  const notebook = await openNotebook(services);
  const hideNotice = showNotice('sample');
  try {
    return await fillWithSample({ ...services, notebook }, count);
  } finally {
    hideNotice();
    await notebook.close();
  }
}
