import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceDocuments } from './device-documents';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'this-launch' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  FileMode: {},
  Paths: {},
}));
jest.mock('expo-image', () => ({}));
jest.mock('expo-sharing', () => ({}));

const KIND = { name: 'backup.tar', mimeType: 'application/x-tar' };

function pick(platform, file) {
  Platform.OS = platform;
  getDocumentAsync.mockResolvedValue({ assets: [file] });
  File.mockImplementation(() => file);
  return deviceDocuments.pick();
}

test('a read survives Android closing the descriptor under it', async () => {
  const lost = {
    close: jest.fn(),
    readBytes() {
      throw new Error('Bad file descriptor');
    },
  };
  const sound = { close: jest.fn(), readBytes: (length) => [sound.offset, length] };
  const open = jest.fn().mockReturnValueOnce(lost).mockReturnValueOnce(sound).mockReturnValue(lost);
  const document = await pick('android', { uri: 'content://documents/1', open });

  expect(await document.read(5e9, 64)).toEqual([5e9, 64]);
  expect(sound.close).toHaveBeenCalled();
  await expect(document.read(0, 64)).rejects.toThrow('Bad file descriptor');
});

test.each([
  ['ios', 'file:///Application/1/tmp/app.regrove-Inbox/backup.tar', 1],
  ['ios', 'file:///Shared/File%20Provider%20Storage/backup.tar', 0],
  ['android', 'content://documents/tmp/my-Inbox/backup.tar', 0],
])('only the system’s own copy is ever deleted (%s, %s)', async (platform, uri, deletions) => {
  const file = { uri, delete: jest.fn() };
  await (await pick(platform, file)).release();
  expect(file.delete).toHaveBeenCalledTimes(deletions);
});

test('a cancelled folder picker is no error, and any other failure is', async () => {
  Directory.pickDirectoryAsync = () => Promise.reject(new Error('File picking was cancelled'));
  expect(await deviceDocuments.createInFolder(KIND)).toBeNull();
  Directory.pickDirectoryAsync = () => Promise.reject(new Error('No activity'));
  await expect(deviceDocuments.createInFolder(KIND)).rejects.toThrow('No activity');
});

test('on iOS a full disk fails a write through a handle, which is then closed', async () => {
  Platform.OS = 'ios';
  const handle = {
    close: jest.fn(),
    writeBytes() {
      throw new Error('The volume is out of space');
    },
  };
  Directory.pickDirectoryAsync = async () => ({ createFile: () => ({ open: () => handle }) });
  const document = await deviceDocuments.createInFolder(KIND);
  await expect(document.append(Uint8Array.of(1))).rejects.toThrow('out of space');
  expect(handle.close).toHaveBeenCalled();
});

test('leftovers go, apart from what this launch shared and photos that were just picked', async () => {
  const deleted = [];
  const entry = (name, modificationTime) => ({
    name,
    info: () => ({ modificationTime }),
    delete: () => deleted.push(name),
  });
  const folders = {
    outbox: [entry('earlier-launch'), entry('this-launch')],
    ImagePicker: [entry('old.jpg', 1), entry('new.jpg', Date.now())],
  };
  Directory.mockImplementation((_cache, name) => ({
    exists: name in folders,
    list: () => folders[name],
    create: jest.fn(),
  }));
  File.mockImplementation(() => ({ create: jest.fn() }));

  await deviceDocuments.createForSharing(KIND);
  await deviceDocuments.clearLeftovers();
  expect(deleted).toEqual(['earlier-launch', 'old.jpg']);
});
