import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentKind, Documents, NewDocument, StoredDocument } from './documents';
import { sha256 } from './sha256';

const OUTBOX = 'outbox';
/** Modules leave copies of the learner's photos here, location data included. */
const PHOTO_CACHES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print'];
/** A photo that was picked just before Android ended the app is still wanted after the restart. */
const KEEP_PHOTOS_MS = 60 * 60 * 1000;
const READ_ATTEMPTS = 4;
/** Where iOS puts the copy that it makes of every picked file. */
const PICKER_COPY = /\/tmp\/[^/]+-Inbox\/[^/]+$/;

let thisLaunch: string | undefined;

function cached(folderName: string) {
  const folder = new Directory(Paths.cache, folderName);
  return folder.exists ? folder.list() : [];
}

function outboxFile({ name }: DocumentKind): File {
  thisLaunch ??= randomUUID();
  const folder = new Directory(Paths.cache, OUTBOX, thisLaunch, randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name);
}

const share = (file: File, { mimeType }: DocumentKind) => shareAsync(file.uri, { mimeType });

/**
 * On Android, expo-file-system 57 keeps no reference to the descriptor behind a picked file's
 * handle, so any garbage collection may close it. Hence a handle for each read, and a retry.
 */
function readPiece(file: File, offset: number, length: number, attempt = 1): Uint8Array {
  try {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  } catch (error) {
    if (Platform.OS !== 'android' || attempt === READ_ATTEMPTS) throw error;
    return readPiece(file, offset, length, attempt + 1);
  }
}

/** On iOS, `write` appends through a call that raises an Objective-C exception on a full disk. */
function appendPiece(file: File, bytes: Uint8Array): void {
  if (Platform.OS === 'android') return file.write(bytes, { append: true });
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

const stored = (file: File): StoredDocument => ({
  size: file.size,
  read: async (offset, length) => readPiece(file, offset, length),
});

const started = (file: File, deliver: () => Promise<void>): NewDocument => ({
  append: async (bytes) => appendPiece(file, bytes),
  readBack: async () => stored(file),
  deliver,
  discard: async () => file.delete(),
});

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // Each platform has its own code for it, and both use this word.
    if (/cancelled/i.test(String(error))) return null;
    throw error;
  }
}

export const deviceDocuments: Documents = {
  async pick() {
    // Any type, since a backup may have been renamed on its way here.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return {
      ...stored(file),
      async release() {
        if (Platform.OS === 'ios' && PICKER_COPY.test(file.uri)) file.delete();
      },
    };
  },

  async createInFolder({ name, mimeType }) {
    const folder = await pickFolder();
    return folder && started(folder.createFile(name, mimeType), async () => undefined);
  },

  async createForSharing(kind) {
    const file = outboxFile(kind);
    file.create();
    return started(file, () => share(file, kind));
  },

  async shareCopy(sourceUri, kind) {
    const file = outboxFile(kind);
    await new File(sourceUri).copy(file);
    await share(file, kind);
  },

  async clearLeftovers() {
    for (const launch of cached(OUTBOX)) if (launch.name !== thisLaunch) launch.delete();
    for (const photo of PHOTO_CACHES.flatMap(cached)) {
      const age = Date.now() - (photo.info().modificationTime ?? 0);
      if (age > KEEP_PHOTOS_MS) photo.delete();
    }
  },

  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    // The system keeps folders of its own here, which an app may not remove.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
  },

  sha256,
};
