import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runTool } from './expo-cli';

/** dev/ is also a workspace, so it can be reached by its package name. */
const PREVIEW_ONLY = /^\/(dev|e2e|bench|node_modules\/(regrove-preview|react-native-web|idb))\//;
const TEST_KEYS = /test-(ok|slow|rejected|offline)\b/;

export async function checkBundles(folder: string): Promise<void> {
  const options = '--platform ios --platform android --no-bytecode --source-maps --max-workers 2';
  await runTool(['expo', 'export', ...options.split(' '), '--output-dir', folder]);

  const read = (file: string) => readFile(path.join(folder, file), 'utf8');
  const { fileMetadata } = JSON.parse(await read('metadata.json'));
  for (const platform of ['ios', 'android']) {
    const { bundle } = fileMetadata[platform];
    const code = await read(bundle);
    const sources: string[] = JSON.parse(await read(`${bundle}.map`)).sources;

    // This also proves that the paths have the form that the next check looks for.
    for (const file of ['/index.ts', '/services/device.ts']) {
      assert.ok(sources.includes(file), `The ${platform} bundle lacks ${file}`);
    }
    assert.deepEqual(
      sources.filter((source) => PREVIEW_ONLY.test(source)),
      [],
    );
    assert.ok(!TEST_KEYS.test(code), `The ${platform} bundle holds a test key`);
    console.log(
      `${platform}: ${sources.length} modules, ${(Buffer.byteLength(code) / 1e6).toFixed(1)} MB`,
    );
  }
}
