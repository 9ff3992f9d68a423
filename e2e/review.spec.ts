import { answerDialog, button, field, openTab, shown, text } from './support/app';
import { PHONE } from './support/browser';
import { boxOf, inkOn, writeOnPaper } from './support/pen';
import { addDueQuestions, finishWith, openFirstQuestion } from './support/review';
import { expect, expectAccessible, test } from './support/test';

const typed = (title, more = {}) => ({ title, text: `Solve ${title.toLowerCase()}.`, ...more });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const inkOnPaper = (page) =>
  expect.poll(async () => (await inkOn(shown(page, 'ink-paper'))).pixels);

test('acceptance 2: the due count is 1, and Start review opens that question', async ({ page }) => {
  await addDueQuestions(page, { title: 'Integral Q3' });
  await expect(shown(page, 'due-count')).toHaveText('1');
  await button(page, 'Start review').click();

  await expect(heading(page, 'Integral Q3')).toBeVisible();
  for (const part of [
    shown(page, 'question-image'),
    shown(page, 'ink-paper'),
    button(page, 'Correct'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
  await expectAccessible(page);
});

test('acceptance 3: Correct moves box 0 to box 1, due in 3 days', async ({ page }) => {
  await addDueQuestions(page, typed('Limit'));
  await button(page, 'Start review').click();
  await expect(button(page, 'Correct')).toContainText('in 3 days');
  await finishWith(page, 'Correct');
  await expect(text(page, 'All caught up')).toBeVisible();

  await page.reload();
  await openFirstQuestion(page);
  await expect(shown(page, 'schedule')).toContainText('Box 1 · 1 review');
  await expect(shown(page, 'schedule')).toContainText('Due in 3 days');
  await expect(shown(page, 'session-row')).toHaveText(/Correct.*Daily review · \d+ s/);
});

test('acceptance 4: Wrong moves box 3 to box 0, due tomorrow', async ({ page }) => {
  await addDueQuestions(page, typed('Limit'));
  await openFirstQuestion(page);
  for (const box of [1, 2, 3]) {
    await button(page, 'Review now').click();
    await finishWith(page, 'Correct');
    await expect(shown(page, 'schedule')).toContainText(`Box ${box}`);
  }
  await button(page, 'Review now').click();
  await finishWith(page, 'Wrong');
  await expect(shown(page, 'schedule')).toContainText('Box 0');
  await expect(shown(page, 'schedule')).toContainText('Due tomorrow');
});

test('three taps on Correct mark one question, and leaving halfway keeps it', async ({ page }) => {
  await addDueQuestions(page, typed('Limit'), typed('Series'));
  await button(page, 'Start review').click();
  const { x, y } = await boxOf(button(page, 'Correct'));

  // The page's timers stand still between taps, so a slow machine cannot space them out.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tap = 0; tap < 3; tap++) {
    await page.mouse.click(x + 40, y + 20);
    await expect(heading(page, 'Series')).toBeVisible();
    await page.clock.runFor(200);
  }
  await page.clock.resume();

  await expect(button(page, 'Correct')).toBeEnabled();
  await expect(shown(page, 'review-position')).toHaveText('2 of 2');
  await button(page, 'Close review').click();
  await expect(shown(page, 'due-count')).toHaveText('1');
});

test('skip, a reload and an undone result all keep the ink with its question', async ({ page }) => {
  await addDueQuestions(page, typed('Limit'), typed('Series'));
  await button(page, 'Start review').click();
  await button(page, 'Skip').click();
  await expect(heading(page, 'Series')).toBeVisible();
  await writeOnPaper(page);
  await inkOnPaper(page).toBeGreaterThan(100);

  await button(page, 'Wrong').click();
  await inkOnPaper(page).toBe(0);
  await writeOnPaper(page, [0.2, 0.5], [0.6, 0.5]);
  // The cause shows once it is stored, and the draft is stored before it.
  await page.getByRole('checkbox', { name: 'Misread' }).click();
  await expect(page.getByRole('checkbox', { name: 'Misread' })).toBeChecked();

  await page.reload();
  await expect(heading(page, 'Limit')).toBeVisible();
  const line = { left: expect.closeTo(0.2), right: expect.closeTo(0.6), top: expect.closeTo(0.5) };
  await expect.poll(() => inkOn(shown(page, 'ink-paper'))).toMatchObject(line);

  await button(page, 'Correct').click();
  await expect(shown(page, 'tally-correct')).toContainText('1');
  await expect(shown(page, 'question-row')).toHaveAccessibleName('Series, Wrong');
  await expect(page.getByRole('checkbox', { name: 'Misread' })).toBeChecked();
  await expect(text(page, '2 reviews this month')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Undo result').click();
  await expect(heading(page, 'Limit')).toBeVisible();
  await expect.poll(() => inkOn(shown(page, 'ink-paper'))).toMatchObject(line);
});

test('the answer, the note and AI help wait until they are asked for', async ({ page }) => {
  await addDueQuestions(page, typed('Limit', { answer: '③', note: 'Factor first' }));
  await openTab(page, 'Settings');
  await field(page, 'Google API key').fill('test-ok');
  await button(page, 'Save key').click();
  await openTab(page, 'Today');
  await button(page, 'Start review').click();

  await expect(button(page, 'Check my working')).toBeDisabled();
  await writeOnPaper(page);
  await expect(text(page, /③|Factor first|AI explain/)).toHaveCount(0);
  await button(page, 'Show answer').click();
  await expect(text(page, /③|Factor first|AI explain/)).toHaveCount(3);
  await inkOnPaper(page).toBeGreaterThan(100);
  await expectAccessible(page);

  async function confirmProposedCause() {
    await button(page, 'Check my working').click();
    await answerDialog(page, 'Note this cause');
    await answerDialog(page, 'Close');
  }
  await confirmProposedCause();
  await button(page, 'Wrong').click();
  await expect(page.getByRole('checkbox', { name: 'Calculation' })).toBeChecked();

  await page.getByRole('checkbox', { name: 'Guessed' }).click();
  await shown(page, 'question-row').click();
  await button(page, /Guessed, Working/).click();
  await confirmProposedCause();
  await expect(shown(page, 'session-row')).toContainText('Calculation');
});

test('on a phone the answer hides no working, and the last result can still be undone', async ({
  page,
}) => {
  await page.setViewportSize(PHONE);
  await addDueQuestions(page, typed('Limit'), typed('Series', { answer: '③' }));
  await button(page, 'Start review').click();
  await button(page, 'Wrong').click();
  await expect(heading(page, 'Series')).toBeVisible();
  await writeOnPaper(page);
  await expect(text(page, 'Why did you miss it?')).toHaveCount(0);
  await expect
    .poll(async () => (await boxOf(shown(page, 'ink-paper'))).height)
    .toBeGreaterThan(480);
  await writeOnPaper(page, [0.1, 1.3], [0.5, 1.3]);

  await button(page, 'Show answer').click();
  await expect(text(page, '③')).toBeInViewport({ ratio: 0.99 });
  await expect
    .poll(() => inkOn(shown(page, 'ink-paper')))
    .toMatchObject({ bottom: expect.closeTo(1.3, 1) });
  await button(page, 'Undo result').click();
  await expect(heading(page, 'Limit')).toBeVisible();
});
