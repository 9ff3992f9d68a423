import { CANNED_REPLIES } from '@/dev/ai/canned-replies';
import { MADE_UP_KEY, says } from '@/dev/ai/gemini-replies';

import { addQuestion, takeWholePhoto } from './support/add-question';
import { saveKey, startOnQuestion } from './support/ai';
import { answerDialog, button, field, openSample, shown, text } from './support/app';
import { interceptGemini } from './support/gemini';
import { openFirstQuestion } from './support/review';
import { expect, expectAccessible, test } from './support/test';

const TYPED = { title: 'Integral Q3', text: 'Integrate $x e^{2x}$.' };
const HINT = 'Add your Google API key in Settings';

test('acceptance 6: without a key, AI explain is disabled and the hint is shown', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Add question').last().click();
  await takeWholePhoto(page);
  await field(page, 'Title').fill('Integral Q3');
  await expect(page.getByRole('switch', { name: 'Transcribe with AI' })).toHaveCount(0);
  await button(page, 'Save').click();
  await shown(page, 'question-card').click();

  for (const name of ['AI explain', 'Similar problems', 'Transcribe']) {
    await expect(button(page, name)).toBeDisabled();
  }
  await button(page, 'AI explain').click({ force: true });
  await expect(text(page, HINT)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Add key').click();
  await expect(field(page, 'Google API key')).toBeFocused();
  await expect(text(page, '18 or older')).toBeVisible();
  await button(page, 'Save key').click();
  await expect(text(page, 'Paste your key first.')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 7: offline, a question is saved without text and the message is shown', async ({
  page,
}) => {
  const gemini = await interceptGemini(page);
  await page.goto('/settings');
  await saveKey(page, MADE_UP_KEY);

  gemini.reply('offline');
  await addQuestion(page, { title: 'Integral Q3', transcribe: true });
  await expect(text(page, 'No connection – try later')).toBeVisible();
  await expect(shown(page, 'question-card')).toHaveCount(1);
  await expect(text(page, '1 question has no text yet')).toBeVisible();

  await openFirstQuestion(page);
  gemini.reply(says(CANNED_REPLIES.transcribe));
  await button(page, 'Try again').click();
  await expect(text(page, 'Evaluate')).toBeVisible();
});

test('without a key, a tap on Check my working brings up the hint', async ({ page }) => {
  await openSample(page, 10);
  await button(page, 'Start review').click();
  await expect(button(page, 'Check my working')).toBeDisabled();
  await shown(page, 'check-needs-key').click();
  await expect(text(page, HINT)).toBeVisible();
});

test('a key is pasted, tested and removed', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/settings');

  for (const [key, outcome] of [
    [' test-ok\n', 'Your key works.'],
    ['test-rejected', 'Key rejected'],
    ['test-offline', 'No connection – try later'],
  ]) {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), key);
    await button(page, 'Paste').click();
    await expect(field(page, 'Google API key')).toHaveValue(key.trim());
    await button(page, 'Save key').click();
    await button(page, 'Test key').click();
    await expect(text(page, outcome)).toBeVisible();
    await button(page, 'Remove key').click();
    await answerDialog(page, 'Remove key');
    await expect(field(page, 'Google API key')).toBeEmpty();
  }
});

test('a transcript suggests tags, and replaces edited text only when told to', async ({ page }) => {
  await startOnQuestion(page, 'test-ok', { title: 'Integral Q3', transcribe: true });
  await expect(text(page, 'Written by AI')).toBeVisible();
  await button(page, 'Add the tag definite integrals').click();
  await expect(button(page, /^Add the tag/)).toHaveCount(1);
  await expect(text(page, 'definite integrals')).toBeVisible();

  await button(page, 'Edit text').click();
  await page.getByRole('dialog').getByRole('textbox').fill('In my own words');
  await answerDialog(page, 'Save');
  await button(page, 'Transcribe').click();
  await answerDialog(page, 'Cancel');
  await expect(text(page, 'In my own words')).toBeVisible();
  await expect(text(page, 'Written by AI')).toBeHidden();

  await button(page, 'Transcribe').click();
  await answerDialog(page, 'Transcribe');
  await expect(text(page, 'Evaluate')).toBeVisible();
});

test('an explanation starts with its hint, and stays readable without the key', async ({
  page,
}) => {
  await startOnQuestion(page, 'test-ok', TYPED);
  const answer = shown(page, 'ai-answer');
  await button(page, 'AI explain').click();
  await expect(answer).toContainText('Which rule lets you use that?');
  await expect(answer).not.toContainText('integration by parts');
  await button(answer, 'Show steps').click();
  await expect(answer).toContainText('integration by parts');
  await expect(answer).not.toContainText('minus sign');
  await button(answer, 'Show answer').click();
  await expect(answer).toContainText('minus sign');
  await expectAccessible(page);

  await button(page, 'Ask again').click();
  await expect(text(page, '2 of 2')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Remove key').click();
  await answerDialog(page, 'Remove key');
  await openFirstQuestion(page);
  await button(page, 'Earlier explanation').click();
  await button(page, 'Earlier reply').click();
  await expect(text(page, '1 of 2')).toBeVisible();
  await expect(button(page, 'Ask again')).toBeDisabled();
});

test('a similar problem hides its solution and is saved once', async ({ page }) => {
  await startOnQuestion(page, 'test-ok', { ...TYPED, tags: ['parts'] });
  await button(page, 'Similar problems').click();
  await expect(shown(page, 'similar-problem')).toHaveCount(3);

  const problem = shown(page, 'similar-problem').nth(1);
  await expect(problem).not.toContainText('never negative');
  await button(problem, 'Show solution').click();
  await expect(problem).toContainText('never negative');
  await button(problem, 'Save').click({ clickCount: 3, delay: 60 });
  await expect(problem).toContainText('Saved');
  await expectAccessible(page);

  await button(problem, 'Open').click();
  await expect(page.getByRole('heading', { name: 'Distance from a velocity' })).toBeVisible();
  await page.goto('/library');
  await expect(shown(page, 'question-card')).toHaveCount(2);
});

test('a slow call can be cancelled, times out after 30 s, and never holds up a save', async ({
  page,
}) => {
  await page.clock.install();
  await startOnQuestion(page, 'test-slow', { title: 'Integral Q3', transcribe: true });
  await expect(text(page, 'Reading the photo…')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Transcribe')).toBeEnabled();

  await button(page, 'AI explain').click();
  await expect(text(page, 'Working through the question…')).toBeVisible();
  await answerDialog(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.clock.fastForward(60_000);
  await expect(text(page, 'Written by AI')).toBeHidden();

  await button(page, 'AI explain').click();
  await expect(text(page, 'Working through the question…')).toBeVisible();
  await expectAccessible(page);
  await page.clock.fastForward(30_000);
  await expect(text(page, 'The request timed out')).toBeVisible();
  await answerDialog(page, 'Try again');
  await expect(text(page, 'Working through the question…')).toBeVisible();
});
