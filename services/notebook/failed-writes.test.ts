import { withFaults } from '@/dev/backup/faults';
import {
  backupOf,
  contentsOf,
  restoredFrom,
  restoreInto,
  whileClosed,
} from '@/dev/backup/journeys';
import { fillSmallNotebook, sessionOf } from '@/dev/backup/small-notebook';
import { addQuestion, createTestApp, stubPhoto } from '@/dev/testing/test-app';
import { describeError } from '@/lib/errors/describe-error';
import { sessions } from '@/services/database/schema/sessions';
import { gradePaper } from '@/services/papers/grading';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { renameTag } from '@/services/questions/manage-tags';
import { setQuestionPhoto, updateQuestion } from '@/services/questions/update-question';
import { saveResult, takeBackResult } from '@/services/review/marking';

import { databaseName } from './generations';
import { sweepImages, sweepLeftovers } from './sweep';
import { wipe } from './wipe';

let start;
let otherBackup;
let ids;

beforeAll(async () => {
  const app = await createTestApp();
  ids = await fillSmallNotebook(app);
  ids.lastSession = (await app.notebook.read((db) => db.select().from(sessions))).at(-1).id;
  start = await backupOf(app);

  await deleteQuestions(app, [ids.integral]);
  await addQuestion(app, { title: 'Only in the other backup', photo: stubPhoto(8) });
  otherBackup = await backupOf(app);
});

const ACTIONS = {
  save: (app) => addQuestion(app, { tags: ['new'], explanationPhoto: stubPhoto(2) }),
  edit: (app) =>
    updateQuestion(app, { id: ids.integral, changes: { title: 'Edited', tags: ['other'] } }),
  'replacing a photo': (app) =>
    setQuestionPhoto(app, { id: ids.integral, role: 'question', photo: stubPhoto(9) }),
  'merging tags': (app) => renameTag(app, { from: 'calculus', to: '적분' }),
  result: (app) => saveResult(app, sessionOf(app, ids.similar, 'correct')),
  'undoing a result': (app) => takeBackResult(app, ids.lastSession),
  grading: (app) =>
    gradePaper(app, {
      id: ids.paper,
      marks: {
        [ids.integral]: { result: 'correct' },
        [ids.similar]: { result: 'wrong', cause: 'time' },
      },
    }),
  delete: (app) => deleteQuestions(app, [ids.integral, ids.similar]),
  restore: (app) => restoreInto(app, otherBackup),
  wipe: (app) => whileClosed(app, () => wipe(app)),
};

/** Runs the action on the same notebook each time, restarts, and returns what is there. */
async function attempt(action, step, fault) {
  const disk = await restoredFrom(start);
  const faults = withFaults(disk);
  const app = await createTestApp(faults.services);

  faults.failAt(step, fault);
  const error = await action(app).then(
    () => null,
    (reason) => reason,
  );

  const restarted = await createTestApp(disk);
  for (let sweep = 0; sweep < 2; sweep++) {
    restarted.clock.advanceDays(2);
    await sweepLeftovers(restarted);
    await sweepImages(restarted);
  }
  return { restarted, error, contents: await contentsOf(restarted), hasFailed: faults.hasFailed() };
}

function expectNoLeftovers({ databases, files, notebook }, { images }) {
  expect([...databases.stored.keys()]).toEqual([databaseName(notebook.generation)]);
  const markers = [
    `notebooks/current/${notebook.generation}`,
    `notebooks/${notebook.generation}.made`,
  ];
  expect([...files.contents.keys()].filter((path) => !markers.includes(path)).sort()).toEqual(
    Object.keys(images).map(notebook.imagePath).sort(),
  );
}

describe.each(['crash', 'full disk'])('with a %s at each write step in turn', (fault) => {
  test.each(Object.entries(ACTIONS))('%s happens wholly or not at all', async (_name, action) => {
    const before = await contentsOf(await restoredFrom(start));
    const after = (await attempt(action, Infinity, fault)).contents;
    expect(after).not.toEqual(before);
    expect(Object.values(after.images)).not.toContain(null);

    let step = 0;
    for (; ; step++) {
      const { restarted, error, contents, hasFailed } = await attempt(action, step, fault);
      if (!hasFailed) break;
      expect([before, after]).toContainEqual(contents);
      expectNoLeftovers(restarted, contents);
      if (!error) expect(contents).toEqual(after);
      else if (fault === 'full disk')
        expect(describeError(error).key).toBe('common.errors.diskFull');
    }
    expect(step).toBeGreaterThan(3);
  });
});

test('a database that really runs out of room says so, and works again once there is some', async () => {
  const app = await restoredFrom(start);
  const before = await contentsOf(app);
  const database = app.databases.stored.get(databaseName(app.notebook.generation));
  const save = () => addQuestion(app, { text: 'x'.repeat(20_000) });

  database.pragma('max_page_count = 1');
  expect(await save().catch(describeError)).toEqual({ key: 'common.errors.diskFull' });
  expect(await contentsOf(app)).toEqual(before);
  expectNoLeftovers(app, before);

  database.pragma('max_page_count = 10000');
  await save();
  expect((await contentsOf(app)).rows.questions).toHaveLength(before.rows.questions.length + 1);
});
