import { button, text } from './support/app';
import { expect, expectAccessible, test } from './support/test';

test('an unknown link leads back to Today', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(text(page, 'This page doesn’t exist')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go to Today').click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('a second tab waits until the first has closed', async ({ page, context }) => {
  await page.goto('/');
  await expect(text(page, 'No questions yet')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'already open in another tab')).toBeVisible();
  await page.close();
  await expect(text(second, 'No questions yet')).toBeVisible();
});

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test('the app speaks Korean', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('tab')).toHaveText(['오늘', '문제함', '리포트', '숲', '설정']);
  });
});
