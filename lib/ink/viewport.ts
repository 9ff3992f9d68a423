import { clamp, type Point, type Rect, type Size } from '@/lib/geometry/shapes';

import type { Bounds } from './bounds';
import { PAGE_LEFT, PAGE_WIDTH, type Page } from './sheet';

/** The page's point at the window's top left, and a zoom at which 1 fits the page's width. */
export interface Viewport extends Point {
  zoom: number;
}

/** A part of the screen through which one page is seen. */
export interface PageWindow {
  page: Page;
  frame: Rect;
  viewport: Viewport;
}

/** Fingers moved from one screen point to another, and spread by a factor. */
export interface Steer {
  from: Point;
  to: Point;
  spread: number;
}

export const MAX_ZOOM = 5;
/** In screen points. A page of print that is narrower than this is hard to read. */
const READABLE_WIDTH = 440;
const COMFORTABLE_WIDTH = 600;

/** Screen points to a sheet unit. */
export const scaleOf = (frame: Size, zoom = 1): number => (zoom * frame.width) / PAGE_WIDTH;

export function toSheet({ page, frame, viewport }: PageWindow, point: Point): Point {
  const scale = scaleOf(frame, viewport.zoom);
  return {
    x: PAGE_LEFT[page] + viewport.x + (point.x - frame.x) / scale,
    y: viewport.y + (point.y - frame.y) / scale,
  };
}

export function visibleBounds(window: PageWindow): Bounds {
  const { frame } = window;
  const start = toSheet(window, frame);
  const end = toSheet(window, { x: frame.x + frame.width, y: frame.y + frame.height });
  return { left: start.x, top: start.y, right: end.x, bottom: end.y };
}

export const windowAt = (windows: readonly PageWindow[], { x, y }: Point) =>
  windows.find(
    ({ frame }) =>
      x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height,
  );

/** Keeps the window on a page of this height, and centres a page that is narrower than it. */
function keepOnPage({ x, y, zoom }: Viewport, frame: Size, pageHeight: number): Viewport {
  const spareX = PAGE_WIDTH - PAGE_WIDTH / zoom;
  const spareY = pageHeight - frame.height / scaleOf(frame, zoom);
  return {
    x: spareX < 0 ? spareX / 2 : clamp(x, 0, spareX),
    y: clamp(y, 0, Math.max(0, spareY)),
    zoom,
  };
}

const zoomToSeeAll = (frame: Size, pageHeight: number) =>
  Math.min(1, frame.height / (pageHeight * scaleOf(frame)));

/** Shows the whole question if it stays readable, and otherwise its top. */
export function openingViewport(frame: Size, pageHeight: number): Viewport {
  const readable = Math.min(1, READABLE_WIDTH / frame.width);
  const whole = zoomToSeeAll(frame, pageHeight);
  const zoom = whole >= readable ? whole : Math.min(1, COMFORTABLE_WIDTH / frame.width);
  return keepOnPage({ x: 0, y: 0, zoom }, frame, pageHeight);
}

/** Pans and zooms so that what was under the fingers stays under them. */
export function steered(window: PageWindow, pageHeight: number, steer: Steer): Viewport {
  const { page, frame, viewport } = window;
  const widest = page === 'paper' ? 1 : Math.min(viewport.zoom, zoomToSeeAll(frame, pageHeight));
  const zoom = clamp(viewport.zoom * steer.spread, widest, MAX_ZOOM);
  const held = toSheet(window, steer.from);
  const scale = scaleOf(frame, zoom);
  const x = held.x - PAGE_LEFT[page] - (steer.to.x - frame.x) / scale;
  const y = held.y - (steer.to.y - frame.y) / scale;
  return keepOnPage({ x, y, zoom }, frame, pageHeight);
}
