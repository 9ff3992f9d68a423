import type { Documents } from '@/services/documents/documents';
import { sha256 } from '@/services/documents/sha256';

import { pickedBlob } from './blob-documents';
import { clearEarlierDownloads, download, stageDownload } from './staged-download';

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
  createInFolder: stageDownload,
  createForSharing: stageDownload,
  shareCopy: async (sourceUri, { name }) => download(sourceUri, name),
  clearLeftovers: clearEarlierDownloads,
  clearCaches: clearEarlierDownloads,
  sha256,
};
