import { centreY, heightOf, widthOf, type Box } from './box';
import { isInPen, wobbleOf, type Line } from './lines';
import { isSpeck, type Mark } from './marks';
import { opensWithNumber } from './numbering';
import type { Page } from './page';
import { median, sum } from './statistics';

/** A row of text in a column, at the height of its left end. */
export interface Row extends Box {
  /** The blank above its first words, in units. */
  gap: number;
  isBoxed: boolean;
  isNumbered: boolean;
  /** As even as the page's print, and so not handwriting. */
  isPrinted: boolean;
}

/** A lone blot in the margin, which must not pass for the number of the row beside it. */
function isStray(line: Line, marks: readonly Mark[], unit: number): boolean {
  if (widthOf(line) >= 1.2 * unit) return false;
  const near = marks.filter(
    (mark) =>
      mark.top < line.bottom &&
      mark.bottom > line.top &&
      mark.left >= line.left &&
      mark.left < line.right + 3.5 * unit,
  );
  const next = near.filter(
    (mark) => mark.left > line.right && !isSpeck(mark, unit) && heightOf(mark) < 4 * unit,
  );
  if (next.length === 0) return true;
  const isFar = next.every((mark) => mark.left > line.right + 2.6 * unit);
  return isFar && !opensWithNumber(near, line.marks[0]!);
}

function joinLines(lines: readonly Line[], marks: readonly Mark[], unit: number): Line[][] {
  const rows: Line[][] = [];
  for (const line of lines) {
    const level = centreY(line.marks[0]!);
    const row = rows.find((parts) => Math.abs(parts[parts.length - 1]!.level - level) < 0.6 * unit);
    if (row) row.push(line);
    else if (!isStray(line, marks, unit)) rows.push([line]);
  }
  return rows;
}

/** The rows that a column's lines make, from top to bottom. */
export function findRows(lines: readonly Line[], marks: readonly Mark[], page: Page): Row[] {
  const { unit } = page;
  const tall = marks.filter((mark) => heightOf(mark) > 4 * unit);
  const byLeft = [...marks].sort((a, b) => a.left - b.left);

  function describe(parts: readonly Line[]): Row {
    const words = parts.flatMap((part) => part.marks);
    const first = words[0]!;
    const { left } = first;
    const { right } = parts[parts.length - 1]!;
    const reach = left + 6 * unit;
    const level = median(words.filter((word) => word.left < reach).map(centreY));
    const top = level - unit / 2;

    const opening: Mark[] = [];
    let above = -Infinity;
    for (let i = 0; i < byLeft.length && byLeft[i]!.left < reach; i++) {
      const mark = byLeft[i]!;
      if (mark.bottom > level + unit) continue;
      if (mark.top < level - unit) {
        // The top of a fraction belongs to the row itself.
        if (mark.left > left + unit && mark.top > level - 1.7 * unit) continue;
        if (mark.bottom > above && mark.bottom < level && !isSpeck(mark, unit)) above = mark.bottom;
      } else if (mark.left >= left && mark.left < left + 3 * unit) opening.push(mark);
    }

    const beside = tall.filter((mark) => mark.top < level - unit && mark.bottom > level);
    const isNumbered = heightOf(first) > 0.55 * unit && opensWithNumber(opening, first);
    // Fractions and powers make print uneven too, so a numbered row gets more slack.
    const isEven = (some: Mark[]) =>
      wobbleOf(some) <= page.wobble + (isNumbered ? 0.6 : 0.3) * unit;
    return {
      left,
      top,
      right,
      bottom: top + unit,
      gap: (top - above) / unit,
      isBoxed: beside.some((mark) => mark.left < left) && beside.some((mark) => mark.right > right),
      isNumbered,
      isPrinted:
        (isNumbered && top - above > 5 * unit) ||
        isEven(words) ||
        parts.some((part) => part.marks.length > 3 && isEven(part.marks)),
    };
  }

  return joinLines(lines, marks, unit)
    .filter((parts) => sum(parts.map(widthOf)) >= 3 * unit)
    .filter((parts) => !isInPen(parts.flatMap((part) => part.marks)))
    .map(describe)
    .sort((a, b) => a.top - b.top);
}
