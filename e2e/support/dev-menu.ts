import type { Page } from '@playwright/test';

import { button } from './app';
import type { PictureFile } from './pictures';

export async function openDevMenu(page: Page) {
  await button(page, 'Dev menu').click();
  return page.getByRole('dialog', { name: 'Dev menu' });
}

/** Opens the file chooser of an imitated share. */
export async function beginShare(page: Page, app: 'open' | 'closed' = 'open') {
  const menu = await openDevMenu(page);
  const chooser = page.waitForEvent('filechooser');
  await button(menu, app === 'open' ? 'Imitate a share' : 'Share while the app is closed').click();
  return chooser;
}

export const share = async (page: Page, files: PictureFile[], app?: 'closed') =>
  (await beginShare(page, app)).setFiles(files);
