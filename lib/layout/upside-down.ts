import { centreY, heightOf, widthOf, type Box } from './box';
import type { Line } from './lines';
import type { Page } from './page';
import { quantile } from './statistics';

/** Lines start on a margin and end where they will. Upside down, it is the ends that align. */
function endsOnMargin({ sentences, unit }: Page): boolean {
  const aligned = (lines: readonly Box[], side: 'left' | 'right', reach: number) =>
    lines.filter((line) =>
      sentences.some(
        (other) =>
          other !== line &&
          Math.abs(other[side] - line[side]) < 0.25 * unit &&
          Math.abs(other.top - line.top) < reach * unit,
      ),
    ).length;
  const endTogether = (lines: readonly Box[], reach: number) =>
    aligned(lines, 'right', reach) > 1.5 * aligned(lines, 'left', reach) + 3;
  // In justified text, only the short lines tell.
  const fullWidth = quantile(sentences.map(widthOf), 0.9);
  const short = sentences.filter((line) => widthOf(line) < 0.8 * fullWidth);
  return endTogether(sentences, 30) || endTogether(short, 3);
}

/** Which end of a word a dot clings to, if it is punctuation and not a piece of a letter. */
function placeInWord(dot: Box, { marks }: Line, unit: number): 'first' | 'last' | null {
  const next = marks.findIndex((mark) => mark.right > dot.right);
  const [before, after] = next < 0 ? [marks.at(-1)] : [marks[next - 1], marks[next]];
  const gapBefore = before ? (dot.left - before.right) / unit : Infinity;
  const gapAfter = after ? (after.left - dot.right) / unit : Infinity;
  const [near, far] = [Math.min(gapBefore, gapAfter), Math.max(gapBefore, gapAfter)];
  if (near < -0.05 || near > 0.5 || far < near + 0.3) return null;
  const letter = gapBefore < gapAfter ? before : after;
  const rise = letter ? (centreY(letter) - centreY(dot)) / unit : 0;
  if (letter === before) return Math.abs(rise) > 0.2 ? 'last' : null;
  return rise > 0.2 ? 'first' : null;
}

/**
 * Stops and commas end a word, so upside down they hang at the top of its start. So does an
 * opening quotation mark, but the closing one makes up for it.
 */
function countPunctuation({ marks, sentences, unit }: Page) {
  const counts = { first: 0, last: 0 };
  for (const dot of marks) {
    if (heightOf(dot) > 0.42 * unit || widthOf(dot) > 0.36 * unit) continue;
    const line = sentences.find(
      ({ left, top, right, bottom }) =>
        dot.top < bottom && dot.bottom > top && dot.right > left - unit && dot.left < right + unit,
    );
    const place = line && placeInWord(dot, line, unit);
    if (place) counts[place]++;
  }
  return counts;
}

export function looksUpsideDown(page: Page): boolean {
  const { first, last } = countPunctuation(page);
  return first > 2 * Math.max(1, last) || endsOnMargin(page);
}
