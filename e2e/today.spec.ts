import { addQuestion } from './support/add-question';
import { button, moveDays, openSample, openTab, shown, text } from './support/app';
import { LANDSCAPE_TABLET } from './support/browser';
import { markAll, startInMarch } from './support/study';
import { expect, expectAccessible, test } from './support/test';

test.beforeEach(({ page }) => startInMarch(page));

test('Today goes from empty to caught up to due, and takes one scope at a time', async ({
  page,
}) => {
  await page.goto('/');
  await expect(text(page, 'No questions yet. Add your first one.')).toBeVisible();
  await expectAccessible(page);

  await addQuestion(page, { title: 'Limits', scope: 'Calculus', text: 'Find the limit.' });
  await addQuestion(page, { title: 'Torts', scope: 'Law', text: 'Who is liable?' });
  await openTab(page, 'Today');
  await expect(shown(page, 'due-count')).toHaveText('0');
  await expect(text(page, 'All caught up')).toBeVisible();
  await expect(text(page, /^next review tomorrow$/)).toBeVisible();
  await expect(text(page, 'Coming on Thursday, March 4 · 2 questions')).toBeVisible();

  await moveDays(page, 1);
  await expect(shown(page, 'due-count')).toHaveText('2');
  await page.getByRole('radio', { name: 'Law · 1' }).click();
  await expect(shown(page, 'queue-preview')).toHaveText([/Torts/]);
  await button(page, 'Start review').click();
  await markAll(page, ['Correct']);
  await button(page, 'Done').click();
  await expect(shown(page, 'queue-preview')).toHaveText([/Limits/]);

  await button(page, 'Thursday, March 4, 1 done, 1 coming').click();
  await expect(shown(page, 'question-row')).toHaveText([/Limits/, /Torts/]);
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, 'Sunday, March 7, 1 coming').click();
  await button(page.getByRole('dialog'), 'Torts').click();
  await expect(page).toHaveURL(/\/question\//);
});

test('a full Today fits a landscape tablet, and leads to papers', async ({ page }) => {
  await openSample(page, 30);
  for (const name of ['Your forest', 'Chronic list', 'Test papers']) {
    const { y, height } = await page.getByRole('link', { name }).boundingBox();
    expect(y + height).toBeLessThan(LANDSCAPE_TABLET.height);
  }
  await expectAccessible(page);

  await button(page, 'Previous month').click();
  await expect(text(page, 'February 2027')).toBeVisible();
  await button(page, 'This month').click();
  await expect(text(page, 'March 2027')).toBeVisible();
  await page.getByRole('link', { name: 'Test papers' }).click();
  await expect(page).toHaveURL(/\/papers$/);
});
