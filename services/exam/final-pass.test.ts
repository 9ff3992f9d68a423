import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { shiftDay } from '@/lib/calendar/day';
import { today } from '@/services/context';
import { setArchived } from '@/services/questions/update-question';
import { updateSettings } from '@/services/settings/settings';
import { getOverview } from '@/services/today/overview';
import { dailyWorkload } from '@/services/today/workload';

import { finalPassQueue } from './final-pass';

const TO_TOP_BOX = ['correct', 'correct', 'correct', 'correct', 'correct'];

let app;
beforeEach(async () => {
  app = await createTestApp();
});

async function add(count, results = TO_TOP_BOX) {
  const ids = [];
  for (let added = 0; added < count; added++) {
    ids.push(await addQuestion(app));
    for (const result of results) await mark(app, ids.at(-1), result, { origin: 'manual' });
  }
  return ids;
}

const examIn = (days) => updateSettings(app, { examDay: shiftDay(today(app), days) });
const finalPass = async () => (await getOverview(app)).exam.finalPass;

test('runs on the 21 days before the exam, and gives each of them a reminder', async () => {
  await add(2);
  await examIn(23);
  expect(await finalPass()).toBeNull();

  const workload = await dailyWorkload(app, 25);
  expect(workload.map((day) => day.finalPass)).toEqual([0, 0, ...Array(20).fill(1), 2, 0, 0]);
  expect(workload.every(({ due }) => due === 0)).toBe(true);
  for (const day of workload) {
    expect(await finalPassQueue(app)).toHaveLength(day.finalPass);
    app.clock.advanceDays(1);
  }
});

test('takes only what would not come back in time, chronic and most missed first', async () => {
  const [plain, seen, archived] = await add(3);
  const [missed] = await add(1, ['wrong', 'wrong', 'wrong', 'wrong', ...TO_TOP_BOX]);
  const neverThreeInARow = TO_TOP_BOX.flatMap((result) => [result, 'unsure']);
  const [chronic] = await add(1, ['wrong', 'wrong', 'wrong', ...neverThreeInARow]);
  const [due] = await add(1, []);
  app.clock.advanceDays(25);
  await mark(app, seen, 'correct', { origin: 'paper' });
  await setArchived(app, { ids: [archived], archived: true });
  await examIn(1);

  expect(await finalPassQueue(app)).toEqual([chronic, missed, plain]);
  expect((await getOverview(app)).queue).toMatchObject([{ id: due }]);
});

test('spreads evenly, offers one share a day, and heals after missed days', async () => {
  await add(20);
  app.clock.advanceDays(25);
  await examIn(10);
  const share = await finalPassQueue(app);
  expect(share).toHaveLength(2);

  await mark(app, share[0], 'correct', { origin: 'manual' });
  expect(await finalPassQueue(app)).toEqual([share[1]]);
  await mark(app, share[1], 'correct', { origin: 'manual' });
  expect(await finalPass()).toMatchObject({ today: 0, doneToday: 2, remaining: 18 });

  app.clock.advanceDays(7);
  expect(await finalPass()).toMatchObject({ today: 6, remaining: 18, shortfall: 0 });
});

test('stays within the room that the due queue leaves, and says what will not fit', async () => {
  await add(15);
  await add(44, []);
  app.clock.advanceDays(25);
  await examIn(1);
  expect(await finalPass()).toMatchObject({ today: 6, remaining: 15, shortfall: 9 });

  for (const { id } of (await getOverview(app)).queue) await mark(app, id, 'correct');
  expect(await finalPass()).toMatchObject({ today: 6, shortfall: 9 });
});

test('takes early the questions that the cap would push past the exam', async () => {
  const ids = await add(56);
  app.clock.advanceDays(58);
  await examIn(3);
  expect(await finalPass()).toMatchObject({ today: 3, remaining: 6, shortfall: 0 });
  expect(await finalPassQueue(app)).toEqual(ids.slice(50, 53));

  for (const id of ids.slice(50, 53)) await mark(app, id, 'correct', { origin: 'manual' });
  expect(await finalPass()).toMatchObject({ today: 0, doneToday: 3, remaining: 3 });
});

test('other practice counts towards the share only if the pass needed that question', async () => {
  const [needed] = await add(20);
  const coming = await add(3, []);
  app.clock.advanceDays(25);
  await examIn(10);

  for (const id of coming) await mark(app, id, 'correct', { origin: 'manual' });
  expect(await finalPass()).toMatchObject({ today: 2, doneToday: 0 });
  await mark(app, needed, 'correct', { origin: 'paper' });
  expect(await finalPass()).toMatchObject({ today: 1, doneToday: 1 });
});
