import type { Locator, Page } from '@playwright/test';

/** A button by its exact name. */
export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Page | Locator, name: string) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });

/** Screens that are covered stay in the page, so most lookups want only what shows. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const text = (scope: Page | Locator, words: string | RegExp) =>
  scope.getByText(words).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Presses a dialog's button. */
export const answerDialog = (page: Page, name: string) =>
  button(page.getByRole('dialog').last(), name).click();

/** Opens Today on a sample notebook of `count` questions. */
export async function openSample(page: Page, count: number): Promise<void> {
  await page.goto(`/?sample=${count}`);
  await page.getByTestId('due-count').waitFor({ timeout: 90_000 + count * 30 });
}

/** Moves the preview's clock forward, as the dev menu does. */
export const moveDays = (page: Page, days: number) =>
  page.evaluate((step) => {
    const key = 'preview:days-ahead';
    localStorage.setItem(key, String(Number(localStorage.getItem(key)) + step));
    document.dispatchEvent(new Event('visibilitychange'));
  }, days);
