import { getTableColumns } from 'drizzle-orm';
import { packTar, unpackTar } from 'modern-tar';

import { backupOf, contentsOf, restoreInto } from '@/dev/backup/journeys';
import { sessionOf } from '@/dev/backup/small-notebook';
import { newBlob } from '@/dev/documents/blob-documents';
import { addQuestion, createTestApp } from '@/dev/testing/test-app';
import { BACKUP_LIMITS } from '@/lib/backup/format';
import { saveResult } from '@/services/review/marking';

import { SHAPES } from './check-shapes';
import { exportRecords } from './export-records';
import { Cancelled } from './progress';
import { TABLES } from './tables';
import { writeArchive } from './write-archive';

const bytesOf = (text) => new TextEncoder().encode(text);

let backup;
let app;
let expectUntouched;

beforeAll(async () => {
  const source = await createTestApp();
  const id = await addQuestion(source, { title: 'From the backup' });
  const points = [1, 3, 5, 7].map((x) => [x, x + 1, 0.5]);
  const strokes = [{ points, color: '#000000', width: 2 }];
  await saveResult(source, { ...sessionOf(source, id, 'wrong'), strokes });
  await addQuestion(source, { photo: null, text: 'Text alone' });
  backup = await backupOf(source);
});

beforeEach(async () => {
  app = await createTestApp();
  await addQuestion(app, { title: 'On this device' });
  const storage = () => [...app.files.contents.keys(), ...app.databases.stored.keys()];
  const before = [await contentsOf(app), storage()];
  expectUntouched = async () => expect([await contentsOf(app), storage()]).toEqual(before);
});

async function expectRefusal(file, cause) {
  const confirm = jest.fn();
  await expect(restoreInto(app, file, { confirm })).rejects.toThrow(
    new RegExp(`^backup.errors.(${cause})$`),
  );
  expect(confirm).not.toHaveBeenCalled();
  await expectUntouched();
}

/** The backup, changed and then given checksums that match. */
async function forged(change) {
  const entries = (await unpackTar(backup))
    .map(({ header, data }) => ({ path: header.name, bytes: data }))
    .filter(({ path }) => !path.startsWith('checksums/'));
  const document = newBlob('', () => undefined);
  await writeArchive(document, change(entries), { ...app.documents, mtime: new Date(0) });
  const written = await document.readBack();
  return written.read(0, written.size);
}

const rewritten = (path, from, to) =>
  forged((entries) =>
    entries.map((entry) =>
      entry.path === path
        ? { path, bytes: bytesOf(new TextDecoder().decode(entry.bytes).replace(from, to)) }
        : entry,
    ),
  );

test('says what the backup holds and what it replaces, and changes nothing if declined', async () => {
  const confirm = jest.fn(async () => false);
  expect(await restoreInto(app, backup, { confirm })).toBe(false);
  expect(confirm).toHaveBeenCalledWith({
    createdAt: app.clock.now(),
    backup: { questions: 2, reviews: 1, photos: 1, papers: 0 },
    current: { questions: 1, reviews: 0, photos: 1, papers: 0 },
  });
  await expectUntouched();
});

test('removes the replaced notebook', async () => {
  await restoreInto(app, backup);
  expect([...app.databases.stored.keys()]).toEqual(['notebook-2.db']);
  expect(await app.files.size('notebooks/1')).toBeNull();
});

test('can be cancelled while it checks', async () => {
  const stop = new AbortController();
  const { sha256 } = app.documents;
  app.documents.sha256 = (bytes) => (stop.abort(), sha256(bytes));
  await expect(restoreInto(app, backup, { signal: stop.signal })).rejects.toThrow(Cancelled);
  await expectUntouched();
});

test('refuses a backup that is cut short anywhere', async () => {
  for (let length = 0; length < backup.length; length += 256) {
    await expectRefusal(backup.slice(0, length), 'truncated');
  }
  await expectRefusal(backup.slice(0, -1), 'truncated');
});

test('refuses a changed bit in any header or content', async () => {
  // Each 512-byte block begins with a header, content or the end mark, never with padding.
  for (let at = 512; at < backup.length; at += 512) {
    await expectRefusal(backup.with(at, backup[at] ^ 1), 'altered');
  }
});

