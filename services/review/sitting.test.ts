import fc from 'fast-check';

import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { inkPoint } from '@/lib/ink/stroke';
import { RESULTS } from '@/lib/schedule/session';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { setQuestionPhoto, updateQuestion } from '@/services/questions/update-question';

import { getSessionInk, listSessions } from './history';
import { Sitting } from './sitting';
import { endReview, startReview } from './stored-queue';

const line = (y, length = 2) => ({
  points: Array.from({ length }, (_, x) => inkPoint(x, y, 0.5)),
  color: '#141414',
  width: 4,
});

const sqliteOf = (app) => [...app.databases.stored.values()][0];
const fillDisk = (app, isFull) => sqliteOf(app).pragma(`query_only = ${isFull}`);
const settled = (app) => app.notebook.read(async () => undefined);
const titleOf = (sitting) => sitting.state.current?.question.title;

async function reviewing(titles, before = async () => undefined) {
  const app = await createTestApp();
  const ids = [];
  for (const title of titles) ids.push(await addQuestion(app, { title, scope: title }));
  await before(app, ids);
  app.clock.advanceDays(61);
  await startReview(app, { kind: 'due' });
  const events = { onNotebookChange: jest.fn(), onError: jest.fn() };
  async function relaunch() {
    await settled(app);
    return Sitting.resume(await createTestApp(app), events);
  }
  return { app, ids, events, relaunch, sitting: await Sitting.resume(app, events) };
}

test('three taps make one record, and leave the next question unmarked', async () => {
  const { app, ids, sitting } = await reviewing(['A', 'B']);
  sitting.state.current.ink.add(line(1));
  await Promise.all([sitting.mark('correct'), sitting.mark('correct'), sitting.mark('correct')]);
  expect(titleOf(sitting)).toBe('B');

  const [session, ...more] = await listSessions(app, ids[0]);
  expect([session, more]).toMatchObject([{ result: 'correct', origin: 'review' }, []]);
  expect(await getSessionInk(app, session.id)).toEqual({ strokes: [line(1)], questionText: null });
  expect(await listSessions(app, ids[1])).toEqual([]);
});

test('marks on a typed question keep the words that they were made on', async () => {
  const retype = (app, id, text) => updateQuestion(app, { id, changes: { text } });
  const { app, ids, sitting } = await reviewing(['A'], async (app, [id]) => {
    await retype(app, id, 'Find x.');
    await setQuestionPhoto(app, { id, role: 'question', photo: null });
  });
  const underline = { ...line(80), points: [inkPoint(-1000, 80, 0.5)] };
  sitting.state.current.ink.add(underline);
  await sitting.mark('correct');
  await retype(app, ids[0], 'Given that x > 0, find x.');

  const [{ id }] = await listSessions(app, ids[0]);
  expect(await getSessionInk(app, id)).toEqual({ strokes: [underline], questionText: 'Find x.' });
});

test('a result followed by its undo changes nothing', async () => {
  const result = fc.constantFrom(...RESULTS);
  const everyRow = (app) =>
    sqliteOf(app)
      .prepare(`select name from sqlite_master where type = 'table'`)
      .all()
      .map(({ name }) => [name, sqliteOf(app).prepare(`select * from ${name}`).all()]);

  await fc.assert(
    fc.asyncProperty(fc.array(result), result, fc.nat(3), async (history, misTap, strokes) => {
      const { app, sitting } = await reviewing(['A'], async (app, [id]) => {
        for (const earlier of history) await mark(app, id, earlier);
      });
      const { current } = sitting.state;
      for (let y = 0; y < strokes; y++) current.ink.add(line(y));
      await Promise.all([current.saveDraft(), settled(app)]);
      const before = everyRow(app);

      await sitting.mark(misTap);
      expect(everyRow(app)).not.toEqual(before);
      await sitting.undo();
      expect(everyRow(app)).toEqual(before);
      expect(sitting.state.current.ink.strokes).toEqual(current.ink.strokes);
    }),
    { numRuns: 40 },
  );
});

test('a relaunch resumes the same question with its ink, after results and skips', async () => {
  const { ids, sitting, relaunch } = await reviewing(['A', 'B', 'C']);
  await sitting.mark('wrong', 'misread');
  await sitting.skip();
  const { ink } = sitting.state.current;
  for (const y of [1, 2, 3]) ink.add(line(y));
  ink.erase((stroke) => stroke.points[0][1] === 2);
  ink.clear();
  ink.undo();

  const { state } = await relaunch();
  expect(state.queue).toMatchObject({
    waiting: [ids[2], ids[1]],
    marked: [{ questionId: ids[0], result: 'wrong', cause: 'misread' }],
  });
  expect(state.current.ink.strokes).toEqual([line(1), line(3)]);
});

