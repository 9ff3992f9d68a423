import '@/dev/native/file-system';
import { keychain } from '@/dev/native/secure-store';
import { nativeDatabases } from '@/dev/native/sqlite';

import { File, Paths } from 'expo-file-system';

import { deviceDatabases } from './database/device-databases';
import { deviceFiles } from './files/device-files';
import { devicePreferences } from './preferences/device-preferences';
import { deviceSecrets } from './secrets/device-secrets';

test('files are written, copied in, listed, measured and removed by relative path', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write(Uint8Array.of(4, 5));
  await deviceFiles.write('drafts/a/one.jpg', Uint8Array.of(1, 2, 3));
  await deviceFiles.write('drafts/two.jpg', Uint8Array.of(9));
  await deviceFiles.copyIn(picked.uri, 'drafts/two.jpg');

  expect([...(await deviceFiles.read('drafts/two.jpg'))]).toEqual([4, 5]);
  expect(await deviceFiles.list('drafts')).toEqual(['a', 'two.jpg']);
  expect(await deviceFiles.size('drafts')).toBe(5);
  expect(new File(await deviceFiles.uri('drafts/two.jpg')).exists).toBe(true);

  await deviceFiles.remove('drafts');
  await deviceFiles.remove('drafts');
  expect(await deviceFiles.list('drafts')).toEqual([]);
  expect(await deviceFiles.size('drafts')).toBeNull();
  await expect(deviceFiles.read('drafts/two.jpg')).rejects.toThrow();
});

test('a write that stops short is a full disk', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, -1));
  });
  await expect(deviceFiles.write('cut.jpg', Uint8Array.of(1, 2))).rejects.toThrow('diskFull');
});

test('a database returns rows as arrays, outlives its connection, and can be removed', async () => {
  const first = await deviceDatabases.open('test.db');
  await first.execute('create table t (a, b)');
  expect(await first.query('insert into t values (?, ?), (?, ?)', [1, '가', 2, null])).toEqual([]);
  await first.close();

  const second = await deviceDatabases.open('test.db');
  expect(await second.query('select * from t', [])).toEqual([
    [1, '가'],
    [2, null],
  ]);
  await second.close();
  await deviceDatabases.remove('test.db');
  expect(nativeDatabases.stored.size).toBe(0);
});

test('preferences keep their types until they are cleared', async () => {
  await devicePreferences.write('pen', { width: 2 });
  expect(await devicePreferences.readAll()).toEqual({ pen: { width: 2 } });
  await devicePreferences.clear();
  expect(await devicePreferences.readAll()).toEqual({});
});

test('the API key is kept in secure storage, for this device only', async () => {
  await deviceSecrets.writeApiKey('a-key');
  expect(await deviceSecrets.readApiKey()).toBe('a-key');
  expect([...keychain.values()]).toEqual([{ value: 'a-key', options: { keychainAccessible: 1 } }]);
  await deviceSecrets.removeApiKey();
  expect(await deviceSecrets.readApiKey()).toBeNull();
});
