import sharp from 'sharp';

import { CANNED_REPLIES } from '@/dev/ai/canned-replies';
import { candidate, MADE_UP_KEY, overQuota, refuses, says } from '@/dev/ai/gemini-replies';
import { GEMINI_MODELS } from '@/lib/ai/gemini-request';

import { saveKey, startOnQuestion } from './support/ai';
import { answerDialog, button, openSample, shown, text } from './support/app';
import { interceptGemini } from './support/gemini';
import { writeOnPaper } from './support/pen';
import { expect, expectAccessible, GEMINI_HOST, test } from './support/test';

let gemini;
test.beforeEach(async ({ page }) => {
  gemini = await interceptGemini(page);
});

const fromEveryModel = (reply) => GEMINI_MODELS.map(() => reply);

const picturesIn = (request) =>
  request
    .postDataJSON()
    .contents[0].parts.filter((part) => part.inlineData)
    .map((part) => sharp(Buffer.from(part.inlineData.data, 'base64')));

/** Runs in the page. SQLite keeps its files in the origin's private file system. */
async function readDatabaseFiles() {
  async function read(folder) {
    let all = '';
    for await (const entry of folder.values()) {
      all += await (entry.kind === 'file' ? (await entry.getFile()).text() : read(entry));
    }
    return all;
  }
  return read(await navigator.storage.getDirectory());
}

test('the key travels in its header alone, and a reply reopens offline', async ({ page }) => {
  const overheard = [];
  page.on('console', (message) => overheard.push(message.text()));
  page.on('framenavigated', (frame) => overheard.push(frame.url()));
  page.on('request', (request) => overheard.push(request.url(), request.postData()));
  await startOnQuestion(page, ` ${MADE_UP_KEY} `, { title: 'Integral Q3' });

  gemini.reply(refuses(403, 'PERMISSION_DENIED', `Consumer ${MADE_UP_KEY} is suspended.`));
  await button(page, 'AI explain').click();
  await expect(page.getByRole('heading', { name: 'Key rejected' })).toBeVisible();
  await expect(text(page, 'isn’t allowed to use Gemini')).toBeVisible();
  await expectAccessible(page);
  overheard.push(await page.content());

  gemini.reply(refuses(404, 'NOT_FOUND'), says(CANNED_REPLIES.explain));
  await answerDialog(page, 'Try again');
  await expect(shown(page, 'ai-answer')).toContainText('Which rule');

  const request = gemini.requests[2];
  expect(request.url()).toBe(
    `https://${GEMINI_HOST}/v1beta/models/${GEMINI_MODELS[1]}:generateContent`,
  );
  expect(request.headers()['x-goog-api-key']).toBe(MADE_UP_KEY);
  expect(await picturesIn(request)[0].metadata()).toMatchObject({ format: 'jpeg' });

  await page.reload();
  await button(page, 'AI explain').click();
  await expect(shown(page, 'ai-answer')).toContainText('Which rule');
  expect(gemini.requests).toHaveLength(3);

  const database = await page.evaluate(readDatabaseFiles);
  expect(database.includes('Which rule')).toBe(true);
  expect([...overheard, database].some((seen) => seen?.includes(MADE_UP_KEY))).toBe(false);
});

test('Transcribe all shows progress, waits out a rate limit, cancels and resumes', async ({
  page,
}) => {
  await openSample(page, 40);
  await saveKey(page, MADE_UP_KEY);
  await page.goto('/library');
  const offer = text(page, /\d+ questions have no text yet/);
  const count = parseInt(await offer.innerText());
  expect(count).toBeGreaterThan(4);
  const transcript = says(CANNED_REPLIES.transcribe);

  gemini.reply(transcript, ...fromEveryModel(overQuota('Minute', '2s')), transcript, 'never');
  await button(page, 'Transcribe all').click();
  await expect(text(page, 'Waiting for your key’s limit per minute')).toBeVisible();
  await expect(text(page, `Transcribing 3 of ${count}`)).toBeVisible();
  await expectAccessible(page);

  const hungUp = page.waitForEvent('requestfailed');
  await button(page, 'Cancel').click();
  expect(await hungUp).toBe(gemini.requests.at(-1));
  await expect(offer).toContainText(`${count - 2} questions`);

  gemini.reply(candidate('RECITATION'), transcript, ...fromEveryModel(overQuota('Day')));
  await button(page, 'Transcribe all').click();
  await expect(text(page, 'Today’s limit is used up')).toBeVisible();
  await expect(offer).toContainText(`${count - 3} questions`);

  gemini.reply(...Array(count - 3).fill(transcript));
  await button(page, 'Transcribe all').click();
  await expect(text(page, /no text yet|Transcribing/)).toHaveCount(0);
});

test('Check my working sends the ink, and its cause is noted once confirmed', async ({ page }) => {
  await startOnQuestion(page, MADE_UP_KEY, { title: 'Integral Q3', text: 'Integrate $x e^{2x}$.' });
  await button(page, 'Review now').click();
  await expect(button(page, 'Check my working')).toBeDisabled();
  await writeOnPaper(page);

  gemini.reply(says(CANNED_REPLIES.check));
  await button(page, 'Check my working').click();
  await expect(shown(page, 'ai-answer')).toContainText('First wrong step');
  const [{ min, max }] = (await picturesIn(gemini.requests[0])[0].stats()).channels;
  expect(max - min).toBeGreaterThan(150);

  await answerDialog(page, 'Note this cause');
  await expect(text(page, 'Cause noted: Calculation')).toBeVisible();
  await expectAccessible(page);
  await answerDialog(page, 'Close');
  await writeOnPaper(page, [0.1, 0.3], [0.5, 0.4]);
  await button(page, 'Wrong').click();
  await button(page, 'Done').click();

  await button(page, 'Compare').click();
  await button(page, 'Check my working').click();
  await expect(text(page, 'Cause noted: Calculation')).toBeVisible();
  expect(gemini.requests).toHaveLength(1);
});
