import { centreY, heightOf, widthOf, type Box } from './box';
import type { Line } from './lines';
import { median, sum } from './statistics';

/** A row of text, as it looks at its left end. */
interface Row extends Box {
  /** The blank above its first words, in units. */
  gap: number;
}

function findRows(lines: readonly Line[], marks: readonly Box[], unit: number): Row[] {
  const rows: Line[][] = [];
  for (const line of lines) {
    const first = line.marks[0]!;
    const row = rows.find((parts) => {
      const last = parts[parts.length - 1]!;
      return Math.abs(last.level - centreY(first)) < 0.6 * unit;
    });
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows
    .filter((parts) => sum(parts.map(widthOf)) >= 3 * unit)
    .map((parts) => {
      const { left } = parts[0]!;
      const right = left + 6 * unit;
      const words = parts.flatMap((part) => part.marks).filter((mark) => mark.left < right);
      const level = median(words.map(centreY));
      const top = level - unit / 2;
      let above = -Infinity;
      for (const mark of marks) {
        if (mark.left < right && mark.top < top - 0.5 * unit && mark.bottom > above) {
          if (mark.bottom < level || heightOf(mark) > 4 * unit) above = mark.bottom;
        }
      }
      const end = parts[parts.length - 1]!.right;
      return { left, top, right: end, bottom: top + unit, gap: (top - above) / unit };
    })
    .sort((a, b) => a.top - b.top);
}

/** The heights at which questions begin in a column. */
export function findStarts(lines: readonly Line[], marks: readonly Box[], unit: number): number[] {
  // A negative gap means that the row is inside a box or beside a figure.
  const rows = findRows(lines, marks, unit).filter((row) => row.gap > -0.5);
  const usualGap = Math.min(1, median(rows.map((row) => row.gap)));
  const isSetOff = (row: Row) => row.gap >= usualGap + 0.5;
  const margin = Math.min(...rows.filter(isSetOff).map((row) => row.left));
  const indent = (row: Row) => (row.left - margin) / unit;
  const atMargin = rows.filter((row) => Math.abs(indent(row)) < 0.45);
  return atMargin.filter(isSetOff).map((row) => row.top);
}
