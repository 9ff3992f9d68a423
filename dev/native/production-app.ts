import { writeOutsideFile } from './file-system';
import { resetNotifications } from './notifications';
import { keychain } from './secure-store';
import { shareIntent } from './share-intent';
import { nativeDatabases } from './sqlite';

import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { getMockContext } from 'expo-router/testing-library';
import { createElement, type ComponentType } from 'react';
import { AppRegistry, AppState, DeviceEventEmitter } from 'react-native';

import { setPictureDisk } from '@/dev/photos/native-pictures';
import { deviceDatabases } from '@/services/database/device-databases';
import { closeSharedNotebook } from '@/services/notebook/shared-notebook';

/* index.ts and the device's own services, with stand-ins only for the native modules. */

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// Metro lists the routes, and Jest has no such step.
jest.doMock('@/routes', () => ({ routes: getMockContext('./app') }));

jest
  .spyOn(jest.requireMock('expo-linking'), 'getLinkingURL')
  .mockImplementation(() => shareIntent.link);
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((event, listener) =>
    DeviceEventEmitter.addListener(`app:${event}`, listener),
  );

export const moveAppTo = (state: 'active' | 'background') =>
  DeviceEventEmitter.emit('app:change', state);

export async function installAfresh(): Promise<void> {
  resetNotifications();
  Object.assign(shareIntent, { held: null, link: null });
  await closeSharedNotebook({ databases: deviceDatabases });
  nativeDatabases.stored.clear();
  keychain.clear();
  Paths.document.list().forEach((entry) => entry.delete());
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
  setPictureDisk({
    read: (uri) => new File(uri).bytesSync(),
    write: writeOutsideFile,
  });
}

const registered = jest.spyOn(AppRegistry, 'registerComponent');

/** Renders what index.ts registers, and waits for the tabs. */
export async function launchProductionApp(): Promise<void> {
  jest.requireActual('@/index');
  const [, provideRoot] = registered.mock.calls.find(([name]) => name === 'main') ?? [];
  render(createElement(provideRoot?.() as ComponentType));
  await screen.findByRole('tab', { name: 'Today', includeHiddenElements: true });
}
