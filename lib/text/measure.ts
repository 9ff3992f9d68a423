import { sum } from '@/lib/layout/statistics';

import type { Block, Cell, Line, ListItem, Span } from './blocks';
import { typeset } from './typeset';
import { wordsOf } from './words';

/** The spacing that the screen and the printed page share. Every length here is in ems. */
export const METRICS = {
  line: 1.6,
  blockGap: 0.55,
  itemGap: 0.2,
  choiceGap: 1.8,
  /** Above and below an inline formula, so that fractions on neighbouring lines never touch. */
  formulaMargin: 0.12,
  padding: 0.5,
  codeSize: 0.88,
} as const;

const WIDEST_CELL = 14;

const largest = (values: readonly number[]) => values.reduce((a, b) => Math.max(a, b), 0);
const stacked = (heights: number[], gap: number) =>
  sum(heights) + gap * Math.max(0, heights.length - 1);

/** Fonts differ from one device to the next, so this leans to the wider ones. */
function charWidth(char: string): number {
  if (char >= '\u2190') return 1;
  if (" .,:;'!|()[]fijlrt".includes(char)) return 0.34;
  return /[A-Zmw%]/.test(char) ? 0.78 : 0.58;
}

const textWidth = (text: string) => sum(Array.from(text, charWidth));

const spanWidth = (span: Span): number =>
  span.kind === 'text' ? textWidth(span.text) : (typeset(span.tex)?.width ?? textWidth(span.tex));

const lineWidth = (line: Line) => sum(line.map(spanWidth));

function spanHeight(span: Span): number {
  const formula = span.kind === 'maths' ? typeset(span.tex) : null;
  return Math.max(METRICS.line, (formula?.height ?? 0) + 3 * METRICS.formulaMargin);
}

function wrappedHeight(pieces: Line[], width: number, gap = 0): number {
  let [above, rowHeight, used] = [0, 0, 0];
  for (const piece of pieces) {
    const length = lineWidth(piece);
    if (used + length > width) [above, rowHeight, used] = [above + rowHeight, 0, 0];
    // A word that is longer than a line breaks anywhere.
    if (piece[0]?.kind === 'text') above += Math.floor(length / width) * METRICS.line;
    rowHeight = largest([rowHeight, ...piece.map(spanHeight)]);
    used += length + gap;
  }
  return above + rowHeight;
}

export const labelWidth = (items: readonly ListItem[]): number =>
  largest(items.map(({ label }) => textWidth(label))) + METRICS.padding;

/** Each column is as wide as its longest cell, up to a width at which cells wrap. */
export function cellWidths(rows: readonly Cell[][]): number[][] {
  const blockWidth = (block: Block) =>
    block.kind === 'paragraph' ? largest(block.lines.map(lineWidth)) * 1.1 : WIDEST_CELL;
  const placed = rows.map((row) => {
    let next = 0;
    return row.map((cell) => ({ ...cell, from: next, to: (next += cell.columns) }));
  });
  const widths: number[] = [];
  for (const { blocks, columns, from, to } of placed.flat()) {
    const wanted = Math.min(WIDEST_CELL, largest(blocks.map(blockWidth))) + 3 * METRICS.padding;
    for (let at = from; at < to; at++) widths[at] = Math.max(widths[at] ?? 0, wanted / columns);
  }
  return placed.map((row) => row.map(({ from, to }) => sum(widths.slice(from, to))));
}

/** Paper cannot scroll, so there a table that is too wide is set smaller by this factor. */
export const tableScale = (rows: readonly Cell[][], width: number): number =>
  Math.min(1, width / largest(cellWidths(rows).map(sum)));

function blockHeight(block: Block, width: number): number {
  switch (block.kind) {
    case 'paragraph':
      return sum(block.lines.map((line) => wrappedHeight(wordsOf(line), width)));
    case 'formula': {
      const formula = typeset(block.tex, true);
      if (!formula) return blockHeight({ kind: 'code', text: block.tex }, width);
      return formula.height * Math.min(1, width / formula.width) + 2 * METRICS.formulaMargin;
    }
    case 'list': {
      const room = width - labelWidth(block.items);
      const heights = block.items.map(({ blocks }) => estimateHeight(blocks, room) || METRICS.line);
      return stacked(heights, METRICS.itemGap);
    }
    case 'choices':
      return wrappedHeight(block.choices, width, METRICS.choiceGap);
    case 'box':
      return estimateHeight(block.blocks, width - 3 * METRICS.padding) + 2 * METRICS.padding;
    case 'table': {
      const rowHeight = (row: Cell[]) =>
        largest(row.map(({ blocks }) => estimateHeight(blocks, WIDEST_CELL))) + METRICS.padding;
      return sum(block.rows.map(rowHeight)) * tableScale(block.rows, width);
    }
    case 'code': {
      const rows = block.text.split('\n').map((row) => Math.ceil((row.length * 0.6) / width) || 1);
      return sum(rows) * METRICS.line;
    }
    case 'rule':
      return METRICS.padding;
  }
}

/** About how tall a text is at a given width, without laying it out. */
export function estimateHeight(blocks: readonly Block[], width: number): number {
  const heights = blocks.map((block) => blockHeight(block, Math.max(1, width)));
  return stacked(heights, METRICS.blockGap);
}
