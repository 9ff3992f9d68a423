import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { backupOf, restoredFrom } from '@/dev/backup/journeys';
import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { CAUSES, RESULTS } from '@/lib/schedule/session';
import { questions, questionTags } from '@/services/database/schema/questions';
import { ALL_TAGS, reportCounts } from '@/services/database/schema/report';
import { sessions } from '@/services/database/schema/sessions';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { deleteTag, renameTag } from '@/services/questions/manage-tags';
import { updateQuestion } from '@/services/questions/update-question';
import { undoResult } from '@/services/sessions/results';

const rowsOf = (app, table) => app.notebook.read((db) => db.select().from(table));

async function expectTrueCounts(app) {
  const links = await rowsOf(app, questionTags);
  const savings = (await rowsOf(app, questions))
    .filter(({ cause }) => cause)
    .map(({ id, addedOn, cause }) => ({ questionId: id, day: addedOn, cause }));

  const expected = {};
  const zeros = Object.fromEntries(['total', 'wrong', ...CAUSES].map((name) => [name, 0]));
  for (const { questionId, day, result, cause } of [...savings, ...(await rowsOf(app, sessions))]) {
    const own = links.filter((link) => link.questionId === questionId);
    for (const { tagKey } of [{ tagKey: ALL_TAGS }, ...own]) {
      const row = (expected[tagKey + day] ??= { tagKey, day, ...zeros });
      if (result) row.total++;
      if (result === 'wrong') row.wrong++;
      if (cause) row[cause]++;
    }
  }
  const stored = await rowsOf(app, reportCounts);
  expect(Object.fromEntries(stored.map((row) => [row.tagKey + row.day, row]))).toEqual(expected);
}

const STEPS = {
  add: (app, { tags, cause }) => addQuestion(app, { tags, cause }),
  edit: (app, { id, tags, cause }) => updateQuestion(app, { id, changes: { tags, cause } }),
  remove: (app, { id }) => deleteQuestions(app, [id]),
  mark: (app, { id, result, cause }) => mark(app, id, result, { cause }),
  undo: (app, { sessionId }) => app.notebook.write((db) => undoResult(db, sessionId)),
  note: (app, { sessionId, cause }) =>
    app.notebook.write((db) =>
      db.update(sessions).set({ cause }).where(eq(sessions.id, sessionId)),
    ),
  merge: (app, { tags: [from = 'a', to = 'b'] }) => renameTag(app, { from, to }),
  untag: (app, { tags: [name = 'a'] }) => deleteTag(app, name),
  sleep: (app) => app.clock.advanceDays(1),
};

const anyStep = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS), 'mark', 'mark', 'mark'),
  pick: fc.nat(),
  tags: fc.shuffledSubarray(['a', 'b', 'c', 'd']),
  result: fc.constantFrom(...RESULTS),
  cause: fc.constantFrom(null, ...CAUSES),
});

test('the counts agree with a plain recount after every kind of change', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 40 }), async (steps) => {
      const app = await createTestApp();
      for (const step of steps) {
        const all = await rowsOf(app, questions);
        const id = all[step.pick % all.length]?.id;
        const latest = (await rowsOf(app, sessions)).findLast((row) => row.questionId === id);
        await STEPS[id ? step.kind : 'add'](app, { ...step, id, sessionId: latest?.id ?? '' });
        await expectTrueCounts(app);
      }
    }),
    { numRuns: 15 },
  ));

test('a restored notebook is counted once, and goes on counting', async () => {
  const app = await createTestApp();
  const id = await addQuestion(app, { tags: ['a'], cause: 'time' });
  await mark(app, id, 'wrong', { cause: 'concept' });

  const restored = await restoredFrom(await backupOf(app));
  await mark(restored, id, 'correct');
  await expectTrueCounts(restored);
  expect(await rowsOf(restored, reportCounts)).toContainEqual(
    expect.objectContaining({ tagKey: 'a', total: 2, wrong: 1, time: 1, concept: 1 }),
  );
});
