import { boxAround, centreY, growToHold, heightOf, isCentredIn, widthOf, type Box } from './box';
import { findLines, isSentence } from './lines';
import { isSpeck } from './marks';
import type { Page } from './page';
import { findRows, type Row } from './rows';
import { findStarts } from './starts';

/** A question, a passage, or what runs over from the column before. */
export interface Block extends Box {
  /** Absent when the block does not open as a question does. */
  start?: Row;
}

/** Marks with no blank line between them. */
interface Band extends Box {
  /** The widths of its marks, added up. */
  bulk: number;
}

const WIDEST_INNER_GAP = 3.8;
const PADDING = 0.7;

function findBands(marks: readonly Box[], unit: number): Band[] {
  const bands: Band[] = [];
  let band: Band | undefined;
  for (const mark of [...marks].sort((a, b) => a.top - b.top)) {
    if (band && mark.top - band.bottom <= 1.3 * unit) growToHold(band, mark);
    else bands.push((band = { ...boxAround([mark]), bulk: 0 }));
    band.bulk += widthOf(mark);
  }
  return bands;
}

/** Parts marks at every tall blank, and drops the blots and creases above and below each part. */
function splitAtGaps(marks: readonly Box[], unit: number): Box[] {
  const parts: Band[][] = [];
  findBands(marks, unit).forEach((band, i, bands) => {
    if (i === 0 || band.top - bands[i - 1]!.bottom > WIDEST_INNER_GAP * unit) parts.push([]);
    if (Math.min(band.bulk, widthOf(band)) >= 2.5 * unit) parts[parts.length - 1]!.push(band);
  });
  return parts.filter((bands) => bands.length > 0).map(boxAround);
}

/** What belongs to a column: not its divider, nor what lies on the desk beside the page. */
function readColumn(column: Box, page: Page) {
  const { unit } = page;
  const inside = page.marks.filter(
    (mark) =>
      mark.right > column.left + 0.4 * unit &&
      mark.left < column.right - 0.4 * unit &&
      isCentredIn(column, mark),
  );
  const allLines = findLines(inside, unit);
  const sentences = allLines.filter((line) => isSentence(line, unit));
  const text = boxAround(sentences);
  const left = Math.max(column.left + 0.1 * unit, text.left - 4 * unit);
  const right = column.right < Infinity ? column.right + 0.5 * unit : text.right + 12 * unit;
  const marks = inside.filter((mark) => mark.left >= left && mark.right <= right);
  const lines = allLines.filter((line) => line.right > left && line.left < right);
  return {
    sentences,
    rows: findRows(lines, marks, page),
    marks: marks.filter((mark) => !isSpeck(mark, unit)),
  };
}

/** Leaves room around each block, but not so much that its neighbour shows. */
function pad(blocks: readonly Block[], unit: number): Block[] {
  const room = (gap: number) => Math.min(PADDING * unit, Math.max(0.2 * unit, 0.7 * gap));
  return blocks.map((block, i) => ({
    ...block,
    left: block.left - PADDING * unit,
    right: block.right + PADDING * unit,
    top: block.top - room(block.top - (blocks[i - 1]?.bottom ?? -Infinity)),
    bottom: block.bottom + room((blocks[i + 1]?.top ?? Infinity) - block.bottom),
  }));
}

/** The blocks of one column, from top to bottom. */
export function* findBlocks(column: Box, page: Page): Generator<void, Block[]> {
  const { unit } = page;
  const { marks, rows, sentences } = readColumn(column, page);
  yield;
  const { questions, headings } = findStarts(rows, unit);
  const cuts = rows.filter((row) => questions.includes(row) || headings.includes(row));
  // Without a divider to mark off the page's head, a few lines may be its title.
  const fewestSentences = column.top > -Infinity ? 3 : 6;
  const printedRowsIn = (part: Box) =>
    rows.filter((row) => row.isPrinted && isCentredIn(part, row));
  const isPassage = (part: Box) =>
    printedRowsIn(part).length >= heightOf(part) / (6 * unit) &&
    sentences.filter((line) => isCentredIn(part, line)).length >= fewestSentences;

  const blocks = [undefined, ...cuts].flatMap((start, i): Block[] => {
    const from = (start?.top ?? -Infinity) - 0.5 * unit;
    const to = (cuts[i]?.top ?? Infinity) - 0.5 * unit;
    // A mark that reaches well into the next question is a scribble over both.
    const between = marks.filter(
      (mark) =>
        mark.top > from - 2 * unit &&
        mark.bottom < to + 2 * unit &&
        centreY(mark) >= from &&
        centreY(mark) < to,
    );
    const parts = splitAtGaps(between, unit);
    const [stem, next] = parts;
    if (!start || !stem || !questions.includes(start)) return parts.filter(isPassage);
    // A bare stem goes on after a blank that holds a faint figure, or room to work in.
    const goesOn =
      next &&
      heightOf(stem) < 5 * unit &&
      next.top - stem.bottom < 10 * unit &&
      printedRowsIn(next).some((row) => widthOf(row) > 15 * unit);
    const question = boxAround(parts.splice(0, goesOn ? 2 : 1));
    return [{ ...question, start }, ...parts.filter(isPassage)];
  });
  return pad(blocks, unit);
}
