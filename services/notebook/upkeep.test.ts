import { backupOf, contentsOf, restoreInto, whileClosed } from '@/dev/backup/journeys';
import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';

import { currentGeneration, newGeneration, switchTo } from './generations';
import { openNotebook } from './notebook';
import { setNotebookAside, shareDatabase } from './recovery';
import { sweepImages, sweepLeftovers } from './sweep';
import { wipe } from './wipe';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await mark(app, await addQuestion(app), 'wrong');
});

const databases = () => [...app.databases.stored.keys()];
const has = (path) => app.files.contents.has(path);

async function sweepOnNextDay() {
  app.clock.advanceDays(2);
  await sweepLeftovers(app);
  await sweepImages(app);
}

describe('the sweep', () => {
  test('removes an unnamed image only when it finds it twice, and never a draft', async () => {
    const before = await contentsOf(app);
    const [stray, draft] = [app.notebook.imagePath('stray.jpg'), 'drafts/captures/a/photo.jpg'];
    for (const path of [stray, draft]) await app.files.write(path, Uint8Array.of(1));

    await sweepOnNextDay();
    await sweepImages(app);
    expect(has(stray)).toBe(true);

    await sweepOnNextDay();
    expect([has(stray), has(draft)]).toEqual([false, true]);
    expect(await contentsOf(app)).toEqual(before);
  });

  test('leaves a backup alone while it waits to be confirmed', async () => {
    const backup = await backupOf(app);
    const before = await contentsOf(app);
    let swept;
    await restoreInto(app, backup, {
      async confirm() {
        swept = sweepLeftovers(app);
        await new Promise(setImmediate);
        return true;
      },
    });
    await swept;
    expect(await contentsOf(app)).toEqual(before);
  });
});

describe('a lost pointer', () => {
  const losePointer = () => whileClosed(app, () => app.files.remove('notebooks/current'));

  test.each([
    ['photos', {}],
    ['text alone', { photo: null, text: 'Solve.' }],
  ])('still opens a restored notebook of %s', async (_kind, question) => {
    const source = await createTestApp();
    await addQuestion(source, question);
    await restoreInto(app, await backupOf(source));
    const before = await contentsOf(app);

    await losePointer();
    await sweepOnNextDay();
    await sweepOnNextDay();
    expect(await contentsOf(app)).toEqual(before);
    expect(databases()).toEqual(['notebook-2.db']);
  });

  test('costs nothing when the next restore is cut short either', async () => {
    await restoreInto(app, await backupOf(app));
    const before = await contentsOf(app);
    await losePointer();

    const next = await newGeneration(app.files);
    expect(await currentGeneration(app.files)).toBe(2);
    const write = (path, bytes) =>
      path.endsWith(`current/${next}`) ? Promise.reject(new Error()) : app.files.write(path, bytes);
    await expect(
      whileClosed(app, () => switchTo({ ...app.files, write }, next, [2])),
    ).rejects.toThrow();
    await sweepOnNextDay();
    expect(await contentsOf(app)).toEqual(before);
  });
});

describe('a database that will not open', () => {
  test('is not recreated when its file is gone and its photos are not', async () => {
    await app.notebook.close();
    await app.databases.remove('notebook-1.db');
    await expect(openNotebook(app)).rejects.toThrow('backup.errors.databaseLost');
    await expect(openNotebook(app)).rejects.toThrow('backup.errors.databaseLost');
  });

  test('can be shared, and outlives a restore and the sweep', async () => {
    const backup = await backupOf(app);
    const before = await contentsOf(app);
    const damaged = app.databases.stored.get('notebook-1.db');
    damaged.pragma('user_version = 99');
    const file = damaged.serialize();
    await expect(openNotebook(app)).rejects.toThrow('common.errors.newerNotebook');

    await shareDatabase(app);
    expect(app.documents.sharedCopies).toEqual([await app.databases.uri('notebook-1.db')]);

    await restoreInto(app, backup, { notebook: undefined });
    await sweepOnNextDay();
    expect(await contentsOf(app)).toEqual(before);
    expect(damaged.serialize().equals(file)).toBe(true);
    expect(await app.files.list('notebooks/1')).toHaveLength(3);
  });

  test('can be set aside for an empty notebook', async () => {
    await whileClosed(app, () => setNotebookAside(app));
    await sweepOnNextDay();
    expect((await contentsOf(app)).rows.questions).toEqual([]);
    expect(databases()).toEqual(['notebook-1.db', 'notebook-2.db']);
  });
});

describe('a wipe', () => {
  test('leaves what a fresh install has', async () => {
    await whileClosed(app, () => setNotebookAside(app));
    await addQuestion(app);
    await app.files.write('drafts/captures/a/photo.jpg', Uint8Array.of(1));
    await app.secrets.writeApiKey('secret');
    await app.preferences.write('pen', 'red');
    const cleared = [
      jest.spyOn(app.notifier, 'cancelAll'),
      jest.spyOn(app.documents, 'clearCaches'),
    ];

    await whileClosed(app, () => wipe(app));
    expect(await contentsOf(app)).toEqual(await contentsOf(await createTestApp()));
    expect(databases()).toEqual(['notebook-3.db']);
    expect([...app.files.contents.keys()]).toEqual(['notebooks/3.made', 'notebooks/current/3']);
    expect(await app.secrets.readApiKey()).toBeNull();
    expect(await app.preferences.readAll()).toEqual({});
    for (const spy of cleared) expect(spy).toHaveBeenCalled();
  });

  test('reports a part that failed, having removed the others', async () => {
    app.secrets.removeApiKey = () => Promise.reject(new Error('The keychain is locked'));
    await expect(whileClosed(app, () => wipe(app))).rejects.toThrow('keychain');
    expect(databases()).toEqual(['notebook-2.db']);
  });
});
