import type { SharedFile, ShareInbox, ShareReceiver } from '@/services/sharing/share-inbox';

export interface FakeShares extends ShareInbox {
  /** A share that is sent before the app listens waits for it, as one that launches the app does. */
  send(files: SharedFile[]): Promise<void>;
  /** False behaves as iOS does. */
  canReturn: boolean;
  /** How often control has gone back to the sender. */
  returns: number;
}

export function createFakeShares(): FakeShares {
  const waiting: SharedFile[][] = [];
  let receiver: ShareReceiver | null = null;

  const shares: FakeShares = {
    canReturn: true,
    returns: 0,
    send: async (files) => (receiver ? receiver(files) : void waiting.push(files)),

    subscribe(receive) {
      receiver = receive;
      waiting.splice(0).forEach((files) => void receive(files));
      return () => void (receiver = null);
    },
    returnToSender() {
      if (shares.canReturn) shares.returns += 1;
      return shares.canReturn;
    },
  };
  return shares;
}
