import { CANNED_REPLIES } from '@/dev/ai/canned-replies';
import { MADE_UP_KEY, says } from '@/dev/ai/gemini-replies';

import { addQuestion } from './support/add-question';
import { saveKey } from './support/ai';
import { answerDialog, button, field, moveDays, openTab, shown, text } from './support/app';
import { interceptGemini } from './support/gemini';
import { writeOnPaper } from './support/pen';
import { catchPrints } from './support/printing';
import { finishWith } from './support/review';
import { expect, GEMINI_HOST, test } from './support/test';

test('a learner’s week reaches no host but Gemini’s', async ({ page, context, baseURL }) => {
  test.slow();
  const hosts = new Set();
  context.on('request', (request) => hosts.add(new URL(request.url()).host));
  const printed = await catchPrints(page);
  const gemini = await interceptGemini(page);
  const { transcribe, explain } = CANNED_REPLIES;
  gemini.reply(says(transcribe), says(explain));

  await test.step('add and transcribe a question', async () => {
    await page.goto('/');
    await saveKey(page, MADE_UP_KEY);
    await addQuestion(page, { title: 'Mock 1 Q3', tags: ['integrals'], transcribe: true });
    await field(page, 'Search').fill('evaluate');
    await expect(shown(page, 'question-card')).toHaveCount(1);
  });

  await test.step('miss it on three days', async () => {
    await openTab(page, 'Today');
    for (let day = 0; day < 3; day++) {
      await moveDays(page, 1);
      await button(page, 'Start review').click();
      await writeOnPaper(page);
      await finishWith(page, 'Wrong');
    }
    await openTab(page, 'Report');
    await expect(shown(page, 'weak-tag').first()).toContainText('integrals');
    await openTab(page, 'Forest');
    await expect(shown(page, 'forest-picture')).toBeVisible();
  });

  await test.step('ask for an explanation', async () => {
    await openTab(page, 'Library');
    await shown(page, 'question-card').click();
    await button(page, 'AI explain').click();
    await expect(shown(page, 'ai-answer')).toBeVisible();
  });

  await test.step('print and grade a paper', async () => {
    await page.goto('/papers');
    for (const name of ['New paper', 'Select all', 'Next', 'Print'])
      await button(page, name).click();
    await expect.poll(() => printed.length).toBe(1);
    for (const name of ['Grade', 'Mark the rest correct', 'Submit'])
      await button(page, name).click();
    await expect(shown(page, 'paper-score')).toHaveText('1 / 1');
  });

  await test.step('back up, wipe and restore', async () => {
    await page.goto('/settings');
    const [backup] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Back up').click(),
    ]);
    await button(page, 'Wipe').click();
    await answerDialog(page, 'Wipe');
    await expect(text(page, 'No questions yet')).toBeVisible();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Restore').click(),
    ]);
    await chooser.setFiles(await backup.path());
    await answerDialog(page, 'Restore');
    await expect(shown(page, 'due-count')).toHaveText('0');
    await openTab(page, 'Library');
    await shown(page, 'question-card').click();
    await expect(shown(page, 'schedule')).toContainText('4 reviews');
  });

  // Blob and data URLs have no host.
  hosts.delete('');
  expect(hosts).toEqual(new Set([new URL(baseURL).host, GEMINI_HOST]));
  expect(gemini.requests).toHaveLength(2);
});
