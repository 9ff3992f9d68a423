import { addQuestion } from './support/add-question';
import { button, moveDays, openTab, shown, text } from './support/app';
import { markAll, studyAfter } from './support/study';
import { expect, expectAccessible, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 8: three wrong reviews put a question in the chronic list', async ({ page }) => {
  await addQuestion(page, { title: 'Stubborn', text: 'Solve it.' });
  for (let day = 0; day < 3; day++) await studyAfter(page, 1, ['Wrong']);

  await openTab(page, 'Report');
  await expect(button(page, 'Stubborn')).toContainText('missed 3 times');
  await page.getByRole('link', { name: 'Chronic list, 1' }).click();
  const row = shown(page, 'question-row');
  await expect(row).toHaveAccessibleName(
    'Stubborn, Last results: Wrong, Wrong, Wrong. Needs 3 Correct in a row',
  );
  await expectAccessible(page);

  await button(page, 'Review all').click();
  await markAll(page, ['Correct']);
  await button(page, 'Done').click();
  await expect(row).toContainText('Needs 2 Correct in a row');
});

test('acceptance 9: a weak tag reviews only its questions, most missed first', async ({ page }) => {
  await addQuestion(page, { title: 'Dice', tags: ['probability'], text: 'Roll two.' });
  await addQuestion(page, { title: 'Cards', tags: ['probability'], text: 'Draw one.' });
  await addQuestion(page, { title: 'Area', tags: ['geometry'], text: 'Measure it.' });
  await studyAfter(page, 1, ['Wrong', 'Wrong', 'Correct']);
  await studyAfter(page, 1, ['Wrong', 'Correct']);
  await studyAfter(page, 1, ['Wrong']);

  await openTab(page, 'Report');
  await expect(shown(page, 'weak-tag')).toHaveText([/probability4\/5 wrong80%/]);
  await expect(text(page, 'Not ranked yet')).toBeVisible();
  await expect(button(page, 'geometry · 0/1 wrong')).toBeVisible();
  await expectAccessible(page);

  await shown(page, 'weak-tag').click();
  for (const [position, title] of [
    ['1 of 2', 'Dice'],
    ['2 of 2', 'Cards'],
  ]) {
    await expect(text(page, position)).toBeVisible();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await button(page, 'Correct').click();
  }
  await expect(text(page, 'Review complete')).toBeVisible();
});

test('a cause noted after a miss shows in Report, and reviews its questions', async ({ page }) => {
  await addQuestion(page, { title: 'Signs', text: 'Expand it.', note: 'Mind the minus' });
  await openTab(page, 'Today');
  await moveDays(page, 1);
  await button(page, 'Start review').click();
  await markAll(page, ['Wrong']);
  await page.getByRole('checkbox', { name: 'Calculation' }).click();
  await button(page, 'Done').click();
  await addQuestion(page, { title: 'Unrelated', text: 'Name it.' });

  await openTab(page, 'Report');
  await expect(shown(page, 'cause-bar')).toHaveText([/Calculation1 time100%/]);
  await expect(shown(page, 'scope-readiness')).toHaveText('No scope0 secure1 shaky1 new');
  await shown(page, 'cause-bar').click();
  await button(page, 'Show answer').click();
  await expect(text(page, 'Mind the minus')).toBeVisible();
  await markAll(page, ['Correct']);
});
