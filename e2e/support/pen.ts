import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import type { Point, Rect } from '@/lib/geometry/shapes';

import { shown } from './app';

/** Across and down an element, both as shares of its width, so a spot holds at any size. */
export type Spot = [number, number];

export async function boxOf(element: Locator): Promise<Rect> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not on screen`);
  return box;
}

/** Screen points along a straight line between two spots of an element. */
export async function lineOn(element: Locator, from: Spot, to: Spot, steps = 8): Promise<Point[]> {
  const { x, y, width } = await boxOf(element);
  return Array.from({ length: steps + 1 }, (_, step) => ({
    x: x + width * (from[0] + ((to[0] - from[0]) * step) / steps),
    y: y + width * (from[1] + ((to[1] - from[1]) * step) / steps),
  }));
}

/** A stylus and a hand, through Chromium's own input pipeline. */
export async function pickUpPen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let at: Point = { x: 0, y: 0 };
  let isDown = false;

  const send = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', force: number) =>
    session.send('Input.dispatchMouseEvent', {
      ...at,
      type,
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: isDown ? 1 : 0,
      clickCount: 1,
    });
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  /** Lands first if it is in the air. */
  async function drag(points: Point[], pressure = 0.5): Promise<void> {
    for (at of points) {
      const type = isDown ? 'mouseMoved' : 'mousePressed';
      isDown = true;
      await send(type, pressure);
    }
  }

  async function lift(): Promise<void> {
    isDown = false;
    await send('mouseReleased', 0);
  }

  return {
    drag,
    lift,
    stroke: (points: Point[], pressure?: number) => drag(points, pressure).then(lift),
    hand: {
      land: (...points: Point[]) => touch('touchStart', points),
      move: (...points: Point[]) => touch('touchMove', points),
      lift: () => touch('touchEnd', []),
    },
  };
}

/** Writes one stroke on the working paper. */
export async function writeOnPaper(page: Page, from: Spot = [0.1, 0.1], to: Spot = [0.5, 0.2]) {
  const pen = await pickUpPen(page);
  await pen.stroke(await lineOn(shown(page, 'ink-paper'), from, to));
}

const INKS = {
  black: (r: number, g: number, b: number) => Math.max(r, g, b) < 110,
  red: (r: number, g: number, b: number) => r - Math.max(g, b) > 90,
  blue: (r: number, _: number, b: number) => b - r > 90,
  yellow: (r: number, g: number, b: number) => Math.min(r, g) - b > 40,
};

/** How many pixels of an element show an ink, and their box in shares of the element's width. */
export async function inkOn(element: Locator, ink: keyof typeof INKS = 'black') {
  const { data, info } = await sharp(
    await element.page().screenshot({ clip: await boxOf(element) }),
  )
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  // Leaves out a window's round corners.
  const edge = 8;
  const found = { pixels: 0, left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let y = edge; y < height - edge; y++) {
    for (let x = edge; x < width - edge; x++) {
      const index = (y * width + x) * 3;
      if (!INKS[ink](data[index] ?? 0, data[index + 1] ?? 0, data[index + 2] ?? 0)) continue;
      found.pixels++;
      found.left = Math.min(found.left, x / width);
      found.top = Math.min(found.top, y / width);
      found.right = Math.max(found.right, x / width);
      found.bottom = Math.max(found.bottom, y / width);
    }
  }
  return found;
}
