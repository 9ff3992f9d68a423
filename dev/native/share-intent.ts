import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { installNativeModule } from './install';
import { writeOutsideFile } from './file-system';

interface Item {
  mimeType: string;
  bytes: Uint8Array;
}

const isIos = Platform.OS === 'ios';

/** The share that the native side holds, and the link with which iOS last opened the app. */
export const shareIntent = { held: null as unknown, link: null as string | null };

let sent = 0;

function describe({ mimeType, bytes }: Item) {
  const uri = isIos
    ? `file:///group/${++sent}.png`
    : `content://media/external/images/media/${++sent}`;
  writeOutsideFile(uri, bytes);
  const common = { mimeType, fileName: 'Page #1.png' };
  return isIos
    ? { ...common, path: uri, fileSize: bytes.length, type: 0 }
    : {
        ...common,
        contentUri: uri,
        filePath: '/storage/emulated/0/Page #1.png',
        fileSize: `${bytes.length}`,
      };
}

/** As ExpoShareIntentModule builds it in Swift and in Kotlin. */
function payloadOf(content: Item[] | string): unknown {
  if (typeof content === 'string') {
    const text = { text: content, type: 'text' };
    return isIos ? JSON.stringify(text) : { ...text, meta: { title: null } };
  }
  const files = content.map(describe);
  if (isIos) return JSON.stringify({ files, type: 'media' });
  return files.length === 1 ? { files: [...files, ['type', 'file']] } : { files, type: 'file' };
}

const emit = (value: unknown) => DeviceEventEmitter.emit('share:onChange', { value });

/** Shares files or text from another app, whether this one is running or not. */
export function shareFromOutside(content: Item[] | string): void {
  const payload = payloadOf(content);
  if (!isIos && DeviceEventEmitter.listenerCount('share:onChange') > 0) return emit(payload);
  shareIntent.held = payload;
  if (!isIos) return;
  shareIntent.link = `regrove://dataUrl=regroveShareKey?nonce=${++sent}#media`;
  DeviceEventEmitter.emit('url', { url: shareIntent.link });
}

installNativeModule('ExpoShareIntentModule', {
  addListener: (event: string, listener: () => void) =>
    DeviceEventEmitter.addListener(`share:${event}`, listener),
  async getShareIntent() {
    if (shareIntent.held instanceof Error) throw shareIntent.held;
    if (shareIntent.held) emit(shareIntent.held);
    if (!isIos) shareIntent.held = null;
  },
  clearShareIntent: () => void (shareIntent.held = null),
});

jest
  .mocked(Linking.addEventListener)
  .mockImplementation((event, listener) => DeviceEventEmitter.addListener(event, listener));
