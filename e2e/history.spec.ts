import { button, field, moveDays, shown, text } from './support/app';
import { boxOf, inkOn, lineOn, pickUpPen, writeOnPaper } from './support/pen';
import { addDueQuestions, finishWith, openFirstQuestion } from './support/review';
import { expect, expectAccessible, test } from './support/test';

const expectInk = (pane, ink, window = 'ink-paper') =>
  expect.poll(() => inkOn(pane.getByTestId(window), ink));
const lineAt = (y) => ({
  left: expect.closeTo(0.1),
  right: expect.closeTo(0.5),
  top: expect.closeTo(y),
});

async function solve(page, color, y) {
  await button(page, 'Review now').click();
  await page.getByRole('radio', { name: color }).click();
  await expectInk(page, 'red').toMatchObject({ pixels: 0 });
  await writeOnPaper(page, [0.1, y], [0.5, y]);
}

test('acceptance 5: the first and latest handwriting stand side by side, dated', async ({
  page,
}) => {
  await page.clock.install({ time: new Date(2027, 2, 9, 10) });
  await addDueQuestions(page, { title: 'Limit', text: 'Find the limit.' });
  await openFirstQuestion(page);
  await button(page, 'Compare').click();
  await expect(text(page, 'No handwriting yet')).toBeVisible();

  await solve(page, 'Red', 0.1);
  const pen = await pickUpPen(page);
  await pen.stroke(await lineOn(shown(page, 'ink-question'), [0.1, 0.1], [0.5, 0.1]));
  await finishWith(page, 'Wrong');
  await expect(text(page, 'One more solution needed')).toBeVisible();
  await moveDays(page, 1);
  await solve(page, 'Black', 0.2);
  await finishWith(page, 'Unsure');
  await moveDays(page, 1);
  await button(page, 'Back').click();
  await solve(page, 'Blue', 0.3);
  await finishWith(page, 'Correct');
  await button(page, 'Compare').click();

  const [left, right] = [shown(page, 'session-pane').first(), shown(page, 'session-pane').nth(1)];
  await expect(left).toContainText(/Mar 10.* · Wrong/);
  await expect(right).toContainText(/Mar 12.* · Correct/);
  const [leftBox, rightBox] = [await boxOf(left), await boxOf(right)];
  expect([rightBox.y, rightBox.x > leftBox.x + leftBox.width]).toEqual([leftBox.y, true]);
  await expectInk(left, 'red').toMatchObject(lineAt(0.1));
  await expectInk(left, 'red', 'ink-question').toMatchObject(lineAt(0.1));
  await expectInk(left, 'blue').toMatchObject({ pixels: 0 });
  await expectInk(right, 'blue').toMatchObject(lineAt(0.3));
  await expectInk(right, 'red').toMatchObject({ pixels: 0 });
  await expectAccessible(page);

  await test.step('a side can be replayed', async () => {
    await page.clock.pauseAt(new Date(2027, 2, 9, 11));
    await button(right, 'Replay').click();
    await page.clock.runFor(17);
    await expectInk(right, 'blue').not.toMatchObject({ right: expect.closeTo(0.5) });
    await page.clock.resume();
    await expect(button(right, 'Replay')).toBeVisible();
    await expectInk(right, 'blue').toMatchObject(lineAt(0.3));
  });

  await test.step('a side can be changed and zoomed', async () => {
    await button(right, /Latest/).click();
    await button(page.getByRole('dialog'), /Unsure/).click();
    await expectInk(right, 'black').toMatchObject(lineAt(0.2));
    await button(left, 'Zoom in').click();
    await expectInk(left, 'red').toMatchObject({ right: expect.closeTo(0.75) });
  });
});

test('marks on a typed question stay on their words after it is edited', async ({ page }) => {
  await addDueQuestions(page, { title: 'Limit', text: 'Find the limit.' });
  await openFirstQuestion(page);
  await button(page, 'Review now').click();
  const pen = await pickUpPen(page);
  await pen.stroke(await lineOn(shown(page, 'ink-question'), [0.05, 0.1], [0.25, 0.1], 2));
  await finishWith(page, 'Wrong');

  await button(page, 'Edit').first().click();
  await field(page, 'Question text').fill('As x grows, what is the limit?');
  await button(page, 'Save').click();
  await button(page, 'Compare').click();
  await expect(shown(page, 'session-pane')).toContainText('Find the limit.');
  await button(page, 'Review now').click();
  await expect(shown(page, 'ink-question')).toHaveText('As x grows, what is the limit?');
});
