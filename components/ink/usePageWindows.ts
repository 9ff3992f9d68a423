import { useMemo, useState } from 'react';

import { size, space } from '@/constants/theme';
import type { Rect } from '@/lib/geometry/shapes';
import { inkSpan } from '@/lib/ink/bounds';
import type { Ink } from '@/lib/ink/ink';
import { LAST_LINES, PAGE_MARGIN, RULE_SPACING, strokesOn, type Page } from '@/lib/ink/sheet';
import {
  openingViewport,
  scaleOf,
  steered,
  visibleBounds,
  type PageWindow,
  type Steer,
  type Viewport,
} from '@/lib/ink/viewport';

/** A page that scrolls goes this far past its end, so that its last line clears the buttons. */
const BUTTON_ROOM = size.touch + space.md;

export interface PageControl {
  window: PageWindow;
  /** In sheet units. */
  pageHeight(): number;
  /** Something lies below the window, or the writing has reached its last lines. */
  hasMoreBelow(): boolean;
  steer(steer: Steer): void;
  /** By screen points. */
  scrollBy(x: number, y: number): void;
  zoomBy(spread: number): void;
}

interface Options {
  page: Page;
  ink: Ink;
  frame: Rect;
  /** Of what is printed on the page, in sheet units. */
  printHeight?: number;
  /** There is always a window of blank paper below the ink. */
  grows?: boolean;
}

/** Where a window looks. It follows its frame until it is steered, and starts afresh with new ink. */
function usePageWindow({ page, ink, frame, printHeight = 0, grows }: Options): PageControl {
  const [chosen, setChosen] = useState<{ ink: Ink; viewport: Viewport }>();
  const inkTop = useMemo(() => inkSpan(strokesOn(page, ink.strokes)).top, [page, ink]);

  const window = useMemo(() => {
    if (chosen?.ink === ink) return { page, frame, viewport: chosen.viewport };
    if (page === 'question') return { page, frame, viewport: openingViewport(frame, printHeight) };
    const startsInView = inkTop * scaleOf(frame) < frame.height - RULE_SPACING;
    return {
      page,
      frame,
      viewport: { x: 0, y: startsInView ? 0 : inkTop - RULE_SPACING, zoom: 1 },
    };
  }, [chosen, ink, page, frame, printHeight, inkTop]);

  const endWith = (room: number) =>
    Math.max(printHeight, inkSpan(strokesOn(page, ink.strokes)).bottom + room);
  const pageHeight = () => endWith(grows ? frame.height / scaleOf(frame) : PAGE_MARGIN);

  function steer(move: Steer): void {
    const height = pageHeight();
    setChosen((before) => {
      const from = before?.ink === ink ? { ...window, viewport: before.viewport } : window;
      const scale = scaleOf(frame, from.viewport.zoom);
      const clearance = height * scale > frame.height + 1 ? BUTTON_ROOM / scale : 0;
      // Erasing shortens the page, which must not make it jump under the finger.
      const reach = grows ? Math.max(height, visibleBounds(from).bottom) : height + clearance;
      return { ink, viewport: steered(from, reach, move) };
    });
  }

  return {
    window,
    pageHeight,
    hasMoreBelow: () =>
      endWith(grows ? LAST_LINES : 0) > visibleBounds(window).bottom + PAGE_MARGIN,
    steer,
    scrollBy: (x, y) => steer({ from: { x, y }, to: { x: 0, y: 0 }, spread: 1 }),
    zoomBy: (spread) => steer({ from: frame, to: frame, spread }),
  };
}

interface SheetOptions {
  ink: Ink;
  frames: Record<Page, Rect>;
  questionHeight: number;
  paperGrows: boolean;
}

export function usePageWindows({ ink, frames, questionHeight, paperGrows }: SheetOptions) {
  return {
    question: usePageWindow({
      page: 'question',
      ink,
      frame: frames.question,
      printHeight: questionHeight,
    }),
    paper: usePageWindow({ page: 'paper', ink, frame: frames.paper, grows: paperGrows }),
  };
}