test('starting afresh leads with the question that was cut short, until the review is left', async () => {
  const { app, sitting, relaunch } = await reviewing(['A', 'B']);
  await sitting.skip();
  await startReview(app, { kind: 'due' });
  expect(titleOf(await relaunch())).toBe('B');
  await endReview(app);
  await startReview(app, { kind: 'due' });
  expect(titleOf(await relaunch())).toBe('A');
});

test('a resumed review leaves out what was deleted or graded meanwhile', async () => {
  const { app, ids, relaunch } = await reviewing(['A', 'B', 'C']);
  await deleteQuestions(app, [ids[0]]);
  await mark(app, ids[1], 'correct', { origin: 'paper' });
  expect((await relaunch()).state.queue.waiting).toEqual([ids[2]]);
});

test('only the due queue has the origin review, and an empty choice is refused', async () => {
  const { app, ids, relaunch } = await reviewing(['A', 'B']);
  const queueOf = async (source) => {
    await startReview(app, source);
    return (await relaunch()).state.queue;
  };
  const onlyB = (origin) => ({ origin, waiting: [ids[1]] });
  expect(await queueOf({ kind: 'due', scope: 'B' })).toMatchObject(onlyB('review'));
  expect(await queueOf({ kind: 'picked', ids: ['gone', ids[1]] })).toMatchObject(onlyB('manual'));
  const matching = { kind: 'matching', filter: { scope: 'B' }, sort: 'due' };
  expect(await queueOf(matching)).toMatchObject(onlyB('manual'));
  await expect(queueOf({ kind: 'picked', ids: [] })).rejects.toThrow('nothingToReview');
});

test('a failed save brings the question back with its ink, and loses no stroke', async () => {
  const { app, ids, events, sitting, relaunch } = await reviewing(['A', 'B']);
  fillDisk(app, true);
  sitting.state.current.ink.add(line(1));
  await sitting.mark('correct');
  expect(events.onError).toHaveBeenCalledTimes(2);
  expect([titleOf(sitting), sitting.state.queue.marked]).toEqual(['A', []]);
  expect(await listSessions(app, ids[0])).toEqual([]);

  fillDisk(app, false);
  sitting.state.current.ink.add(line(2));
  expect((await relaunch()).state.current.ink.strokes).toEqual([line(1), line(2)]);
});

test('a full sheet is saved with all that it took', async () => {
  const { app, sitting } = await reviewing(['A']);
  const { ink, sessionId } = sitting.state.current;
  while (!ink.isFull) ink.add(line(1, 5000));
  await sitting.mark('unsure');
  expect(JSON.stringify((await getSessionInk(app, sessionId)).strokes)).toBe(
    JSON.stringify(ink.strokes),
  );
});

test('solving time leaves out the background and carries over a relaunch', async () => {
  const { app, ids, sitting, relaunch } = await reviewing(['A']);
  const pass = (ms) => app.clock.set(app.clock.now() + ms);
  const { current } = sitting.state;
  current.takeUp();
  current.ink.add(line(1));
  await settled(app);
  pass(20_000);
  current.putAside();
  pass(3_600_000);

  const resumed = await relaunch();
  resumed.state.current.takeUp();
  pass(5_000);
  await resumed.mark('correct', 'concept');
  expect(await listSessions(app, ids[0])).toMatchObject([{ durationMs: 25_000, cause: null }]);
});

test('a cause can be noted after the result', async () => {
  const { app, ids, sitting } = await reviewing(['A']);
  await sitting.mark('wrong');
  await sitting.noteCause(sitting.state.queue.marked[0].sessionId, 'time');
  expect(sitting.state.queue.marked).toMatchObject([{ cause: 'time' }]);
  expect(await listSessions(app, ids[0])).toMatchObject([{ cause: 'time' }]);
});

test('steady work is timed in full, and a night on the open sheet is not', async () => {
  const { app, sitting } = await reviewing(['A']);
  const { current } = sitting.state;
  current.takeUp();
  for (const y of [1, 2, 3]) {
    app.clock.set(app.clock.now() + 15 * 60_000);
    current.ink.add(line(y));
  }
  app.clock.advanceDays(1);
  await sitting.mark('correct');
  expect(sitting.state.queue.marked).toMatchObject([{ durationMs: (45 + 20) * 60_000 }]);
});
