import { createTestServices } from '@/dev/testing/test-app';
import { newDraft } from '@/lib/capture/draft';
import { formValues } from '@/lib/capture/form';

import { draftFolder, holdCapture, interruptedCaptures, keepCapture } from './drafts';

const kept = (id, keptAt) => ({
  draft: newDraft({ id, questionId: `question-${id}` }),
  details: formValues({ note: 'x'.repeat(500), newTag: 'lim' }),
  keptAt,
});

test('interrupted captures come back as typed, newest first, and leftovers are removed', async () => {
  const app = createTestServices();
  await keepCapture(app, kept('old', 1));
  await keepCapture(app, kept('new', 2));
  await app.files.write(`${draftFolder('open')}/a.photo`, Uint8Array.of(1));
  await app.files.write(`${draftFolder('left')}/a.photo`, Uint8Array.of(1));
  await app.files.write(`${draftFolder('torn')}/draft.json`, Buffer.from('{"draft":'));

  holdCapture('open');

  const found = await interruptedCaptures(app);

  expect(found).toEqual([kept('new', 2), kept('old', 1)]);
  const folders = await app.files.list('drafts/captures');
  expect(folders.sort()).toEqual(['new', 'old', 'open']);
});
