import { z } from 'zod';

import type { SharedFile } from './share-inbox';

/*
 * expo-share-intent's own parser prefers Android's `filePath`, which is unescaped, is the same for
 * two files of one name, and can point into storage that we have no permission to read. The
 * content URI has none of these faults, so the payload is read here.
 */
const androidFile = z
  .object({ contentUri: z.string(), mimeType: z.string() })
  .transform(({ contentUri, mimeType }) => ({ uri: contentUri, mimeType }));

const iosFile = z
  .object({ path: z.string(), mimeType: z.string() })
  .transform(({ path, mimeType }) => ({ uri: path, mimeType }));

const payloadSchema = z.object({
  // For a single file, Android puts a stray entry into the list.
  files: z.array(z.union([androidFile, iosFile]).nullable().catch(null)).catch([]),
});

/** Android sends an object, and iOS sends JSON. */
export function readSharedFiles(payload: unknown): SharedFile[] {
  const { files } = payloadSchema.parse(
    typeof payload === 'string' ? JSON.parse(payload) : payload,
  );
  return files.filter((file) => file !== null);
}
