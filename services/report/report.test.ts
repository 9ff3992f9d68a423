import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { setArchived } from '@/services/questions/update-question';

import { questionsWithCause } from './causes';
import { getReport } from './report';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

async function addWithResults(fields, results) {
  const id = await addQuestion(app, fields);
  for (const result of results) await mark(app, id, result);
  return id;
}

test('a session counts for each tag of its question, for 30 days', async () => {
  await addWithResults({ tags: ['Probability', 'dice'] }, ['wrong', 'unsure']);
  await addWithResults({ tags: ['#probability'] }, ['wrong', 'wrong', 'wrong']);
  await addWithResults({}, ['correct']);

  app.clock.advanceDays(29);
  expect(await getReport(app)).toMatchObject({
    overall: { wrong: 4, total: 6 },
    weaknesses: [{ name: 'Probability', wrong: 4, total: 5 }],
    unranked: [{ name: 'dice', wrong: 1, total: 2 }],
    chronicCount: 1,
  });

  app.clock.advanceDays(1);
  expect(await getReport(app)).toMatchObject({
    overall: { wrong: 0, total: 0 },
    weaknesses: [],
    unranked: [],
    chronicCount: 1,
  });
});

test('causes come from saving and from results, overall and for each weak tag', async () => {
  const old = await addQuestion(app, { cause: 'guessed', tags: ['limits'] });
  await mark(app, old, 'wrong', { cause: 'time' });
  app.clock.advanceDays(30);
  const saved = await addQuestion(app, { cause: 'misread' });
  const archived = await addQuestion(app, { cause: 'misread' });
  await setArchived(app, { ids: [archived], archived: true });
  for (const cause of ['concept', 'misread', 'concept']) await mark(app, old, 'wrong', { cause });

  const report = await getReport(app);
  expect(report.causes).toEqual([
    { cause: 'misread', count: 3 },
    { cause: 'concept', count: 2 },
  ]);
  expect(report.weaknesses[0].causes).toEqual([
    { cause: 'concept', count: 2 },
    { cause: 'misread', count: 1 },
  ]);
  expect(await questionsWithCause(app, 'misread')).toEqual([old, saved]);
  expect(await questionsWithCause(app, 'time')).toEqual([]);
});

test('readiness sorts the active questions of each scope into new, shaky and secure', async () => {
  const thrice = (result) => [result, result, result];
  const scope = 'Law';
  await addWithResults({ scope }, []);
  await addWithResults({ scope }, thrice('correct'));
  await addWithResults({ scope }, ['correct', 'correct']);
  await addWithResults({ scope }, [...thrice('correct'), 'unsure']);
  await addWithResults({ scope }, [...thrice('wrong'), 'correct', 'unsure', 'correct', 'correct']);
  await addWithResults({ scope: 'Algebra' }, thrice('correct'));
  await setArchived(app, { ids: [await addQuestion(app, { scope })], archived: true });

  expect((await getReport(app)).readiness).toEqual([
    { scope, total: 5, new: 1, shaky: 3, secure: 1 },
    { scope: 'Algebra', total: 1, new: 0, shaky: 0, secure: 1 },
  ]);
});
