import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { defaultLayout } from '@/lib/paper/layout';
import { scoresByTag } from '@/lib/paper/score';
import { questions } from '@/services/database/schema/questions';
import { sessions, studyDays } from '@/services/database/schema/sessions';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { setArchived } from '@/services/questions/update-question';

import { gradePaper, undoGrading } from './grading';
import { deletePaper, getPaper, listPapers, savePaper } from './papers';
import { lastLookQuestions, quickPick } from './picks';

let app, a, b, c, draft, marks;
const rows = (table) => app.notebook.read((db) => db.select().from(table));
const everything = () => Promise.all([questions, sessions, studyDays].map(rows));
const grade = (given = marks) => gradePaper(app, { id: draft.id, marks: given });

beforeEach(async () => {
  app = await createTestApp();
  a = await addQuestion(app, { tags: ['limits'] });
  b = await addQuestion(app, { tags: ['limits', 'series'] });
  c = await addQuestion(app);
  draft = {
    id: 'paper',
    title: 'Mock',
    layout: defaultLayout(),
    questionIds: [c, a, b],
    photoIds: [a],
  };
  marks = {
    [a]: { result: 'correct', cause: 'guessed' },
    [b]: { result: 'wrong', cause: 'misread' },
    [c]: { result: 'correct' },
  };
  await savePaper(app, draft);
});

describe('saving', () => {
  it('keeps one paper under one id, as it was last set up', async () => {
    const changed = { ...draft, title: 'Final', questionIds: [b, a] };
    await savePaper(app, changed);
    expect((await getPaper(app, draft.id)).draft).toEqual(changed);
    expect(await listPapers(app)).toMatchObject([{ title: 'Final', total: 2, gradedAt: null }]);
  });

  it.each([
    [{ title: ' ' }, 'titleRequired'],
    [{ questionIds: [] }, 'empty'],
    [{ questionIds: Array.from({ length: 41 }, (_, id) => String(id)) }, 'full'],
    [{ questionIds: ['deleted'] }, 'questionGone'],
  ])('refuses a bad paper %#, and changes nothing', async (changes, reason) => {
    await expect(savePaper(app, { ...draft, ...changes })).rejects.toThrow(reason);
    expect((await getPaper(app, draft.id)).draft).toEqual(draft);
  });
});

describe('grading', () => {
  it('is undone without another paper that was graded at the same instant', async () => {
    await grade();
    const before = await everything();
    await savePaper(app, { ...draft, id: 'again' });
    await gradePaper(app, { id: 'again', marks });
    await undoGrading(app, 'again');
    expect(await everything()).toEqual(before);
  });

  it('counts each item once, however often it is submitted', async () => {
    await Promise.all([grade(), grade()]);
    expect(await rows(sessions)).toMatchObject([
      { questionId: c, origin: 'paper', result: 'correct' },
      { questionId: a, origin: 'paper', result: 'correct', cause: null },
      { questionId: b, origin: 'paper', result: 'wrong', cause: 'misread' },
    ]);
    expect(await rows(studyDays)).toMatchObject([{ reviews: 3, capUsed: 0 }]);
    expect(await listPapers(app)).toMatchObject([
      { correct: 2, total: 3, gradedAt: app.clock.now() },
    ]);

    const { items } = await getPaper(app, draft.id);
    expect(items.map(({ question }) => question.box)).toEqual([1, 1, 0]);
    expect(scoresByTag(items)).toEqual([
      { tag: 'series', correct: 0, total: 1 },
      { tag: 'limits', correct: 1, total: 2 },
    ]);
    await expect(savePaper(app, draft)).rejects.toThrow('graded');
  });

  it('records nothing while the last item is unmarked', async () => {
    const before = await everything();
    await expect(grade({ ...marks, [b]: undefined })).rejects.toThrow('unmarked');
    expect(await everything()).toEqual(before);
  });

  it('is undone without a trace, and gives the marks back', async () => {
    await mark(app, b, 'correct');
    app.clock.advanceDays(1);
    const before = await everything();
    await grade();
    expect(await undoGrading(app, draft.id)).toMatchObject({ [b]: marks[b], [c]: marks[c] });
    expect(await everything()).toEqual(before);
    expect(await listPapers(app)).toMatchObject([{ correct: 0, gradedAt: null }]);
  });

  it('is not undone in part once a question has been reviewed again', async () => {
    await grade();
    await mark(app, c, 'wrong');
    const before = await everything();
    await expect(undoGrading(app, draft.id)).rejects.toThrow('reviewedSince');
    expect(await everything()).toEqual(before);
  });
});

describe('deleting', () => {
  it('a paper keeps its sessions', async () => {
    await grade();
    await deletePaper(app, draft.id);
    expect(await listPapers(app)).toEqual([]);
    expect(await rows(sessions)).toHaveLength(3);
  });

  it('a question leaves the others the numbers that they were printed with', async () => {
    await deleteQuestions(app, [a]);
    expect((await getPaper(app, draft.id)).items.map(({ number }) => number)).toEqual([1, 3]);
  });

  it('a question takes it off the paper, and the last one takes the paper', async () => {
    await deleteQuestions(app, [a]);
    expect((await getPaper(app, draft.id)).draft.questionIds).toEqual([c, b]);
    await deleteQuestions(app, [b, c]);
    expect(await getPaper(app, draft.id)).toBeNull();
  });
});

it('picks chronic questions first, then the most missed, and no archived one', async () => {
  const lastLook = async () => (await lastLookQuestions(app)).map(({ id }) => id);
  expect(await lastLook()).toEqual([]);

  for (const result of 'wrong wrong wrong wrong correct correct correct'.split(' ')) {
    await mark(app, c, result);
  }
  for (let round = 0; round < 3; round++) await mark(app, b, 'wrong');
  expect(await lastLook()).toEqual([b, c]);
  expect(await quickPick(app, 'chronic')).toEqual([b]);
  expect(await quickPick(app, 'weak')).toEqual([b, a]);

  await setArchived(app, { ids: [b], archived: true });
  expect(await lastLook()).toEqual([c]);
});
