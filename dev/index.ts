import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import { becomeOnlyTab } from './only-tab';

const skiaLoaded = LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });

// Skia binds to CanvasKit when it is first imported, so the app is required only afterwards.
void Promise.all([skiaLoaded, becomeOnlyTab()]).then(() =>
  (require('./start-preview') as typeof import('./start-preview')).startPreview(),
);
