import i18next from 'i18next';
import { enableScreens } from 'react-native-screens';

import { startApp } from '@/start-app';

import { DevMenu } from './menu/DevMenu';
import { previewServices } from './preview-services';
import { loadSample } from './sample/load';

/** `/?sample=N` fills an empty notebook, and leaves any other as it is. */
async function loadRequestedSample(): Promise<void> {
  const count = Number(new URLSearchParams(location.search).get('sample'));
  if (!Number.isInteger(count) || count <= 0) return;
  history.replaceState(null, '', location.pathname);
  await loadSample(previewServices, count);
}

export async function startPreview(): Promise<void> {
  i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
  await loadRequestedSample().catch(console.error);
  // Hidden tabs leave the view tree, as they do by default on a device.
  enableScreens();
  startApp(previewServices, <DevMenu />);
}
