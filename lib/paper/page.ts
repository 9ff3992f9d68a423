import type { Size } from '@/lib/geometry/shapes';

import type { PaperLayout } from './layout';

/** The measures that the preview and the printed page share. Every length is in points. */
export const PAGE = {
  margin: 42,
  fontSize: 10.5,
  titleSize: 18,
  /** The name, date and score under the title. */
  fieldsHeight: 40,
  columnGap: 26,
  /** What a question's number takes from its column. */
  indent: 22,
  /** Under the header, and at least this between questions. */
  gap: 16,
  /** Above and below each entry in a list of answers. */
  entryPadding: 6,
} as const;

export const PAGE_SIZES: Record<PaperLayout['pageSize'], Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const ANSWER_SPACES: Record<PaperLayout['answerSpace'], number> = {
  small: 40,
  medium: 110,
  large: 220,
};

/** How far an answer space gives and stretches, so that questions spread evenly down a page. */
export const SPACE_RANGE = { least: 0.4, most: 2 } as const;

/** Printers round differently, and a page that is a hair too tall makes a blank one. */
const SAFETY = 10;

export const bodyHeight = (pageSize: PaperLayout['pageSize']): number =>
  PAGE_SIZES[pageSize].height - 2 * PAGE.margin - SAFETY;

/** The width beside a question's number. */
export function contentWidth(pageSize: PaperLayout['pageSize'], columns: number): number {
  const body = PAGE_SIZES[pageSize].width - 2 * PAGE.margin;
  return (body - (columns - 1) * PAGE.columnGap) / columns - PAGE.indent;
}

/** The lines in the header that are filled in by hand. */
export const BLANKS = [
  { name: 'name', width: 120 },
  { name: 'date', width: 80 },
  { name: 'score', width: 36 },
] as const;
