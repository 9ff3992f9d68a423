import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { boxOf } from './pen';

/** A place on the photo, in fractions of its width and height. */
type Spot = [x: number, y: number];

async function onScreen(page: Page, [x, y]: Spot): Promise<Spot> {
  const photo = await boxOf(page.getByTestId('crop-photo'));
  return [photo.x + x * photo.width, photo.y + y * photo.height];
}

export async function tapCorners(page: Page, ...spots: Spot[]): Promise<void> {
  for (const spot of spots) await page.mouse.click(...(await onScreen(page, spot)));
}

/** Drags a handle and keeps hold of it. Returns where the pointer is. */
export async function holdHandleAt(page: Page, index: number, spot: Spot): Promise<Spot> {
  await page.getByTestId('crop-corner').nth(index).hover();
  await page.mouse.down();
  const pointer = await onScreen(page, spot);
  await page.mouse.move(...pointer, { steps: 4 });
  return pointer;
}

/** The file behind the image in `holder`: its metadata, and its colour at any spot. */
export async function readImage(holder: Locator) {
  const bytes = await holder
    .locator('img')
    .last()
    .evaluate(async ({ src }: HTMLImageElement) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(src)).blob());
      await new Promise((loaded) => reader.addEventListener('load', loaded));
      return String(reader.result).replace(/^.*,/, '');
    });
  const image = sharp(Buffer.from(bytes, 'base64'));
  const { width, height, exif } = await image.metadata();
  const pixels = await image.raw().toBuffer();
  function colourAt(x: number, y: number) {
    const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
    // To the nearest of six levels, which JPEG does not disturb.
    return [...pixels.subarray(at, at + 3)].map((level) => Math.round(level / 51) * 51);
  }
  return { width, height, exif, colourAt };
}
