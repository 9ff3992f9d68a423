import type { NewDocument, PickedDocument } from '@/services/documents/documents';

export const pickedBlob = (blob: Blob): PickedDocument => ({
  size: blob.size,
  read: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  release: async () => undefined,
});

export function newBlob(type: string, onDeliver: (blob: Blob) => void): NewDocument {
  const parts: Blob[] = [];
  return {
    append: async (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    readBack: async () => pickedBlob(new Blob(parts)),
    deliver: async () => onDeliver(new Blob(parts, { type })),
    discard: async () => void parts.splice(0),
  };
}
