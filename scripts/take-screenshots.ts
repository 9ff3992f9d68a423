import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { button, openSample, openTab } from '@/e2e/support/app';
import { LANDSCAPE_TABLET, launchOptions } from '@/e2e/support/browser';
import { servePreview } from '@/e2e/support/serve-preview';

/* Retakes the README's pictures from the built preview and its sample notebook. */

const SETTLE_MS = 2000;

async function save(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  const picture = await page.screenshot({ style: '[aria-label="Dev menu"] { display: none }' });
  await sharp(picture).webp({ quality: 88 }).toFile(`docs/screenshots/${name}.webp`);
}

async function main() {
  const preview = await servePreview();
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    baseURL: preview.url,
    viewport: LANDSCAPE_TABLET,
    deviceScaleFactor: 1.5,
    locale: 'en-US',
  });

  await openSample(page, 100);
  await save(page, 'today');
  for (const tab of ['Report', 'Forest', 'Library']) {
    await openTab(page, tab);
    await save(page, tab.toLowerCase());
  }

  await button(page, /^Area between curves/)
    .first()
    .click();
  await button(page, 'Compare').click();
  await save(page, 'comparison');

  await browser.close();
  preview.close();
}

void main();
