import { File } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { AppState, BackHandler, Linking, Platform } from 'react-native';

import type { SharedFile, ShareInbox } from './share-inbox';
import { isShareLink } from './share-link';
import { readSharedFiles } from './share-payload';

/** The iOS extension copies each file into a folder that nothing else ever empties. */
async function removeExtensionCopies(files: readonly SharedFile[]): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await Promise.allSettled(files.map(async ({ uri }) => new File(uri).delete()));
}

export const deviceShares: ShareInbox = {
  subscribe(receive) {
    async function deliver(payload: unknown) {
      // iOS would offer the same share again until it is cleared.
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
      const files = readSharedFiles(payload);
      await receive(files);
      await removeExtensionCopies(files);
    }

    /** Has the native side send the share that it holds, if any. */
    async function collect(link: string) {
      try {
        await ShareIntentModule?.getShareIntent(link);
      } catch {
        // Android throws for a sender that cannot describe its own file, and would throw again.
        await deliver({});
      }
    }

    const collectOnIos = (link: string | null) => link && isShareLink(link) && collect(link);
    const isIos = Platform.OS === 'ios';
    const subscriptions = [
      ShareIntentModule?.addListener('onChange', ({ value }) => void deliver(value)),
      ShareIntentModule?.addListener('onError', () => void receive([])),
      isIos
        ? Linking.addEventListener('url', ({ url }) => void collectOnIos(url))
        : AppState.addEventListener('change', (state) => state === 'active' && void collect('')),
    ];
    void (isIos ? collectOnIos(getLinkingURL()) : collect(''));
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  },

  returnToSender() {
    if (Platform.OS !== 'android') return false;
    // Despite its name, this is the system's own Back, which uncovers the app underneath.
    BackHandler.exitApp();
    return true;
  },
};
