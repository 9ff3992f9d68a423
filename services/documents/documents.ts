/** A file outside the notebook. It can be far larger than memory, so it is read in pieces. */
export interface StoredDocument {
  size: number;
  /** Fewer bytes than asked for mean that the file ends there. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedDocument extends StoredDocument {
  /** Drops any copy that the system made for us. The learner's own file stays. */
  release(): Promise<void>;
}

export interface NewDocument {
  /** The caller may reuse `bytes` once this has resolved. */
  append(bytes: Uint8Array): Promise<void>;
  /** What has really arrived at the destination. */
  readBack(): Promise<StoredDocument>;
  /** Hands the finished file to the learner. */
  deliver(): Promise<void>;
  discard(): Promise<void>;
}

export interface DocumentKind {
  name: string;
  mimeType: string;
}

/** Files that pass between the app and the learner. A picker that is cancelled gives null. */
export interface Documents {
  pick(): Promise<PickedDocument | null>;
  /** Asks for a folder, and starts a file there without replacing any. */
  createInFolder(kind: DocumentKind): Promise<NewDocument | null>;
  /** Starts a file that `deliver` hands to the share sheet. */
  createForSharing(kind: DocumentKind): Promise<NewDocument>;
  shareCopy(sourceUri: string, kind: DocumentKind): Promise<void>;
  /**
   * Removes what earlier launches shared, and old copies from the camera and the gallery. Another
   * app may still be reading what this launch has shared.
   */
  clearLeftovers(): Promise<void>;
  /** Removes every cached file and image, shared files included. */
  clearCaches(): Promise<void>;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}
