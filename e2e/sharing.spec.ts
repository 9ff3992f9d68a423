import { takeWholePhoto } from './support/add-question';
import { answerDialog, button, field, openSample, openTab, shown, text } from './support/app';
import { share } from './support/dev-menu';
import { writeOnPaper } from './support/pen';
import { asFile, examPage } from './support/pictures';
import { expect, expectAccessible, test } from './support/test';

const RETURNED = 'Control returned to the app that shared.';
const notes = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Question 4') };
const damaged = { ...notes, name: 'damaged.png', mimeType: 'image/png' };

async function saveAs(page, title) {
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/\/share/);
}

test('acceptance 11: a share to the closed app is saved, and control returns', async ({ page }) => {
  const picture = await asFile(examPage(1));
  await page.goto('/');
  // Only the first image is taken, so the damaged one after it does no harm.
  await share(page, [notes, picture, damaged], 'closed');
  await field(page, 'Scope').fill('Mock exam 3');
  await page.getByRole('radio', { name: '5' }).click();
  await field(page, 'Tags').fill('limits');
  await field(page, 'Tags').press('Enter');
  await expectAccessible(page);
  await saveAs(page, 'Shared Q1');
  await expect(text(page, RETURNED)).toBeVisible();

  await share(page, [picture]);
  await expect(field(page, 'Scope')).toHaveValue('Mock exam 3');
  await expect(page.getByRole('radio', { name: '5' })).toBeChecked();
  await expect(button(page, 'Remove limits')).toBeVisible();

  await page.reload();
  await openTab(page, 'Library');
  await expect(shown(page, 'question-card')).toHaveText([/Shared Q1/]);
});

test('an unsaved share outlives the app, and is offered until it is saved', async ({ page }) => {
  await page.goto('/');
  await share(page, [await asFile(examPage(1))]);
  // The preview's files are written after the record of the share.
  await page.getByTestId('question-preview').waitFor();

  await page.reload();
  await expect(text(page, 'No questions yet')).toBeVisible();
  await button(page, 'Add question').last().click();
  await button(page, 'Continue').click();
  await saveAs(page, 'Recovered');
  await expect(shown(page, 'question-card')).toHaveText([/Recovered/]);
});

test('a share with no image, or a damaged one, says so before control returns', async ({
  page,
}) => {
  await page.goto('/');
  await share(page, [notes]);
  await expect(text(page, 'Unsupported item')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(text(page, RETURNED)).toBeVisible();

  await share(page, [damaged]);
  await expect(text(page, 'The image couldn’t be opened')).toBeVisible();
  await button(page, 'Close').click();
  await expect(text(page, 'No questions yet')).toBeVisible();
});

test('a share loses neither a capture nor a review that is under way', async ({ page }) => {
  const picture = await asFile(examPage(1));
  await openSample(page, 3);
  await button(page, 'Add question').click();
  await takeWholePhoto(page, picture);
  await field(page, 'Title').fill('Half typed');
  await share(page, [picture]);
  await expect(field(page, 'Title')).not.toHaveValue('Half typed');
  await field(page, 'Title').fill('Not wanted');
  await button(page, 'Cancel').click();
  await answerDialog(page, 'Discard');
  await expect(text(page, RETURNED)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Half typed');
  await button(page, 'Save').click();
  await expect(shown(page, 'question-card')).toHaveCount(4);

  await openTab(page, 'Today');
  await button(page, 'Start review').click();
  await writeOnPaper(page);
  await share(page, [picture]);
  await saveAs(page, 'During a review');
  await expect(shown(page, 'ink-paper')).toBeVisible();
  await expect(button(page, 'Undo')).toBeEnabled();
});
