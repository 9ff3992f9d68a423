import { addQuestion } from './support/add-question';
import { answerDialog, button, field, openSample, shown, text } from './support/app';
import { catchPrints } from './support/printing';
import { expect, expectAccessible, test } from './support/test';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('acceptance 10: a paper is built, printed and graded', async ({ page }) => {
  const printed = await catchPrints(page);
  await page.goto('/');
  await addQuestion(page, { title: 'Photo' });
  await addQuestion(page, { title: 'Sum', text: 'Add $1+2$.', answer: 'three', tags: ['sums'] });
  await addQuestion(page, { title: 'Root', text: 'Find $\\sqrt{4}$.', tags: ['sums'] });

  await page.goto('/papers');
  await button(page, 'New paper').click();
  await button(page, 'Select all').click();
  await expectAccessible(page);
  await button(page, 'Next').click();
  await expect(shown(page, 'preview-page')).toContainText('Add');
  await expectAccessible(page);
  await button(page, 'Print').dblclick({ delay: 60 });
  await expect.poll(() => printed.length).toBe(1);
  await expect(button(page, 'Print')).toBeEnabled();
  expect(printed).toEqual([expect.stringContaining('data:image/jpeg;base64')]);

  await button(page, 'Grade').click();
  await button(page, 'Question 2: Explanation').click();
  await expect(page.getByRole('dialog')).toContainText('three');
  await button(page, 'Close').click();
  await radio(page, 'Question 1: Wrong').click();
  await radio(page, 'Question 2: Wrong').click();
  await shown(page, 'grade-row').nth(1).getByRole('checkbox', { name: 'Misread' }).click();
  await button(page, 'Mark the rest correct').click();
  await expectAccessible(page);
  await button(page, 'Submit').click();
  await expect(shown(page, 'paper-score')).toHaveText('1 / 3');

  await button(page, 'Undo').click();
  await radio(page, 'Question 1: Correct').click();
  await button(page, 'Submit').dblclick({ delay: 60 });
  await expect(shown(page, 'paper-score')).toHaveText('2 / 3');
  await expect(shown(page, 'tag-score')).toHaveText('sums1 / 2');
  await expectAccessible(page);

  await button(page, 'New paper of the missed one').click();
  await expect(shown(page, 'paper-row')).toContainText(['Sum']);

  for (const [title, returns] of [
    ['Root', 'in 3 days'],
    ['Photo', 'in 3 days'],
    ['Sum', 'tomorrow'],
  ]) {
    await page.goto('/library');
    const card = shown(page, 'question-card').filter({ hasText: title });
    await expect(card).toContainText(returns);
    await card.click();
    await expect(text(page, /Test paper\b/)).toHaveCount(1);
  }
  await expect(text(page, 'Misread')).toBeVisible();
});

test('a paper holds 40 questions, in an order of the learner’s choosing', async ({ page }) => {
  await openSample(page, 41);
  await page.goto('/papers/new');
  await button(page, 'Select all').click();
  await expect(text(page, 'the first 40 are selected')).toBeVisible();
  await button(page, 'Select all').click();
  await expect(text(page, 'Remove one to add another')).toBeVisible();

  await button(page, 'Clear').click();
  for (const place of [0, 1, 2]) await shown(page, 'question-card').nth(place).click();
  await button(page, 'Next').click();
  const rows = shown(page, 'paper-row');
  await expect(rows).toHaveCount(3);
  const order = () => button(rows, /Move up/).evaluateAll((all) => all.map((up) => up.ariaLabel));
  const [a, b, c] = await order();

  // A row takes no drag until the list has measured itself, so the whole gesture is retried.
  await expect(async () => {
    await page.mouse.up();
    const dragged = rows.filter({ has: button(page, a) });
    await dragged.getByTestId('drag-handle').hover();
    const target = await shown(page, 'drag-handle').last().boundingBox();
    await page.mouse.down();
    await page.mouse.move(target.x + 22, target.y + 30, { steps: 60 });
    const other = rows.filter({ has: button(page, c) });
    const lead = async () => (await dragged.boundingBox()).y - (await other.boundingBox()).y;
    await expect.poll(lead, { timeout: 3000 }).toBeGreaterThan(40);
  }).toPass({ timeout: 45_000 });
  await page.mouse.up();
  await expect.poll(order).toEqual([b, c, a]);
  await button(page, c).click();
  await expect.poll(order).toEqual([c, b, a]);
  await button(page, 'Shuffle').click();
  await expect.poll(order).not.toEqual([c, b, a]);
  const shuffled = await order();

  await field(page, 'Title').fill(' ');
  await expect(text(page, 'Enter a title.')).toBeVisible();
  await field(page, 'Title').fill('Friday');
  await button(page, 'Save').click();
  await button(page, 'Grade').waitFor();

  await page.goto('/papers');
  await expect(shown(page, 'paper-summary')).toContainText('3 questions');
  await expectAccessible(page);
  await button(page, 'Friday').click();
  await expect.poll(order).toEqual(shuffled);
  await field(page, 'Title').fill('Saturday');
  await button(page, 'Back').click();
  await answerDialog(page, 'Discard');

  await button(page, 'Grade').click();
  await button(page, 'Mark the rest correct').click();
  await button(page, 'Submit').click();
  await button(page, 'Take again').click();
  await expect.poll(order).toEqual(shuffled);
  await button(page, 'Back').click();
  await expect(shown(page, 'paper-summary')).toHaveCount(2);
  await button(shown(page, 'paper-summary').filter({ hasText: 'Grade' }), 'Delete Friday').click();
  await answerDialog(page, 'Delete');
  await expect(shown(page, 'paper-summary')).toHaveText([/3 \/ 3/]);
});
