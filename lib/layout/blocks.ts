import { splitAtGaps } from './bands';
import { boxAround, centreY, heightOf, isCentredIn, widthOf, type Box } from './box';
import { findLines, isSentence } from './lines';
import { isSpeck } from './marks';
import type { Page } from './page';
import { findRows } from './rows';
import { findStarts } from './starts';
import { shareOf } from './statistics';
import { looksLikeTitle } from './title';

/** A question, a passage, or what runs over from the column before. */
export interface Block extends Box {
  /** What marks it as a question: a number, or only the blank above. Absent if nothing does. */
  opening?: 'number' | 'blank';
}

const PADDING = 0.7;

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
  const left = Math.max(
    column.left + 0.1 * unit,
    text.left - (sentences.length > 3 ? 4 : 12) * unit,
  );
  // Choices and figures may reach well beyond short sentences, but hardly beyond full ones.
  const overhang = Math.max(4, 42 - widthOf(text) / unit);
  const right = column.right < Infinity ? column.right + 0.5 * unit : text.right + overhang * unit;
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
  const { questions, headings, areOutdented } = findStarts(rows, unit);
  const cuts = rows.filter((row) => questions.includes(row) || headings.includes(row));
  // Without a divider to mark off the page's head, a few lines may be its title.
  const fewestSentences = column.top > -Infinity ? 3 : 6;
  const printedRowsIn = (part: Box) =>
    rows.filter((row) => row.isPrinted && isCentredIn(part, row));
  const isMostlyPrint = (part: Box) => printedRowsIn(part).length >= heightOf(part) / (6 * unit);
  const isPassage = (part: Box) =>
    isMostlyPrint(part) &&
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
    const parts = splitAtGaps(between, rows, unit);
    const [stem, next] = parts;
    if (!start || !stem || !questions.includes(start)) return parts.filter(isPassage);
    // A bare stem goes on after a blank that holds a faint figure, or room to work in.
    const goesOn =
      next &&
      printedRowsIn(stem).length <= 3 &&
      next.top - stem.bottom < 10 * unit &&
      isMostlyPrint(next) &&
      printedRowsIn(next).some((row) => widthOf(row) > 15 * unit);
    const question = boxAround(parts.splice(0, goesOn ? 2 : 1));
    const opening = areOutdented || start.isNumbered ? 'number' : 'blank';
    return [{ ...question, opening }, ...parts.filter(isPassage)];
  });
  // Where much of the print is left out, the layout was not understood.
  const printed = rows.filter((row) => row.isPrinted && widthOf(row) > 10 * unit);
  const leftOut = shareOf(printed, (row) => !blocks.some((block) => isCentredIn(block, row)));
  if (leftOut > (printed.length > 12 ? 0.4 : 0.7)) return [];
  const belowTitle = blocks.findIndex((block) => !looksLikeTitle(block, { rows, sentences }, unit));
  return pad(blocks, unit).slice(Math.max(0, belowTitle));
}
