import sharp from 'sharp';

import { imagePicker, stageGallery } from '@/dev/photos/native-pictures';
import { createTestServices } from '@/dev/testing/test-app';
import { newDraft } from '@/lib/capture/draft';
import { formValues } from '@/lib/capture/form';

import { interruptedCaptures, keepCapture } from './drafts';
import { recoverCapture } from './recover';

async function endedInGallery() {
  const app = createTestServices();
  const create = { width: 60, height: 40, channels: 3, background: 'white' };
  const assets = stageGallery(app.files, [await sharp({ create }).jpeg().toBuffer()]);
  jest
    .spyOn(imagePicker, 'getPendingResultAsync')
    .mockResolvedValueOnce({ canceled: false, assets });
  return app;
}

const keep = (app, fields) =>
  keepCapture(app, {
    draft: newDraft({ id: 'kept', questionId: 'question', typed: true, ...fields }),
    details: formValues({ title: 'Series Q2' }),
    keptAt: 1,
  });

test('a photo picked while the app was ended joins the capture that asked for it', async () => {
  const app = await endedInGallery();
  await keep(app, { role: 'explanation' });

  expect(await recoverCapture(app)).toBe('kept');
  expect(await interruptedCaptures(app)).toMatchObject([
    {
      draft: { step: 'crop', role: 'explanation', sources: [{ width: 60, height: 40 }] },
      details: { title: 'Series Q2' },
    },
  ]);
});

test('a first photo starts a capture, and leaves an older one alone', async () => {
  const app = await endedInGallery();
  await keep(app, { step: 'details' });

  const id = await recoverCapture(app);
  expect(await interruptedCaptures(app)).toMatchObject([
    { draft: { id, step: 'crop', role: 'question' } },
    { draft: { id: 'kept', sources: [] } },
  ]);
  expect(await recoverCapture(app)).toBeNull();
});
