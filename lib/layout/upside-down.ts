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

/**
 * Stops and commas sit low at the end of a word, so upside down they hang at its start. So does an
 * opening quotation mark, but the closing one makes up for it. Null for a piece of a letter.
 */
function readDot(dot: Box, { marks }: Line, unit: number): 'upright' | 'inverted' | null {
  const next = marks.findIndex((mark) => mark.right > dot.right);
  const [before, after] = next < 0 ? [marks.at(-1)] : [marks[next - 1], marks[next]];
  const gapBefore = before ? (dot.left - before.right) / unit : Infinity;
  const gapAfter = after ? (after.left - dot.right) / unit : Infinity;
  const [near, far] = [Math.min(gapBefore, gapAfter), Math.max(gapBefore, gapAfter)];
  const letter = gapBefore < gapAfter ? before : after;
  if (!letter || near < -0.05 || near > 0.5 || far < near + 0.3) return null;
  const rise = (centreY(letter) - centreY(dot)) / unit;
  if (Math.abs(rise) <= 0.2) return null;
  return rise > 0 && letter === after ? 'inverted' : 'upright';
}

function stopsHang({ marks, sentences, unit }: Page): boolean {
  const votes = { upright: 0, inverted: 0 };
  for (const dot of marks) {
    if (heightOf(dot) > 0.42 * unit || widthOf(dot) > 0.36 * unit) continue;
    const line = sentences.find(
      ({ left, top, right, bottom }) =>
        dot.top < bottom && dot.bottom > top && dot.right > left - unit && dot.left < right + unit,
    );
    const vote = line && readDot(dot, line, unit);
    if (vote) votes[vote]++;
  }
  return votes.inverted > 2 * Math.max(1, votes.upright);
}

export const looksUpsideDown = (page: Page): boolean => stopsHang(page) || endsOnMargin(page);
