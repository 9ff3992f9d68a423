import i18next from 'i18next';

import { questions } from '@/services/database/schema/questions';
import { openNotebook } from '@/services/notebook/notebook';
import { startApp } from '@/start-app';

import { DevMenu } from './menu/DevMenu';
import { showNotice } from './page-notice';
import { previewServices } from './preview-services';
import { fillWithSample } from './sample/fill';

/** `/?sample=N` fills an empty notebook, and leaves any other as it is. */
async function loadRequestedSample(): Promise<void> {
  const count = Number(new URLSearchParams(location.search).get('sample'));
  if (!Number.isInteger(count) || count <= 0) return;
  history.replaceState(null, '', location.pathname);

  const hideNotice = showNotice('sample');
  const notebook = await openNotebook(previewServices);
  try {
    const isEmpty = (await notebook.read((db) => db.$count(questions))) === 0;
    if (isEmpty) await fillWithSample({ ...previewServices, notebook }, count);
  } finally {
    await notebook.close();
    hideNotice();
  }
}

export async function startPreview(): Promise<void> {
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
  await loadRequestedSample().catch(console.error);
  startApp(previewServices, <DevMenu />);
}
