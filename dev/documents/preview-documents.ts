import type { DocumentKind, Documents } from '@/services/documents/documents';
import { sha256 } from '@/services/documents/sha256';

import { newBlob, pickedBlob } from './blob-documents';

/** Long enough for the browser to have begun the download. */
const REVOKE_AFTER_MS = 60_000;

const download = (href: string, name: string) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

const createDownload = async ({ name, mimeType }: DocumentKind) =>
  newBlob(mimeType, (blob) => {
    const url = URL.createObjectURL(blob);
    download(url, name);
    setTimeout(() => URL.revokeObjectURL(url), REVOKE_AFTER_MS);
  });

/** Files leave as downloads, and come back through a file input. */
export const previewDocuments: Documents = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      function finish() {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? pickedBlob(file) : null);
      }
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),
  createInFolder: createDownload,
  createForSharing: createDownload,
  shareCopy: async (sourceUri, { name }) => download(sourceUri, name),
  // A download leaves no copy with the app.
  clearLeftovers: async () => undefined,
  clearCaches: async () => undefined,
  sha256,
};
