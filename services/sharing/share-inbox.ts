export interface SharedFile {
  uri: string;
  mimeType: string;
}

/** A share of text or a link has no files. They can be read only until the promise settles. */
export type ShareReceiver = (files: SharedFile[]) => Promise<void>;

/** What other apps share to this one. */
export interface ShareInbox {
  /** Delivers each share once, including one that launched the app. */
  subscribe(receive: ShareReceiver): () => void;
  /** Hands control back to the app that shared. False where the system has no way to. */
  returnToSender(): boolean;
}
