import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { deleteQuestions } from '@/services/questions/delete-questions';
import { undoResult } from '@/services/sessions/results';

import { getForest } from './forest';

test('a tree grows with reviews, shrinks on undo, and outlives its questions', async () => {
  const app = await createTestApp();
  const id = await addQuestion(app);
  await mark(app, id, 'wrong', { origin: 'paper' });
  app.clock.advanceDays(60);
  for (let review = 0; review < 19; review++) await mark(app, id, 'unsure', { origin: 'manual' });
  const twentieth = await mark(app, id, 'correct');
  expect(await getForest(app)).toEqual([
    { month: '2027-03', reviews: 1, stage: 1 },
    { month: '2027-05', reviews: 20, stage: 2 },
  ]);

  await app.notebook.write((db) => undoResult(db, twentieth));
  await deleteQuestions(app, [id]);
  expect((await getForest(app)).at(-1)).toEqual({ month: '2027-05', reviews: 19, stage: 1 });
});
