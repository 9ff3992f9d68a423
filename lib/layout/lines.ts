import { centreY, growToHold, heightOf, widthOf, type Box } from './box';
import { isLettering, type Mark } from './marks';
import { median, shareOf } from './statistics';

/** A row of lettering with no wide gap in it. */
export interface Line extends Box {
  /** From left to right. */
  marks: Mark[];
  /** The height of its middle at its right end, which follows a curved page. */
  level: number;
}

const WIDEST_SPACE = 1.3;

/** A dash, or a piece of a character such as 를 or 三. It carries a line on but starts none. */
const isFlatStroke = (mark: Box, unit: number): boolean =>
  heightOf(mark) < unit && widthOf(mark) > 0.5 * unit && widthOf(mark) < 1.5 * unit;

/** Chains letters and words into lines, from left to right. */
export function findLines(marks: readonly Mark[], unit: number): Line[] {
  const pieces = marks.filter((mark) => isLettering(mark, unit) || isFlatStroke(mark, unit));
  const lines: Line[] = [];
  // The latest line at each level, in steps of half a unit.
  const latest = new Map<number, Line>();
  for (const mark of pieces.sort((a, b) => a.left - b.left)) {
    const level = centreY(mark);
    const step = Math.round((2 * level) / unit);
    let line: Line | undefined;
    let nearest = 0.55 * unit;
    for (let near = step - 1; near <= step + 1; near++) {
      const other = latest.get(near);
      if (!other || mark.left - other.right > WIDEST_SPACE * unit) continue;
      const offset = Math.abs(other.level - level);
      if (offset < nearest) {
        line = other;
        nearest = offset;
      }
    }
    if (!isLettering(mark, unit)) {
      if (line && mark.right > line.right) line.right = mark.right;
      continue;
    }
    if (!line) {
      const { left, top, right, bottom } = mark;
      lines.push((line = { left, top, right, bottom, marks: [], level }));
    }
    line.marks.push(mark);
    line.level += 0.4 * (level - line.level);
    growToHold(line, mark);
    latest.set(Math.round((2 * line.level) / unit), line);
  }
  return lines;
}

/** Long enough to be a sentence, and not a label, a scribble or the grain of a desk. */
export const isSentence = (line: Line, unit: number): boolean =>
  widthOf(line) >= 6 * unit && line.marks.length >= 3 && !isInPen(line.marks);

export const isInPen = (marks: readonly Mark[]): boolean =>
  shareOf(marks, (mark) => mark.isColoured) > 0.6;

/** How much top and bottom usually differ from one mark to the next: little in print. */
export function wobbleOf(marks: readonly Mark[]): number {
  return median(
    marks.slice(1).map((mark, i) => {
      const before = marks[i]!;
      return Math.abs(mark.top - before.top) + Math.abs(mark.bottom - before.bottom);
    }),
  );
}
