import { announce } from '@/dev/system/system-events';
import type { ShareInbox } from '@/services/sharing/share-inbox';

import { createFakeShares } from './fake-shares';
import { holdForLaunch, takeLaunchShare } from './launch-share';

const inbox = createFakeShares();

export const shareToOpenApp = (files: readonly File[]): Promise<void> =>
  inbox.send(files.map((file) => ({ uri: URL.createObjectURL(file), mimeType: file.type })));

/** Starts the app afresh, with the share waiting for it. */
export async function shareToClosedApp(files: readonly File[]): Promise<void> {
  await holdForLaunch(files);
  location.assign('/');
}

export const previewShares: ShareInbox = {
  subscribe(receive) {
    void takeLaunchShare().then((files) => files && shareToOpenApp(files));
    return inbox.subscribe(receive);
  },
  returnToSender() {
    announce('returned-to-sender');
    return true;
  },
};
