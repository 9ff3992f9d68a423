import type { Page } from '@playwright/test';

import { addQuestion } from './add-question';
import { button, field, openTab, shown } from './app';

export async function saveKey(page: Page, key: string): Promise<void> {
  await openTab(page, 'Settings');
  await field(page, 'Google API key').fill(key);
  await button(page, 'Save key').click();
  await button(page, 'Test key').waitFor();
}

export async function openNewestQuestion(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await shown(page, 'question-card').first().click();
}

/** A fresh notebook with this key and one question, whose page is left open. */
export async function startOnQuestion(
  page: Page,
  key: string,
  entry: Parameters<typeof addQuestion>[1],
) {
  await page.goto('/settings');
  await saveKey(page, key);
  await addQuestion(page, entry);
  await openNewestQuestion(page);
}
