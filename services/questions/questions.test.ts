import { addQuestion, createTestApp, mark, stubPhoto } from '@/dev/testing/test-app';
import { aiResults } from '@/services/database/schema/ai';
import { paperItems, papers } from '@/services/database/schema/papers';

import { deleteQuestions } from './delete-questions';
import { findQuestionIds } from './find-questions';
import { listTags } from './labels';
import { addTag, deleteTag, renameTag } from './manage-tags';
import { getQuestion } from './read-question';
import { setQuestionPhoto, updateQuestion } from './update-question';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

function tablesWithRows() {
  const [database] = app.databases.stored.values();
  const names = database
    .prepare(`select name from sqlite_master where type = 'table'`)
    .pluck()
    .all();
  return names.filter((name) => database.prepare(`select 1 from ${name}`).get());
}

const images = () => [...app.files.contents.keys()].filter((path) => path.endsWith('.jpg'));

test('saving three times under one id makes one question', async () => {
  await Promise.all([1, 2, 3].map(() => addQuestion(app, { id: 'one' })));
  expect(await findQuestionIds(app, { filter: {}, sort: 'newest' })).toEqual(['one']);
  expect(images()).toHaveLength(3);
});

test('a refused save leaves nothing behind', async () => {
  await expect(addQuestion(app, { title: ' ' })).rejects.toThrow('titleRequired');
  expect(tablesWithRows()).toEqual([]);
  expect(images()).toEqual([]);
});

test('a question always keeps a photo or text', async () => {
  await expect(addQuestion(app, { photo: null })).rejects.toThrow('photoOrText');
  const typed = await addQuestion(app, { photo: null, text: '2 + 2' });
  await expect(updateQuestion(app, { id: typed, changes: { text: '' } })).rejects.toThrow(
    'photoOrText',
  );
  const photographed = await addQuestion(app);
  await expect(
    setQuestionPhoto(app, { id: photographed, role: 'question', photo: null }),
  ).rejects.toThrow('photoOrText');
});

test('replacing a photo removes the old files', async () => {
  const id = await addQuestion(app);
  await setQuestionPhoto(app, { id, role: 'question', photo: stubPhoto(9) });
  const { photo } = await getQuestion(app, id);
  expect(await app.files.read(app.notebook.imagePath(photo.file))).toEqual(stubPhoto(9).file);
  expect(images()).toHaveLength(3);
});

test('a text becomes the learner’s only when they change it', async () => {
  const id = await addQuestion(app, { text: 'x', textSource: 'ai' });
  await updateQuestion(app, { id, changes: { title: 'New', text: 'x' } });
  expect((await getQuestion(app, id)).textSource).toBe('ai');
  await updateQuestion(app, { id, changes: { text: 'y' } });
  expect((await getQuestion(app, id)).textSource).toBe('learner');
});

test('deleting leaves no row or file behind, apart from the forest’s count', async () => {
  const questionId = await addQuestion(app, { tags: ['a'], explanationPhoto: stubPhoto() });
  await mark(app, questionId, 'wrong', {
    strokes: [{ points: [[1, 1, 1]], color: '#000', width: 2 }],
  });
  await app.notebook.write(async (db) => {
    await db
      .insert(aiResults)
      .values({ id: 'r', questionId, kind: 'explain', createdAt: 0, content: '{}' });
    await db.insert(papers).values({ id: 'p', title: 'Paper', layout: {}, createdAt: 0 });
    await db.insert(paperItems).values({ paperId: 'p', questionId, position: 0 });
  });

  await deleteQuestions(app, [questionId]);
  expect(tablesWithRows()).toEqual(['study_days']);
  expect(images()).toEqual([]);
});

describe('tags', () => {
  let first;
  let second;
  const tagsOf = async (id) => (await getQuestion(app, id)).tags;
  const search = (words) => findQuestionIds(app, { filter: { search: words }, sort: 'due' });

  beforeEach(async () => {
    first = await addQuestion(app, { tags: ['Limits', 'series'] });
    second = await addQuestion(app, { tags: ['#limits'] });
  });

  test('keep their first spelling', async () => {
    expect(await listTags(app)).toEqual([
      { name: 'Limits', count: 2 },
      { name: 'series', count: 1 },
    ]);
  });

  test('can be renamed, if only in case', async () => {
    await renameTag(app, { from: 'Limits', to: 'LIMITS' });
    expect(await tagsOf(second)).toEqual(['LIMITS']);
    await renameTag(app, { from: 'limits', to: '극한' });
    expect(await tagsOf(first)).toEqual(['극한', 'series']);
    expect(await search('극한')).toEqual([first, second]);
  });

  test('merge when one takes the other’s name', async () => {
    await renameTag(app, { from: 'Limits', to: 'series' });
    expect(await listTags(app)).toEqual([{ name: 'series', count: 2 }]);
  });

  test('can be deleted without their questions', async () => {
    await deleteTag(app, 'Limits');
    expect([await tagsOf(first), await tagsOf(second)]).toEqual([['series'], []]);
    expect(await search('limits')).toEqual([]);
  });

  test('go on a whole selection, or on none of it if one question is full', async () => {
    const full = await addQuestion(app, { tags: Array.from({ length: 20 }, (_, n) => `t${n}`) });
    await expect(addTag(app, { ids: [second, full], name: 'new' })).rejects.toThrow('tagCount');
    await addTag(app, { ids: [first, second], name: 'Series' });
    expect([await tagsOf(first), await tagsOf(second)]).toEqual([
      ['Limits', 'series'],
      ['Limits', 'series'],
    ]);
  });
});
