import type { Documents } from '@/services/documents/documents';

export interface Entry {
  path: string;
  bytes: Uint8Array;
}

export const textEntry = (path: string, text: string): Entry => ({
  path,
  bytes: new TextEncoder().encode(text),
});

export const LAST_CHECKSUMS = 'checksums/last.sha256';

export const isChecksums = (path: string) => path.startsWith('checksums/');

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

/**
 * Returns a function that makes the `sha256sum` list to follow each group of entries. Every list
 * also covers the one before it, so no group can be dropped or moved unnoticed, and neither side
 * has to remember more than one group.
 */
export function checksumChain(sha256: Documents['sha256']) {
  let previous: Entry[] = [];
  let made = 0;

  async function line({ path, bytes }: Entry) {
    const digest = new Uint8Array(await sha256(bytes));
    return `${digest.reduce((hex, byte) => hex + HEX[byte], '')}  ${path}\n`;
  }

  return async (group: readonly Entry[], isLast: boolean): Promise<Entry> => {
    const lines = await Promise.all([...previous, ...group].map(line));
    const list = textEntry(isLast ? LAST_CHECKSUMS : `checksums/${++made}.sha256`, lines.join(''));
    previous = [list];
    return list;
  };
}