test('refuses an entry that was dropped, added or moved', async () => {
  const [manifest, first, second, ...rest] = await unpackTar(backup);
  const extra = { header: { name: 'images/extra.jpg', size: 1 }, body: 'x' };
  await expectRefusal(await packTar([manifest, second, ...rest]), 'altered');
  await expectRefusal(await packTar([manifest, second, first, ...rest]), 'altered');
  await expectRefusal(await packTar([manifest, first, second, ...rest, extra]), 'altered');
});

test('refuses files that are not backups', async () => {
  await expectRefusal(bytesOf('PK\x03\x04 some zip file'), 'foreign');
  await expectRefusal(
    await packTar([{ header: { name: 'a.txt', size: 1 }, body: 'a' }]),
    'foreign',
  );
  await expectRefusal(await rewritten('regrove.json', 'regrove-backup', 'other'), 'foreign');

  await exportRecords(app);
  await expectRefusal(await app.documents.delivered[0].blob.arrayBuffer(), 'isExport');
});

test.each(['version', 'schema'])('refuses a newer %s', async (field) => {
  await expectRefusal(await rewritten('regrove.json', `"${field}":`, '$&99'), 'newer');
});

test.each(['../x.jpg', 'images/../../current/9', '/x.jpg', 'images\\..\\x.jpg', 'C:x.jpg'])(
  'refuses an entry at %s',
  async (path) => {
    await expectRefusal(
      await forged((all) => [...all, { path, bytes: bytesOf('x') }]),
      'unsafePath',
    );
  },
);

test('refuses a link, and a row that names an image outside the folder', async () => {
  const [manifest, ...rest] = await unpackTar(backup);
  const link = { header: { name: 'images/a.jpg', size: 0, type: 'symlink', linkname: '../a' } };
  await expectRefusal(await packTar([manifest, link, ...rest]), 'unsafePath');
  for (const name of ['../1/a.jpg', '..', '']) {
    const file = await rewritten('records/photos/1.json', /"file":"[^"]*"/, `"file":"${name}"`);
    await expectRefusal(file, 'unsafePath');
  }
});

test.each([
  ['an unknown result', 'sessions', '"wrong"', '"maybe"'],
  ['a session without its question', 'sessions', '"question_id":"', '$&x'],
  ['text for a number', 'questions', /"box":\d/, '"box":"first"'],
  ['a missing column', 'questions', '"title"', '"name"'],
  ['a day that does not exist', 'questions', /"due_at":"[^"]*/, '"due_at":"2027-02-30'],
  ['an unknown recent result', 'questions', '["wrong"]', '["maybe"]'],
  ['edits without their covers', 'photos', '"covers"', '"lids"'],
  ['a stroke without a width', 'session_ink', '"width"', '"girth"'],
  ['a short point in the middle of a stroke', 'session_ink', '[3,4,0.5]', '[3,4]'],
  ['a point among the strokes', 'session_ink', '{"points"', '[1,2,3],$&'],
  ['broken JSON', 'questions', /\]$/, ''],
])('refuses records with %s', async (_what, table, from, to) => {
  await expectRefusal(await rewritten(`records/${table}/1.json`, from, to), 'altered');
});

test('knows the shape of every JSON column', () => {
  const columns = TABLES.flatMap((table) => Object.values(getTableColumns(table)));
  const unknown = columns.filter((column) => column.dataType === 'json' && !SHAPES.has(column));
  expect(unknown.map(({ name }) => name)).toEqual([]);
});

test('refuses sizes past the limits without reading that far', async () => {
  const bytes = new Uint8Array(BACKUP_LIMITS.entryBytes + 1);
  const file = await forged((all) => [...all, { path: 'images/huge.jpg', bytes }]);
  await expectRefusal(file.slice(0, 8_000_000), 'tooLarge');

  const { pick } = app.documents;
  app.documents.pick = async () => ({ ...(await pick()), size: BACKUP_LIMITS.archiveBytes + 1 });
  await expectRefusal(backup, 'tooLarge');
});

test('refuses when there is too little free space', async () => {
  app.files.freeSpace = async () => 1_000_000;
  await expectRefusal(backup, 'noSpace');
});

test('says so when the file cannot be read, and lets go of it', async () => {
  const release = jest.fn();
  app.documents.pick = async () => ({ size: 9, release, read: () => Promise.reject(new Error()) });
  await expectRefusal(backup, 'unreadable');
  expect(release).toHaveBeenCalled();
});
