import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';
import { getQuestion } from '@/services/questions/read-question';

import { canRetake } from './retake';

test('a photo can be retaken until it is written on, and again once its file is lost', async () => {
  const app = await createTestApp();
  const id = await addQuestion(app);
  await mark(app, id, 'wrong');
  expect(await canRetake(app, id)).toBe(true);

  await mark(app, id, 'wrong', { strokes: [{ points: [[1, 2, 0.5]], color: 'black', width: 2 }] });
  expect(await canRetake(app, id)).toBe(false);

  const { photo } = await getQuestion(app, id);
  await app.files.remove(app.notebook.imagePath(photo.file));
  expect(await canRetake(app, id)).toBe(true);
});
