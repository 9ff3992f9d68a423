import type { Rect, Size } from '@/lib/geometry/shapes';

import { inkSpan } from './bounds';
import type { Stroke } from './stroke';

export type Page = 'question' | 'paper';

/** A session's ink. */
export interface Working {
  strokes: Stroke[];
  /** The typed question as it read under these strokes. Null if none lies on typed words. */
  questionText: string | null;
}

export const NO_WORKING: Working = { strokes: [], questionText: null };

export const PAGE_WIDTH = 1000;
export const PAGE_MARGIN = 20;
export const RULE_SPACING = 60;
/** With less blank paper than this under the working, it is time to scroll. */
export const LAST_LINES = 3 * RULE_SPACING;

/**
 * Where each page begins on the sheet. They lie side by side and both run down from zero, so
 * working stays where it is when the question's photo or text changes height.
 */
export const PAGE_LEFT: Record<Page, number> = { question: -1100, paper: 0 };

export const pageOf = ({ points }: Stroke): Page =>
  (points[0]?.[0] ?? 0) < PAGE_LEFT.paper ? 'question' : 'paper';

export const strokesOn = (page: Page, strokes: readonly Stroke[]): Stroke[] =>
  strokes.filter((stroke) => pageOf(stroke) === page);

/** Where a question's photo lies on the sheet. */
export function photoRect(photo: Size): Rect {
  const width = PAGE_WIDTH - 2 * PAGE_MARGIN;
  const height = (width * photo.height) / photo.width;
  return { x: PAGE_LEFT.question + PAGE_MARGIN, y: PAGE_MARGIN, width, height };
}

export const photoPageHeight = (photo: Size): number => photoRect(photo).height + 2 * PAGE_MARGIN;

/** How far down the question page is used, by what is printed on it or by ink. */
export const usedQuestionHeight = (printHeight: number, strokes: readonly Stroke[]): number =>
  Math.max(printHeight, inkSpan(strokesOn('question', strokes)).bottom + PAGE_MARGIN);
