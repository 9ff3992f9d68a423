import { centreY, growToHold, widthOf, type Box } from './box';

/** A row of lettering with no wide gap in it. */
export interface Line extends Box {
  /** From left to right. */
  marks: Box[];
  /** The height of its middle at its right end, which follows a curved page. */
  level: number;
}

const WIDEST_SPACE = 1.3;

/** Chains letters and words into lines, from left to right. */
export function findLines(lettering: readonly Box[], unit: number): Line[] {
  const lines: Line[] = [];
  // The latest line at each level, in steps of half a unit.
  const latest = new Map<number, Line>();
  for (const mark of [...lettering].sort((a, b) => a.left - b.left)) {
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
  widthOf(line) >= 6 * unit && line.marks.length >= 3;
