import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import { becomeOnlyTab } from './only-tab';

async function loadSkia() {
  const start = performance.now();
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  // A device does not pay for this, so the benchmark reports it apart.
  performance.measure('load Skia', { start });
}

// Skia binds to CanvasKit when it is first imported, so the app is required only afterwards.
void Promise.all([loadSkia(), becomeOnlyTab()]).then(() =>
  (require('./start-preview') as typeof import('./start-preview')).startPreview(),
);
