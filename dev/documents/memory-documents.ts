import { webcrypto } from 'node:crypto';

import type { DocumentKind, Documents } from '@/services/documents/documents';

import { newBlob, pickedBlob } from './blob-documents';

export interface MemoryDocuments extends Documents {
  /** Every file that reached the learner, oldest first. */
  delivered: { name: string; blob: Blob }[];
  /** The URIs given to `shareCopy`. */
  sharedCopies: string[];
  /** What the file picker gives next. Null is a cancelled picker. */
  toPick: Blob | null;
}

export function createMemoryDocuments(): MemoryDocuments {
  const create = async ({ name, mimeType }: DocumentKind) =>
    newBlob(mimeType, (blob) => documents.delivered.push({ name, blob }));

  const documents: MemoryDocuments = {
    delivered: [],
    sharedCopies: [],
    toPick: null,
    pick: async () => documents.toPick && pickedBlob(documents.toPick),
    createInFolder: create,
    createForSharing: create,
    shareCopy: async (sourceUri) => void documents.sharedCopies.push(sourceUri),
    clearLeftovers: async () => undefined,
    clearCaches: async () => undefined,
    sha256: (bytes) => webcrypto.subtle.digest('SHA-256', bytes),
  };
  return documents;
}
