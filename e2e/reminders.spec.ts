import { addQuestion } from './support/add-question';
import { button, field, openTab, shown, text } from './support/app';
import { openDevMenu } from './support/dev-menu';
import { expect, expectAccessible, test } from './support/test';

async function expectReminders(page, count, first?) {
  const menu = await openDevMenu(page);
  const reminders = button(menu, /ready for review/);
  await expect(reminders).toHaveCount(count);
  if (first) await expect(reminders.first()).toContainText(first);
  await button(menu, 'Close').click();
}

test('reminders follow the questions, the time and the switch', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 2, 10, 10));
  await page.goto('/');
  await addQuestion(page, { title: 'Limits Q2', text: 'Find the limit.' });
  await expectReminders(page, 60, /1 question ready for review.*March 11 · 8:00\sAM/);

  await openTab(page, 'Settings');
  await expect(field(page, 'Reminder time')).toHaveValue('08:00');
  await field(page, 'Reminder time').fill('21:30');
  await expectReminders(page, 60, /March 11 · 9:30\sPM/);

  const menu = await openDevMenu(page);
  await button(menu, 'Move a day forward').click();
  await button(menu, '1 question ready for review').first().click();
  await button(page, 'Start review').click();
  await button(page, 'Correct').click();
  await expectReminders(page, 60, 'March 14');

  await button(page, 'Done').click();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expectReminders(page, 0);
});

test('Today shows a banner while notifications are denied', async ({ page }) => {
  await page.goto('/');
  const menu = await openDevMenu(page);
  const permission = menu.getByRole('switch', { name: 'Notifications allowed' });
  await permission.click();
  await expectAccessible(page);
  await button(menu, 'Close').click();
  await expect(text(page, 'Notifications are off')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Open settings').click();
  await permission.click();
  await expect(text(page, 'Notifications are off')).toBeHidden();
});

test('the dev menu loads the sample, and reminders are set for it', async ({ page }) => {
  await page.goto('/');
  await button(await openDevMenu(page), 'Load the sample notebook').click();
  await expect(shown(page, 'due-count')).toHaveText('10', { timeout: 90_000 });
  await expectReminders(page, 60, /\d\d questions ready for review/);
});
