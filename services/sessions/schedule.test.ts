/** @jest-environment ./dev/testing/time-zone-environment.js */
import fc from 'fast-check';

import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { forecastQueue } from '@/lib/schedule/daily-cap';
import { today } from '@/services/context';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { getQuestion } from '@/services/questions/read-question';
import { setArchived } from '@/services/questions/update-question';

import { dueQueue, readQueueOutlook } from './due-queue';

const queueOf = async (app) =>
  (await app.notebook.read((db) => dueQueue(db, today(app)))).map(({ id }) => id);

/* The reference shares no code with the app: days are whole numbers, and histories are strings. */

const DAY_MS = 86_400_000;
const dayNumber = (instant, timeZone) =>
  Date.parse(new Date(instant).toLocaleDateString('sv', { timeZone })) / DAY_MS;
const dayText = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);

function markReference(question, result, day) {
  question.history += result[0];
  if (result === 'correct' && question.box < 5) question.box += 1;
  if (result === 'wrong') question.box = 0;
  question.due = day + [1, 3, 7, 14, 30, 60][question.box];
  if (/w.*w.*w/.test(question.history.slice(-5))) question.chronic = true;
  if (question.history.endsWith('ccc')) question.chronic = false;
}

const sitting = fc.record({
  hoursLater: fc.integer({ min: 1, max: 140 }),
  results: fc.array(fc.constantFrom('correct', 'correct', 'wrong', 'unsure'), {
    maxLength: 55,
    size: 'max',
  }),
  practice: fc.array(fc.constantFrom('correct', 'correct', 'wrong', 'unsure'), { maxLength: 6 }),
});

describe('random histories agree with a plain reference', () => {
  afterEach(() => setTimeZone(undefined));

  test.each([
    ['the clocks go forward', '2027-03-25T22:30:00Z'],
    ['the clocks go back', '2027-10-28T21:30:00Z'],
  ])('when %s and the learner then moves from Berlin to Seoul', async (_, start) => {
    const histories = fc.array(sitting, { minLength: 8, maxLength: 8 });
    const property = fc.asyncProperty(histories, async (sittings) => {
      let zone = setTimeZone('Europe/Berlin');
      const app = await createTestApp();
      app.clock.set(Date.parse(start));
      const reference = [];
      const capUsed = {};
      for (let n = 0; n < 60; n++) {
        const due = dayNumber(app.clock.now(), zone) + 1;
        reference.push({ id: await addQuestion(app), n, box: 0, due, chronic: false, history: '' });
      }

      for (const [index, { hoursLater, results, practice }] of sittings.entries()) {
        if (index === 5) zone = setTimeZone('Asia/Seoul');
        app.clock.set(app.clock.now() + hoursLater * 3_600_000);
        const day = dayNumber(app.clock.now(), zone);
        const expectedQueue = () =>
          reference
            .filter(({ due }) => due <= day)
            .sort((a, b) => a.due - b.due || a.n - b.n)
            .slice(0, 50 - (capUsed[day] ?? 0));

        for (const [place, question] of expectedQueue().slice(0, results.length).entries()) {
          await mark(app, question.id, results[place]);
          markReference(question, results[place], day);
          capUsed[day] = (capUsed[day] ?? 0) + 1;
        }
        for (const result of practice) {
          await mark(app, reference[0].id, result, { origin: 'manual' });
          markReference(reference[0], result, day);
        }
        expect(await queueOf(app)).toEqual(expectedQueue().map(({ id }) => id));
      }

      for (const { id, box, due, chronic, history } of reference) {
        expect(await getQuestion(app, id)).toMatchObject({
          box,
          chronic,
          dueAt: dayText(due),
          reviewCount: history.length,
          wrongStreakTotal: history.split('w').length - 1,
        });
      }
    });
    await fc.assert(property, { numRuns: 3 });
  });
});

describe('with 70 questions due', () => {
  let app;
  let ids;
  beforeEach(async () => {
    app = await createTestApp();
    ids = [];
    for (let n = 0; n < 70; n++) ids.push(await addQuestion(app));
    app.clock.advanceDays(1);
  });

  test('50 are offered, and the other 20 come first tomorrow', async () => {
    const outlook = await app.notebook.read((db) => readQueueOutlook(db, today(app)));
    expect(forecastQueue(outlook, 3).map(({ count }) => count)).toEqual([50, 20, 0]);

    for (const id of await queueOf(app)) await mark(app, id, 'wrong');
    expect(await queueOf(app)).toEqual([]);
    app.clock.advanceDays(1);
    expect(await queueOf(app)).toEqual([...ids.slice(50), ...ids.slice(0, 30)]);
  });

  test('deleting a reviewed question does not reopen the cap', async () => {
    await mark(app, ids[0], 'correct');
    await deleteQuestions(app, [ids[0]]);
    expect(await queueOf(app)).toHaveLength(49);
  });

  test('archived questions leave the queue', async () => {
    await setArchived(app, { ids: ids.slice(1), archived: true });
    expect(await queueOf(app)).toEqual([ids[0]]);
  });
});
