import type { NewDocument } from '@/services/documents/documents';

/** Hands the document over once `write` has finished. A part of one is never left behind. */
export async function deliverWhole(document: NewDocument, write: () => Promise<void>) {
  try {
    await write();
  } catch (error) {
    // The first failure is the one that explains what happened.
    await document.discard().catch(() => undefined);
    throw error;
  }
  await document.deliver();
}
