/** @jest-environment ./dev/testing/time-zone-environment.js */
import fc from 'fast-check';

import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { dayOf, shiftDay } from '@/lib/calendar/day';
import { timeOfDayAt } from '@/lib/reminders/time-of-day';
import { RESULTS } from '@/lib/schedule/session';
import { today } from '@/services/context';
import { setArchived } from '@/services/questions/update-question';
import { updateSettings } from '@/services/settings/settings';
import { getOverview } from '@/services/today/overview';

import { missingPermission } from './missing-permission';
import { rebuildReminders } from './rebuild-reminders';

async function permittedApp() {
  const app = await createTestApp();
  app.notifier.status = 'granted';
  return app;
}

async function rebuilt(app) {
  await rebuildReminders(app);
  return app.notifier.scheduled.map(
    ({ time, count }) => `${dayOf(time)} ${timeOfDayAt(time)} ${count}`,
  );
}

beforeEach(() => setTimeZone('Europe/Berlin'));
afterAll(() => setTimeZone());

const step = fc.record({
  add: fc.constantFrom(0, 0, 1, 3, 28),
  results: fc.array(fc.constantFrom(...RESULTS, 'correct'), { maxLength: 50, size: 'max' }),
  archive: fc.boolean(),
  days: fc.constantFrom(0, 1, 1, 3, 9),
});

test('the reminder for each day gives the count that Today shows on that day', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 2, maxLength: 7 }),
      fc.option(fc.nat(50), { freq: 2 }),
      async (steps, examIn) => {
        const app = await permittedApp();
        for (const { add, results, archive, days } of steps) {
          app.clock.advanceDays(days);
          for (let added = 0; added < add; added++) await addQuestion(app);
          const ids = (await getOverview(app)).queue.map(({ id }) => id);
          for (const [index, id] of ids.slice(0, results.length).entries())
            await mark(app, id, results[index]);
          if (archive) await setArchived(app, { ids: ids.slice(-1), archived: true });
        }
        const examDay = examIn === null ? null : shiftDay(today(app), examIn);
        await updateSettings(app, { notifyTime: '20:30', examDay });
        const reminders = await rebuilt(app);

        const shown = [];
        for (let ahead = 0; ahead < 120 && shown.length < 60; ahead++) {
          const { queue, exam } = await getOverview(app);
          const count = queue.length || exam?.finalPass?.today;
          if (count) shown.push(`${today(app)} 20:30 ${count}`);
          app.clock.advanceDays(1);
        }
        expect(reminders).toEqual(shown);
      },
    ),
    { numRuns: 12 },
  ));

test('one question brings 60 daily reminders at 08:00, across a change of the clocks', async () => {
  const app = await permittedApp();
  expect(await rebuilt(app)).toEqual([]);
  await addQuestion(app);
  expect(await rebuilt(app)).toEqual(
    Array.from({ length: 60 }, (_, ahead) => `${shiftDay('2027-03-11', ahead)} 08:00 1`),
  );
});

test('today has a reminder only while its time is still to come', async () => {
  const app = await permittedApp();
  await addQuestion(app);
  app.clock.advanceDays(1);
  expect((await rebuilt(app))[0]).toBe('2027-03-12 08:00 1');
  await updateSettings(app, { notifyTime: '10:01' });
  expect((await rebuilt(app))[0]).toBe('2027-03-11 10:01 1');
});

test('reminders keep their local time in a new time zone', async () => {
  const app = await permittedApp();
  await addQuestion(app);
  await rebuilt(app);
  setTimeZone('Asia/Seoul');
  expect((await rebuilt(app))[0]).toBe('2027-03-11 08:00 1');
});

test('a day with only final-pass work has its reminder, and so does one 60 days off', async () => {
  const app = await permittedApp();
  const id = await addQuestion(app);
  for (let box = 0; box < 5; box++) await mark(app, id, 'correct');
  expect((await rebuilt(app))[0]).toBe('2027-05-09 08:00 1');

  await updateSettings(app, { examDay: '2027-04-10' });
  expect(await rebuilt(app)).toContain('2027-04-09 08:00 1');
  expect(app.notifier.scheduled[0].queue).toBe('finalPass');
});

test('overlapping rebuilds leave no duplicates, and one that fails is made up for', async () => {
  const app = await permittedApp();
  await addQuestion(app);
  jest.spyOn(app.notifier, 'schedule').mockRejectedValueOnce(new Error('Busy'));
  await expect(rebuildReminders(app)).rejects.toThrow('Busy');

  await Promise.all([
    rebuildReminders(app),
    addQuestion(app).then(() => rebuildReminders(app)),
    rebuildReminders(app),
  ]);
  expect(app.notifier.scheduled.map(({ count }) => count)).toEqual(Array(60).fill(2));
});

test('the switch and a withdrawn permission each cancel every reminder', async () => {
  const app = await permittedApp();
  await addQuestion(app);
  await rebuilt(app);
  await updateSettings(app, { notifyOn: false });
  expect(await rebuilt(app)).toEqual([]);
  await updateSettings(app, { notifyOn: true });
  expect(await rebuilt(app)).toHaveLength(60);
  app.notifier.status = 'denied';
  expect(await rebuilt(app)).toEqual([]);
});

test('permission is wanted only with a question to review and reminders on', async () => {
  const app = await createTestApp();
  expect(await missingPermission(app)).toBeNull();
  await addQuestion(app);
  expect(await missingPermission(app)).toBe('askable');
  app.notifier.status = 'denied';
  expect(await missingPermission(app)).toBe('denied');
  await updateSettings(app, { notifyOn: false });
  expect(await missingPermission(app)).toBeNull();
});
