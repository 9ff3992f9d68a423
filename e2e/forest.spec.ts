import { addQuestion } from './support/add-question';
import { button, openTab, shown, text } from './support/app';
import { markAll, startInMarch, studyAfter } from './support/study';
import { expect, expectAccessible, test } from './support/test';

test('acceptance 12: the twentieth review of the month grows a sprout', async ({ page }) => {
  await startInMarch(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/forest');
  await expect(text(page, 'Your first review plants a seed.')).toBeVisible();

  for (const title of ['A', 'B', 'C', 'D']) await addQuestion(page, { title, text: 'Solve it.' });
  for (let day = 0; day < 3; day++) await studyAfter(page, 1, Array(4).fill('Unsure'));
  await studyAfter(page, 1, ['Correct', 'Wrong', 'Wrong', 'Wrong']);
  await studyAfter(page, 1, Array(3).fill('Correct'));
  await openTab(page, 'Forest');
  await expect(shown(page, 'this-month')).toContainText('Seed · 19 reviews1 more to grow a sprout');

  await openTab(page, 'Library');
  await shown(page, 'question-card').first().click();
  await button(page, 'Review now').click();
  await markAll(page, ['Correct']);
  await expect(text(page, 'Your seed has sprouted')).toBeVisible();
  // With reduced motion the sprout is there at once, at its full size.
  const sprout = shown(page, 'growing-tree');
  expect(await sprout.evaluate((view) => getComputedStyle(view).transform)).toBe(
    'matrix(1, 0, 0, 1, 0, 0)',
  );

  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await openTab(page, 'Forest');
  await expect(shown(page, 'forest-month')).toHaveText(['Mar · Sprout20 reviews 40 to next stage']);
  await expectAccessible(page);
});
