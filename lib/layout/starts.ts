import { clamp } from '@/lib/geometry/shapes';

import { widthOf } from './box';
import type { Row } from './rows';
import { quantile, shareOf } from './statistics';

const SAME_MARGIN = 0.45;
const HANGING_INDENT = 0.6;
/** In pixels: smaller print often loses the dot after a number. */
const LEGIBLE_UNIT = 13;

/** The leftmost of the rows, unless those are section headings with the questions further in. */
function findMargin(anchors: readonly Row[], rows: readonly Row[], unit: number): number {
  const rowsAt = (x: number) => rows.filter((row) => Math.abs(row.left - x) < SAME_MARGIN * unit);
  const numbersAt = (x: number) => rowsAt(x).filter((row) => row.isNumbered).length;
  const lefts = anchors.map((row) => row.left).sort((a, b) => a - b);
  const outermost = lefts[0] ?? Infinity;
  if (numbersAt(outermost) > 0) return outermost;
  const holdsQuestions = (x: number) =>
    numbersAt(x) >= Math.max(3, 0.35 * rowsAt(x).length) ||
    rowsAt(x).filter((row) => row.isNumbered && row.gap > 1.3).length >= 2 ||
    (rowsAt(x).length > 2 * rowsAt(outermost).length &&
      shareOf(rowsAt(x), (row) => row.gap > 5) > 0.6);
  return lefts.find((x) => x < outermost + 4 * unit && holdsQuestions(x)) ?? outermost;
}

/** The rows on the margin, which is followed from row to row where the page bends. */
function followMargin(rows: readonly Row[], margin: number, unit: number): Row[] {
  const found = rows.filter((row) => Math.abs(row.left - margin) < SAME_MARGIN * unit);
  for (const row of [...rows, ...[...rows].reverse()]) {
    const follows = (other: Row) =>
      Math.abs(other.left - row.left) < 0.25 * unit && Math.abs(other.top - row.top) < 8 * unit;
    if (!found.includes(row) && found.some(follows)) found.push(row);
  }
  return rows.filter((row) => found.includes(row));
}

export interface Starts {
  /** The first row of each question or passage. */
  questions: Row[];
  /** Rows that end the question above and belong to none. */
  headings: Row[];
  /** Whether the questions stand out to the left of their text. */
  areOutdented: boolean;
}

/** A question starts on the margin, after a blank, with a number, or above an indented row. */
export function findStarts(allRows: readonly Row[], unit: number): Starts {
  const rows = allRows.filter((row) => !row.isBoxed && row.isPrinted);
  const gaps = rows.map((row) => row.gap);
  const usualGap = clamp(quantile(gaps, 0.25), 0.55, 1.6);
  const isSetOff = (row: Row) => row.gap >= usualGap + 0.5;
  const nextTo = (row: Row) => allRows[allRows.indexOf(row) + 1] ?? row;
  const hang = (row: Row) => (nextTo(row).left - row.left) / unit;
  const hangs = (row: Row) => hang(row) >= HANGING_INDENT;

  const anchors = rows.filter((row) => isSetOff(row) || (row.isNumbered && hangs(row)));
  const margin = findMargin(anchors, rows, unit);
  const indent = (row: Row) => (row.left - margin) / unit;
  const headings = rows.filter((row) => indent(row) < -0.8 && widthOf(row) > 6 * unit);
  const flush = followMargin(rows, margin, unit);

  if (flush.length < 0.4 * rows.length || shareOf(flush, hangs) > 0.6) {
    // A row with every sign of a start may be a little off the margin of a creased page.
    const isCertain = (row: Row) =>
      isSetOff(row) && hang(row) >= (row.isNumbered ? HANGING_INDENT : 1.6);
    const outdented = rows.filter(
      (row) => Math.abs(indent(row)) < (isCertain(row) ? 0.8 : SAME_MARGIN),
    );
    // Where blanks part the questions, an outdented row without one is only a ticked choice.
    const isSpaced = shareOf(outdented.slice(1), isSetOff) >= 0.3 || outdented.length < 3;
    const questions = outdented.filter(
      (row) => isSetOff(row) || (hangs(row) && (!isSpaced || (row.isNumbered && row.gap > 0.9))),
    );
    // One bare row straight above a question is the title of its section.
    const isTitle = (row: Row) =>
      !row.isNumbered &&
      nextTo(row) !== row &&
      nextTo(row).gap < 2.5 &&
      questions.includes(nextTo(row));
    return {
      questions: questions.filter((row) => !isTitle(row)),
      headings: [...headings, ...outdented.filter((row) => isTitle(row) && row.gap > 0.9)],
      areOutdented: true,
    };
  }

  // Nothing is indented, so only numbers and blanks tell a question from a paragraph.
  const widest = Math.max(...rows.map(widthOf));
  const trustsNumbers = unit >= LEGIBLE_UNIT && flush[0]?.isNumbered;
  const questions = flush.filter((row) =>
    row.isNumbered ? isSetOff(row) || widthOf(row) > widest / 2 : isSetOff(row) && !trustsNumbers,
  );
  return { questions, headings, areOutdented: false };
}
