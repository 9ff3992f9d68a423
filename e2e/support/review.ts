import { expect, type Page } from '@playwright/test';

import { addQuestion } from './add-question';
import { button, moveDays, openTab, shown } from './app';

/** Adds questions to an empty notebook, and ends on Today on the day when they are due. */
export async function addDueQuestions(page: Page, ...entries: Parameters<typeof addQuestion>[1][]) {
  await page.goto('/');
  for (const entry of entries) await addQuestion(page, entry);
  await moveDays(page, 1);
  await openTab(page, 'Today');
  await expect(shown(page, 'due-count')).toHaveText(String(entries.length));
}

export async function openFirstQuestion(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await shown(page, 'question-card').first().click();
}

/** Marks the last question of a review, and leaves the summary. */
export async function finishWith(page: Page, result: 'Correct' | 'Wrong' | 'Unsure') {
  await button(page, result).click();
  await button(page, 'Done').click();
}
