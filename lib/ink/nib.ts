import { clamp, distance, type Point } from '@/lib/geometry/shapes';

import { sweptBy } from './eraser';
import type { Ink } from './ink';
import { PAGE_LEFT, PAGE_WIDTH } from './sheet';
import { EVEN_PRESSURE, inkPoint, type InkPoint } from './stroke';
import { scaleOf, toSheet, type PageWindow } from './viewport';

export interface Tip {
  erases: boolean;
  color: string;
  /** In sheet units, but in screen points for the eraser, so that zooming in makes it finer. */
  width: number;
}

/** One contact's work on the sheet, from landing to lifting. Points are on the screen. */
export interface Nib {
  moveTo(point: Point, pressure: number): void;
  lift(): void;
  /** It was a palm or half a pinch, and leaves no trace. */
  abandon(): void;
}

/** In screen points. Closer samples add bytes and no shape. */
const LEAST_STEP = 0.6;
/** A longer scribble goes on as a new stroke, so that the cost of a move has a ceiling. */
const MOST_POINTS = 600;

function onPage(window: PageWindow, point: Point): Point {
  const { frame, page } = window;
  const { x, y } = toSheet(window, {
    x: clamp(point.x, frame.x, frame.x + frame.width),
    y: clamp(point.y, frame.y, frame.y + frame.height),
  });
  return { x: clamp(x, PAGE_LEFT[page], PAGE_LEFT[page] + PAGE_WIDTH), y };
}

function writingNib(ink: Ink, window: PageWindow, { color, width }: Tip): Nib {
  let points: InkPoint[] = [];
  let last: Point | undefined;
  return {
    moveTo(point, pressure) {
      if (ink.isFull || (last && distance(last, point) < LEAST_STEP)) return;
      last = point;
      if (points.length === MOST_POINTS) {
        ink.add({ points, color, width });
        points = points.slice(-1);
      }
      const { x, y } = onPage(window, point);
      points.push(inkPoint(x, y, pressure));
      ink.live.send({ points, color, width });
    },
    lift() {
      if (points.length > 0) ink.add({ points, color, width });
      ink.live.send(null);
    },
    abandon: () => ink.live.send(null),
  };
}

function erasingNib(ink: Ink, window: PageWindow, tip: Tip): Nib {
  const width = tip.width / scaleOf(window.frame, window.viewport.zoom);
  let last: Point | undefined;
  let hasErased = false;
  return {
    moveTo(point) {
      const at = onPage(window, point);
      hasErased = ink.erase(sweptBy(last ?? at, at, width / 2), hasErased) || hasErased;
      last = at;
      ink.live.send({ points: [[at.x, at.y, EVEN_PRESSURE]], color: tip.color, width });
    },
    lift: () => ink.live.send(null),
    abandon() {
      if (hasErased) ink.undo();
      ink.live.send(null);
    },
  };
}

/** Null beside the page, where a narrow question leaves part of its window empty. */
export function nibAt(start: Point, window: PageWindow, ink: Ink, tip: Tip): Nib | null {
  if (onPage(window, start).x !== toSheet(window, start).x) return null;
  return (tip.erases ? erasingNib : writingNib)(ink, window, tip);
}
