import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { setArchived } from '@/services/questions/update-question';

import { questionsOnDay } from './day-questions';
import { getOverview } from './overview';
import { dailyWorkload } from './workload';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

test('goes from empty to caught up to due', async () => {
  expect(await getOverview(app)).toMatchObject({ isEmpty: true, queue: [], nextDue: null });

  const id = await addQuestion(app);
  expect(await getOverview(app)).toMatchObject({
    isEmpty: false,
    queue: [],
    nextDue: '2027-03-11',
  });

  app.clock.advanceDays(1);
  expect((await getOverview(app)).queue).toMatchObject([{ id }]);

  await setArchived(app, { ids: [id], archived: true });
  expect(await getOverview(app)).toMatchObject({ isEmpty: false, queue: [], nextDue: null });
});

test('with 70 due and 50 done, 20 wait for tomorrow', async () => {
  const ids = [];
  for (let added = 0; added < 70; added++) ids.push(await addQuestion(app));
  app.clock.advanceDays(1);
  const listed = async (day) => (await questionsOnDay(app, day)).map(({ card }) => card.id);
  const dueByDay = async () => (await dailyWorkload(app, 3)).map(({ due }) => due);
  expect(await listed('2027-03-11')).toEqual(ids.slice(0, 50));
  expect(await listed('2027-03-12')).toEqual(ids.slice(50));
  expect(await listed('2027-03-13')).toEqual([]);
  expect(await dueByDay()).toEqual([50, 50, 50]);

  for (const id of ids.slice(0, 50)) await mark(app, id, 'correct');
  expect(await getOverview(app)).toMatchObject({ queue: [], waiting: 20, nextDue: '2027-03-12' });
  expect(await dueByDay()).toEqual([0, 20, 20]);
});

test('a day lists what is still due, then each review made', async () => {
  const [first, second] = [await addQuestion(app), await addQuestion(app)];
  app.clock.advanceDays(1);
  await mark(app, first, 'wrong');
  await mark(app, first, 'correct', { origin: 'manual' });
  expect(await questionsOnDay(app, '2027-03-11')).toMatchObject([
    { card: { id: second }, result: null },
    { card: { id: first }, result: 'wrong' },
    { card: { id: first }, result: 'correct' },
  ]);
});
