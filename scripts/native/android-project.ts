import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runTool } from './expo-cli';

const { Manifest, Paths } = AndroidConfig;
type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

/** The manifests of all linked libraries, which Gradle merges into the app's. */
async function libraryManifests(): Promise<AndroidManifest[]> {
  const files: string[] = [];
  for (const command of ['resolve', 'react-native-config']) {
    const linked = await runTool(['expo-modules-autolinking', command, '-p', 'android', '--json']);
    JSON.parse(linked, (key, value) => {
      if (key === 'sourceDir') files.push(path.join(value, 'src/main/AndroidManifest.xml'));
    });
  }
  return Promise.all(files.filter(existsSync).map(Manifest.readAndroidManifestAsync));
}

function mergedPermissions(manifests: AndroidManifest[]): string[] {
  const requests = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(requests.map(({ $ }) => $['android:name']));
  for (const { $ } of requests) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

async function checkSharing(folder: string, manifest: AndroidManifest): Promise<void> {
  const activity = Manifest.getMainActivityOrThrow(manifest);
  for (const name of ['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE']) {
    const types = activity['intent-filter']
      ?.filter(({ action }) => action?.some(({ $ }) => $['android:name'] === name))
      .flatMap(({ data }) => data?.map(({ $ }) => $['android:mimeType']));
    assert.deepEqual(types, ['image/*']);
  }
  assert.equal(activity.$['android:launchMode'], 'singleTask');

  const { contents } = await Paths.getMainActivityAsync(folder);
  assert.match(contents, /LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
  assert.equal(contents.match(/override fun onNewIntent/g)?.length, 1);
}

async function checkBackupRules(folder: string, manifest: AndroidManifest): Promise<void> {
  const { $: application } = Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:fullBackupContent'], undefined);
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const resources = await Paths.getResourceFolderAsync(folder);
  const rules = await readFile(path.join(resources, 'xml/data_extraction_rules.xml'), 'utf8');
  const [cloud = '', transfer = ''] = rules.split('<device-transfer>');
  assert.doesNotMatch(cloud, /<include/);
  assert.match(cloud, /<exclude domain="file" path="\."/);
  assert.match(transfer, /<include domain="file" path="\."/);
  assert.doesNotMatch(transfer, /<include domain="(root|sharedpref)"/);
}

export async function checkAndroidProject(folder: string): Promise<void> {
  const manifest = await Manifest.readAndroidManifestAsync(
    await Paths.getAndroidManifestAsync(folder),
  );
  assert.deepEqual(mergedPermissions([manifest, ...(await libraryManifests())]), PERMISSIONS);
  assert.equal(
    Manifest.getMainActivityOrThrow(manifest).$['android:screenOrientation'],
    'unspecified',
  );
  await checkSharing(folder, manifest);
  await checkBackupRules(folder, manifest);
}
