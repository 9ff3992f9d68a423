import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';

import { backupOf, contentsOf, restoredFrom } from '@/dev/backup/journeys';
import { newBlob } from '@/dev/documents/blob-documents';
import { addQuestion, createTestApp, mark, stubPhoto } from '@/dev/testing/test-app';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { getQuestion } from '@/services/questions/read-question';
import { getSettings } from '@/services/settings/settings';

import { backUp } from './back-up';
import { Cancelled } from './progress';
import { readArchive } from './read-archive';
import { writeArchive } from './write-archive';

let app;
let id;

beforeEach(async () => {
  app = await createTestApp();
  id = await addQuestion(app, { title: '적분 Q3' });
});

const largePhoto = (fill) => ({ ...stubPhoto(fill), file: new Uint8Array(3e6).fill(fill) });

/** Changes how the picked folder behaves, and returns the spy on its file's removal. */
function folderThat(behaves) {
  const discard = jest.fn(async () => undefined);
  const { createInFolder } = app.documents;
  app.documents.createInFolder = async (kind) => {
    const document = await createInFolder(kind);
    return { ...document, ...behaves(document), discard };
  };
  return discard;
}

async function expectNoBackup(discard) {
  expect(discard).toHaveBeenCalled();
  expect(app.documents.delivered).toEqual([]);
  expect((await getSettings(app)).lastBackupAt).toBeNull();
}

test('the system’s tar opens it', async () => {
  const input = await backupOf(app);
  const extract = (path) => execFileSync('tar', ['-xOf', '-', path], { input });
  const { photo } = await getQuestion(app, id);

  expect(JSON.parse(extract('records/questions/1.json'))).toMatchObject([{ title: '적분 Q3' }]);
  const image = extract(`images/${photo.file}`);
  expect([...image]).toEqual([...stubPhoto().file]);
  expect(String(extract('checksums/last.sha256'))).toContain(
    `${createHash('sha256').update(image).digest('hex')}  images/${photo.file}\n`,
  );
  expect(app.documents.delivered[0].name).toBe('regrove-backup-2027-03-10-100000.tar');
  expect((await getSettings(app)).lastBackupAt).toBe(app.clock.now());
});

test('large ink and photos go out in pieces and come back whole', async () => {
  const points = Array.from({ length: 40_000 }, (_, at) => [at / 10, 512.5, 0.55]);
  for (let count = 0; count < 4; count++) {
    const added = await addQuestion(app, { photo: largePhoto(count) });
    await mark(app, added, 'wrong', { strokes: [{ points, color: 'black', width: 2 }] });
  }
  const pieces = [];
  folderThat(({ append }) => ({ append: (bytes) => (pieces.push(bytes.length), append(bytes)) }));

  const restored = await restoredFrom(await backupOf(app));
  expect(await contentsOf(restored)).toEqual(await contentsOf(app));
  expect(Math.max(...pieces)).toBeLessThanOrEqual(4e6);
});

test('an archive holds more than 65,535 entries', async () => {
  const sha256 = async (bytes) => createHash('sha256').update(bytes).digest();
  const bytes = Uint8Array.of(7);
  const entries = Array.from({ length: 66_000 }, (_, at) => ({ path: `images/${at}`, bytes }));
  const document = newBlob('', () => undefined);
  await writeArchive(document, entries, { sha256, mtime: new Date(0) });

  let count = 0;
  const onGroup = async (group) => void (count += group.length);
  await readArchive(await document.readBack(), { sha256, onGroup, advance: async () => undefined });
  expect(count).toBe(66_000);
});

test('a change made meanwhile waits, so the backup is of one moment', async () => {
  for (let count = 0; count < 20; count++) await addQuestion(app);
  const last = await addQuestion(app);
  const before = await contentsOf(app);
  let deletion;
  const { read } = app.files;
  app.files.read = (path) => ((deletion ??= deleteQuestions(app, [last])), read(path));

  const restored = await contentsOf(await restoredFrom(await backupOf(app)));
  await deletion;
  expect([restored.rows.questions, restored.images]).toEqual([
    before.rows.questions,
    before.images,
  ]);
});

test('a photo that is already missing is reported, and the rest is saved', async () => {
  const { photo } = await getQuestion(app, id);
  await app.files.remove(app.notebook.imagePath(photo.file));
  expect(await backUp(app)).toMatchObject({ missingPhotos: 1 });
  expect(await contentsOf(await restoredFrom(await backupOf(app)))).toEqual(await contentsOf(app));
});

test('picking no folder does nothing', async () => {
  app.documents.createInFolder = async () => null;
  expect(await backUp(app)).toBeNull();
  expect((await getSettings(app)).lastBackupAt).toBeNull();
});

describe('it does not count, and its file is removed', () => {
  test('when a photo that is there cannot be read', async () => {
    const discard = folderThat(() => ({}));
    app.files.read = () => Promise.reject(new Error('EIO'));
    await expect(backUp(app)).rejects.toThrow('EIO');
    await expectNoBackup(discard);
  });

  test('when the folder silently loses bytes', async () => {
    const discard = folderThat(({ append }) => ({ append: (bytes) => append(bytes.slice(0, -1)) }));
    await expect(backUp(app)).rejects.toThrow('backup.errors.notVerified');
    await expectNoBackup(discard);
  });

  test('when the folder fills up halfway', async () => {
    for (let count = 0; count < 6; count++) await addQuestion(app, { photo: largePhoto(count) });
    const discard = folderThat(() => ({ append: () => Promise.reject(new Error('ENOSPC')) }));
    await expect(backUp(app)).rejects.toThrow('backup.errors.folderFull');
    await expectNoBackup(discard);
  });

  test('when it is cancelled', async () => {
    const stop = new AbortController();
    const discard = folderThat(({ append }) => ({
      append: (bytes) => (stop.abort(), append(bytes)),
    }));
    await expect(backUp(app, { signal: stop.signal })).rejects.toThrow(Cancelled);
    await expectNoBackup(discard);
  });
});
