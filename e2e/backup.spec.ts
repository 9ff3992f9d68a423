import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { answerDialog, button, moveDays, openSample, openTab, shown, text } from './support/app';
import { expect, expectAccessible, test } from './support/test';

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await file.path());
}

async function chooseToRestore(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Restore').click(),
  ]);
  await chooser.setFiles({ name: 'renamed (1).bin', mimeType: 'application/octet-stream', buffer });
}

/** Every record and image. The settings differ, since they hold the time of the last backup. */
const contentsOf = (input) =>
  execFileSync('tar', ['-xOf', '-', '--exclude', 'records/settings', 'records', 'images'], {
    input,
    maxBuffer: input.length,
  });

test('back up, wipe and restore gives the same notebook', async ({ page }) => {
  await openSample(page, 6);
  await openTab(page, 'Settings');
  await expect(text(page, /^Never$/)).toBeVisible();
  await expect(text(page, /^[\d.]+\s[KM]B$/)).toBeVisible();
  expect(JSON.parse(await download(page, 'Export')).questions).toHaveLength(6);

  await button(page, 'Wipe').click();
  await expect(text(page, 'You have no backup')).toBeVisible();
  const backup = await download(page, 'Back up first');
  await expect(page.getByRole('dialog')).toContainText('Last backup:');
  await expectAccessible(page);
  await answerDialog(page, 'Wipe');
  await expect(text(page, 'No questions yet')).toBeVisible();

  await chooseToRestore(page, backup);
  await expect(page.getByRole('dialog')).toContainText(/In the backup\s*6 questions/);
  await expectAccessible(page);
  await answerDialog(page, 'Restore');
  await expect(shown(page, 'due-count')).toBeVisible();

  await page.goto('/library');
  await expect(shown(page, 'question-card')).toHaveCount(6);
  await openTab(page, 'Settings');
  expect(contentsOf(await download(page, 'Back up')).equals(contentsOf(backup))).toBe(true);
});

test('a file that is refused, or a restore that is declined, changes nothing', async ({ page }) => {
  await openSample(page, 3);
  await openTab(page, 'Settings');
  const backup = await download(page, 'Back up');
  const edited = Buffer.from(backup);
  edited.write('X', backup.indexOf('"title":"') + 9);

  for (const [file, cause] of [
    [backup.subarray(0, backup.length / 2), 'cut short'],
    [edited, 'damaged or edited'],
    [Buffer.from('A shopping list'), 'isn’t a Regrove backup'],
  ]) {
    await chooseToRestore(page, file);
    await expect(page.getByRole('dialog')).toContainText(cause);
    await answerDialog(page, 'Close');
  }
  await chooseToRestore(page, backup);
  await expect(page.getByRole('dialog')).toContainText(/On this device\s*3 questions/);
  await answerDialog(page, 'Cancel');

  await page.goto('/library');
  await expect(shown(page, 'question-card')).toHaveCount(3);
});

test('Today mentions work that has no backup, until dismissed or backed up', async ({ page }) => {
  const nudge = text(page, 'isn’t backed up');
  await openSample(page, 3);
  await moveDays(page, 30);
  await expect(nudge).toBeVisible();
  await button(button(page, 'Back up').locator('..'), 'Dismiss').click();
  await expect(nudge).toBeHidden();

  await moveDays(page, 30);
  await expect(nudge).toBeVisible();
  await download(page, 'Back up');
  await expect(nudge).toBeHidden();
});

test('a lost database gets the recovery screen, which restores a backup', async ({ page }) => {
  await openSample(page, 3);
  await openTab(page, 'Settings');
  const backup = await download(page, 'Back up');

  await page.route('/elsewhere', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/elsewhere');
  // The database stays locked until the app's worker has ended.
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
    }),
  ).toPass();

  await page.goto('/');
  await button(page, 'Try again').click();
  await expect(text(page, 'database file is missing')).toBeVisible();
  await expectAccessible(page);
  await chooseToRestore(page, backup);
  await expect(page.getByRole('dialog')).toContainText('set aside, not deleted');
  await answerDialog(page, 'Restore');
  await openTab(page, 'Library');
  await expect(shown(page, 'question-card')).toHaveCount(3);
});
