import type { Page } from '@playwright/test';

import { addQuestion } from './add-question';
import { button, field, openTab } from './app';
import { openFirstQuestion } from './review';

export async function saveKey(page: Page, key: string): Promise<void> {
  await openTab(page, 'Settings');
  await field(page, 'Google API key').fill(key);
  await button(page, 'Save key').click();
  await button(page, 'Test key').waitFor();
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
  await openFirstQuestion(page);
}
