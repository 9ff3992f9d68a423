import { addQuestion, createTestApp } from '@/dev/testing/test-app';

import { findQuestionIds } from './find-questions';
import { listScopes } from './labels';
import { updateQuestion } from './update-question';

test('spellings of a scope are one scope, which an edit respells', async () => {
  const app = await createTestApp();
  const first = await addQuestion(app, { scope: 'maths II' });
  await addQuestion(app, { scope: 'MATHS Ⅱ' });
  const moved = await addQuestion(app, { scope: 'Law' });
  await updateQuestion(app, { id: moved, changes: { scope: 'Maths ii' } });
  expect(await listScopes(app)).toEqual([{ name: 'maths II', count: 3 }]);

  await updateQuestion(app, { id: first, changes: { scope: 'Maths II' } });
  expect(await listScopes(app)).toEqual([{ name: 'Maths II', count: 3 }]);
});

test('search follows a respelt scope on every question', async () => {
  const app = await createTestApp();
  const id = await addQuestion(app, { scope: '1 mock' });
  await addQuestion(app, { scope: '1 mock' });
  await updateQuestion(app, { id, changes: { scope: '#1 mock' } });
  expect(await findQuestionIds(app, { filter: { search: '#1' }, sort: 'newest' })).toHaveLength(2);
});
