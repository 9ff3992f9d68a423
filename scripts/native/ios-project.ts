import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';

const PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const APP_GROUP = 'group.app.regrove.notebook';

export async function checkIosProject(folder: string): Promise<void> {
  const read = (file: string) => readFile(path.join(folder, 'ios', file), 'utf8');
  // A clone has ordinary prototypes, which strict comparison needs.
  const readPlist = async (file: string) => structuredClone(plist.parse(await read(file)));

  const app = await readPlist('Regrove/Info.plist');
  assert.deepEqual(
    Object.keys(app).filter((key) => key.endsWith('UsageDescription')),
    PERMISSIONS,
  );
  const english = await read('Regrove/Supporting/en.lproj/InfoPlist.strings');
  const korean = await read('Regrove/Supporting/ko.lproj/InfoPlist.strings');
  for (const key of PERMISSIONS) {
    assert.ok(english.includes(`${key} = "${app[key]}"`), `${key} differs from app.json`);
    assert.match(korean, new RegExp(`${key} = "[^"]*[가-힣]`));
  }
  assert.equal(app.UIBackgroundModes, undefined);

  // Split View needs both of these.
  assert.equal(app.UIRequiresFullScreen, false);
  assert.equal(app['UISupportedInterfaceOrientations~ipad'].length, 4);
  assert.equal(app.EXDefaultScreenOrientationMask, 'UIInterfaceOrientationMaskAll');

  const extension = await readPlist('AddtoRegrove/ShareExtension-Info.plist');
  assert.equal(extension.NSExtension.NSExtensionPointIdentifier, 'com.apple.share-services');
  assert.deepEqual(extension.NSExtension.NSExtensionAttributes.NSExtensionActivationRule, {
    NSExtensionActivationSupportsImageWithMaxCount: 20,
  });
  assert.match(await read('Regrove.xcodeproj/project.pbxproj'), /product-type\.app-extension/);
  assert.match(await read('AddtoRegrove/ShareViewController.swift'), /shareProtocol.* = "regrove"/);

  // The extension hands its files over through the group. Neither side may claim push.
  assert.deepEqual([app.AppGroupIdentifier, extension.AppGroupIdentifier], [APP_GROUP, APP_GROUP]);
  for (const file of ['Regrove/Regrove.entitlements', 'AddtoRegrove/ShareExtension.entitlements']) {
    assert.deepEqual(await readPlist(file), {
      'com.apple.security.application-groups': [APP_GROUP],
    });
  }
}
