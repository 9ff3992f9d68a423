import { expect, type Page } from '@playwright/test';

import { button, moveDays, openTab, shown, text } from './app';

type Mark = 'Correct' | 'Wrong' | 'Unsure';

/** Starts the browser's clock on Wednesday 3 March 2027, so that a test can name its dates. */
export const startInMarch = (page: Page) => page.clock.setSystemTime(new Date(2027, 2, 3, 10));

/** Marks the questions of the open review in turn, up to its summary. */
export async function markAll(page: Page, marks: Mark[]): Promise<void> {
  for (const [index, mark] of marks.entries()) {
    await expect(text(page, new RegExp(`^${index + 1} of ${marks.length}\\b`))).toBeVisible();
    await button(page, mark).click();
  }
  await expect(text(page, 'Review complete')).toBeVisible();
}

/** Moves on by some days and clears that day's queue. It starts on any tab and ends on Today. */
export async function studyAfter(page: Page, days: number, marks: Mark[]): Promise<void> {
  await openTab(page, 'Today');
  await moveDays(page, days);
  await expect(shown(page, 'due-count')).toHaveText(String(marks.length));
  await button(page, 'Start review').click();
  await markAll(page, marks);
  await button(page, 'Done').click();
  await expect(shown(page, 'due-count')).toHaveText('0');
}
