import { heightOf, isCentredIn, type Box } from './box';
import { bodyBeside, NARROWEST_COLUMN } from './columns';
import { isLettering } from './marks';
import type { Page } from './page';
import { shareOf } from './statistics';

const EVERYWHERE: Box = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

/** Mirrors boxes so that the right side can be treated as the left. */
const seenFrom = <T extends Box>(side: 1 | -1, boxes: readonly T[]): T[] =>
  boxes.map((box) => (side === 1 ? box : { ...box, left: -box.right, right: -box.left }));

/** A rule near the picture's side that runs out of it, and that sentences do not cross. */
function findSideRule({ rules, sentences, outline, unit }: Page, side: 1 | -1): Box | undefined {
  const outermost = Math.min(...seenFrom(side, sentences).map((line) => line.left));
  return rules
    .filter(
      ({ left: x, top, bottom }) =>
        side * x < Math.min(0, outermost + NARROWEST_COLUMN * unit) &&
        (top < outline.top + 3 * unit || bottom > outline.bottom - 3 * unit) &&
        shareOf(sentences, (line) => line.left < x + unit / 4 && line.right > x) < 0.07,
    )
    .sort((a, b) => heightOf(b) - heightOf(a))[0];
}

/** Where lettering that the picture's side cuts through gives way to a blank strip. */
function findSideGutter({ marks, unit }: Page, side: 1 | -1): number | undefined {
  const half = marks.filter((mark) => side * mark.left < 0 && isLettering(mark, unit));
  if (half.filter((mark) => mark.isCutOff).length < 2) return undefined;
  const lettering = seenFrom(side, half).sort((a, b) => a.left - b.left);
  let reach = Math.max(...lettering.filter((mark) => mark.isCutOff).map((mark) => mark.right));
  for (const { left, right } of lettering) {
    if (left - reach > 1.2 * unit) return side * (reach + 0.3 * unit);
    reach = Math.max(reach, right);
  }
  return undefined;
}

/** The part of a close-up that is left without the slivers of the columns on either side. */
export function withoutSlivers(page: Page): Box {
  let area = EVERYWHERE;
  for (const side of [1, -1] as const) {
    const rule = findSideRule(page, side);
    const x = rule?.left ?? findSideGutter(page, side);
    if (x === undefined) continue;
    area = { ...bodyBeside(rule, area, page), [side === 1 ? 'left' : 'right']: x };
  }
  return area;
}

/** Whether the picture's side runs through the column's text. */
export const isCutThrough = (column: Box, { sentences }: Page): boolean =>
  shareOf(
    sentences.filter((line) => isCentredIn(column, line)),
    (line) => line.marks.some((mark) => mark.isCutOff),
  ) > 0.3;
