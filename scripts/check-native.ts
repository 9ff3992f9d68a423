/*
 * Checks all that can be known of a device build without Xcode or the Android SDK.
 * Name `project` or `bundles` to run only that half.
 */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native/android-project';
import { checkBundles } from './native/bundles';
import { prebuild } from './native/expo-cli';
import { checkIosProject } from './native/ios-project';

const CHECKS: Record<string, (folder: string) => Promise<void>> = {
  async project(folder) {
    await prebuild(folder);
    await checkAndroidProject(folder);
    await checkIosProject(folder);
  },
  bundles: checkBundles,
};

async function main(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
    const check = CHECKS[name];
    if (!check) throw new Error(`Choose from: ${Object.keys(CHECKS).join(', ')}`);
    const folder = await mkdtemp(path.join(tmpdir(), 'regrove-native-'));
    try {
      await check(folder);
    } finally {
      await rm(folder, { recursive: true });
    }
    console.log(`Native ${name}: passed`);
  }
}

void main(process.argv.slice(2));
