import { addQuestion } from './support/add-question';
import { answerDialog, button, field, openSample, openTab, shown, text } from './support/app';
import { PHONE, PORTRAIT_TABLET } from './support/browser';
import { expect, expectAccessible, test } from './support/test';

const cards = (page) => shown(page, 'question-card');
const choose = (page, name) => page.getByRole('dialog').getByRole('radio', { name }).click();

async function addThree(page) {
  await page.goto('/');
  await addQuestion(page, { title: '부정적분', scope: 'Maths', tags: ['calculus'], text: '$x^2$' });
  await addQuestion(page, { title: 'Dice', scope: 'Maths', tags: ['odds'], text: 'A 50% chance' });
  await addQuestion(page, { title: 'Torts', scope: 'Law', category: 'Memorise', text: 'Duty' });
  await expect(cards(page)).toHaveCount(3);
}

test('search and filters combine, clear in one tap, and start a review', async ({ page }) => {
  await addThree(page);
  await expectAccessible(page);
  await field(page, 'Search').fill('ㅈㅂ');
  await expect(cards(page)).toHaveText([/부정적분/]);
  await field(page, 'Search').fill('%');
  await expect(cards(page)).toHaveText([/Dice/]);

  await button(page, 'Scope').click();
  await expectAccessible(page);
  await choose(page, 'Law');
  await expect(text(page, 'No questions match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(field(page, 'Search')).toHaveValue('');
  await expect(shown(page, 'result-count')).toHaveText('3 questions');

  await button(page, 'Category').click();
  await choose(page, 'Memorise');
  await expect(cards(page)).toHaveText([/Torts/]);
  await button(page, 'Review these').click();
  await expect(shown(page, 'ink-paper')).toBeVisible();
  await expect(text(page, 'Duty')).toBeVisible();
});

test('a selection is tagged, archived and deleted', async ({ page }) => {
  await addThree(page);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Torts', checked: true }).click();
  await expectAccessible(page);
  await button(page, 'Add tag').click();
  await field(page, 'Tag name').fill('mock 1');
  await answerDialog(page, 'Add tag');
  await expect(text(page, '2 questions tagged')).toBeVisible();
  await field(page, 'Search').fill('mock');
  await expect(cards(page)).toHaveCount(2);

  await button(page, 'Dice').click({ delay: 900 });
  await button(page, 'Archive').click();
  await expect(cards(page)).toHaveText([/부정적분/]);
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await expect(cards(page)).toHaveText([/Dice/]);

  await button(page, 'Select').click();
  await cards(page).click();
  await button(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await button(page, 'Show all questions').click();
  await expect(cards(page)).toHaveText([/Torts/, /부정적분/]);
});

test('tags are renamed, merged and deleted, and the language is remembered', async ({ page }) => {
  await addThree(page);
  await openTab(page, 'Settings');
  await expectAccessible(page);
  await button(page, 'Tag management').click();
  await button(page, 'Rename').first().click();
  await field(page, 'Tag name').fill('analysis');
  await answerDialog(page, 'Rename');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'analysis')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Merge').last().click();
  await choose(page, 'analysis');
  await answerDialog(page, 'Merge');
  await expect(text(page, '2 questions')).toBeVisible();
  await button(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(text(page, 'No tags yet')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Language').click();
  await choose(page, '한국어');
  await page.reload();
  await openTab(page, '문제함');
  await expect(shown(page, 'result-count')).toHaveText('3문제');
});

test('a question is enlarged, given text and deleted', async ({ page }) => {
  await page.goto('/');
  await addQuestion(page, { title: 'Integral Q3' });
  await cards(page).click();
  await expect(shown(page, 'schedule')).toContainText('Due tomorrow');
  await expectAccessible(page);
  const link = page.url();

  await button(page, 'Zoom').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Question photo' })).toBeVisible();
  await answerDialog(page, 'Close');

  await button(page, 'Type the question').click();
  await field(page, 'Question text').fill('Evaluate the integral');
  await button(page, 'Close').click();
  await answerDialog(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit text')).toBeVisible();
  await button(page, 'Add the answer').click();
  await field(page, 'Answer').fill('One half');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit answer')).toBeVisible();
  await page.reload();
  await expect(text(page, 'One half')).toBeVisible();
  await expect(text(page, 'Evaluate the integral')).toBeVisible();

  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('photos, solutions, review history');
  await answerDialog(page, 'Delete');
  await expect(text(page, 'Your library is empty')).toBeVisible();
  await page.goto(link);
  await expect(text(page, 'Question not found')).toBeVisible();
  await button(page, 'Go to Today').click();
  await expect(text(page, 'No questions yet')).toBeVisible();
});

test('the scroll position survives opening a question', async ({ page }) => {
  await openSample(page, 200);
  await openTab(page, 'Library');
  await cards(page).first().waitFor();
  const grid = shown(page, 'question-grid');
  await grid.evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(cards(page).last()).toBeInViewport();
  const offset = await grid.evaluate((list) => list.scrollTop);

  await cards(page).last().click();
  await button(page, 'Back').click();
  await expect(cards(page).last()).toBeInViewport();
  expect(await grid.evaluate((list) => list.scrollTop)).toBe(offset);
  expect(await cards(page).count()).toBeLessThan(80);
});

test('a rotation keeps the cards in view, and a save shows the new one', async ({ page }) => {
  await openSample(page, 300);
  await openTab(page, 'Library');
  const newest = await cards(page).first().getAttribute('aria-label');
  const grid = shown(page, 'question-grid');
  await grid.evaluate((list) => (list.scrollTop = list.scrollHeight * 0.8));
  const topCard = await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid="question-card"]')]
      .find((card) => card.getBoundingClientRect().top > 200)
      ?.getAttribute('aria-label'),
  );

  await page.setViewportSize(PORTRAIT_TABLET);
  await expect(grid).toHaveCSS('width', '756px');
  await expect(button(page, await topCard.jsonValue())).toBeInViewport();

  await addQuestion(page, { title: 'Fresh', text: 'Solve it.' });
  await expect(button(page, 'Fresh')).toBeInViewport();
  await expect(button(page, newest)).toBeInViewport();
});

test('on a phone, a toast keeps clear of the controls below it', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await page.goto('/');
  await addQuestion(page, { title: 'Torts', text: 'Duty' });
  await cards(page).click();
  const action = await button(page, 'Review now').boundingBox();
  await button(page, 'Archive').click();
  const toast = await page
    .getByRole('status')
    .filter({ hasText: 'Question archived' })
    .boundingBox();
  expect(toast.y + toast.height).toBeLessThan(action.y);

  await button(page, 'Back').click();
  await button(page, 'Show archived').click();
  await expect(cards(page)).toHaveText([/Torts/]);
});
