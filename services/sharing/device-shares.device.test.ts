import { shareFromOutside, shareIntent } from '@/dev/native/share-intent';

import { File } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { BackHandler, Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { deviceShares } from './device-shares';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  createURL: (path) => `regrove://${path}`,
}));

const image = (byte) => ({ mimeType: 'image/png', bytes: Uint8Array.of(byte) });

/** Runs the app for as long as `whileOpen` takes, and returns the files of each share. */
async function run(whileOpen = () => {}) {
  const shares = [];
  jest.mocked(getLinkingURL).mockReturnValue(shareIntent.link);
  const stop = deviceShares.subscribe(async (files) => {
    shares.push(files.map((file) => ({ ...file, byte: new File(file.uri).bytesSync()[0] })));
  });
  whileOpen();
  await new Promise((resolve) => setTimeout(resolve));
  stop();
  return shares;
}

test('a share that launched the app arrives once, and not after a restart', async () => {
  shareFromOutside([image(7)]);
  expect(await run()).toMatchObject([[{ mimeType: 'image/png', byte: 7 }]]);
  expect(await run()).toEqual([]);
});

test('shares to the open app arrive with their files in order, and text has none', async () => {
  const shares = await run(() => {
    shareFromOutside([image(1), image(2)]);
    shareFromOutside('Question 4');
  });
  expect(shares).toMatchObject([[{ byte: 1 }, { byte: 2 }], []]);
});

test('a share that the native side cannot read arrives empty, once', async () => {
  shareFromOutside([image(1)]);
  shareIntent.held = new Error('java.lang.NullPointerException');
  expect(await run()).toEqual([[]]);
  expect(await run()).toEqual([]);
});

test('the iOS extension’s copy is removed, and the sender’s own file on Android is not', async () => {
  const [[{ uri }]] = await run(() => shareFromOutside([image(1)]));
  expect(new File(uri).exists).toBe(Platform.OS === 'android');
});

test('only Android returns to the sender', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  expect(deviceShares.returnToSender()).toBe(Platform.OS === 'android');
  expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the extension’s link opens no screen of its own', () => {
  const path = 'regrove://dataUrl=regroveShareKey?nonce=1#media';
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'regrove://library', initial: false })).toBe(
    'regrove://library',
  );
});
