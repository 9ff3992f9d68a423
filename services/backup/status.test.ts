import { addQuestion, createTestApp, mark, stubPhoto } from '@/dev/testing/test-app';
import { byteSize } from '@/lib/backup/byte-size';
import { isNudgeDue } from '@/lib/backup/nudge';
import { today } from '@/services/context';

import { backUp } from './back-up';
import { spaceUsed, unsavedSince } from './status';

test('the nudge comes when work has gone 30 days without a backup', async () => {
  const app = await createTestApp();
  async function isDueAfter(days, dismissedOn = null) {
    app.clock.advanceDays(days);
    return isNudgeDue({ today: today(app), unsavedSince: await unsavedSince(app), dismissedOn });
  }
  expect(await isDueAfter(90)).toBe(false);

  const id = await addQuestion(app);
  expect([await isDueAfter(29), await isDueAfter(1)]).toEqual([false, true]);

  const dismissedOn = today(app);
  expect([await isDueAfter(29, dismissedOn), await isDueAfter(1, dismissedOn)]).toEqual([
    false,
    true,
  ]);

  await backUp(app);
  expect(await isDueAfter(90)).toBe(false);

  await mark(app, id, 'correct');
  expect([await isDueAfter(29), await isDueAfter(1)]).toEqual([false, true]);
});

test('the space used counts the database and the images', async () => {
  const app = await createTestApp();
  const empty = await spaceUsed(app);
  expect(empty).toBe(app.databases.stored.get('notebook-1.db').serialize().length);
  await addQuestion(app, { photo: { ...stubPhoto(), file: new Uint8Array(5000) } });
  expect(await spaceUsed(app)).toBe(empty + 5004);
});

test.each([
  [0, '0 KB'],
  [163_840, '164 KB'],
  [999_600, '1.0 MB'],
  [312_400_000, '312 MB'],
  [4_300_000_000, '4.3 GB'],
])('%d bytes read as %s', (bytes, text) => {
  expect(byteSize(bytes).replace('\u00A0', ' ')).toBe(text);
});
