import { boxAround, centreX, heightOf, isCentredIn, type Box } from './box';
import type { Line } from './lines';
import type { Page } from './page';
import { shareOf } from './statistics';

export const NARROWEST_COLUMN = 14;

/** A long rule with sentences on both sides and few across it. */
function findDivider(sentences: readonly Line[], rules: readonly Box[], unit: number) {
  const text = boxAround(sentences);
  const dividers = rules.filter((rule) => {
    const room = Math.min(rule.left - text.left, text.right - rule.left);
    const crossing = shareOf(sentences, (line) => line.left < rule.left && line.right > rule.left);
    return (
      crossing < 0.25 && room >= NARROWEST_COLUMN * unit && heightOf(rule) >= 0.5 * heightOf(text)
    );
  });
  const longest = dividers.sort((a, b) => heightOf(b) - heightOf(a))[0];
  if (!longest) return undefined;
  // The sides of boxed passages run beside the divider, which is the one nearest the middle.
  return dividers
    .filter((rule) => heightOf(rule) > 0.95 * heightOf(longest))
    .sort((a, b) => Math.abs(a.left - centreX(text)) - Math.abs(b.left - centreX(text)))[0];
}

/** The middle of the strip that the fewest sentences cross, if many lie on both sides of it. */
function findGutter(sentences: readonly Line[], unit: number): number | undefined {
  const text = boxAround(sentences);
  let best: { from: number; to: number; share: number } | undefined;
  const step = unit / 2;
  const room = NARROWEST_COLUMN * unit;
  for (let x = text.left + room; x < text.right - room; x += step) {
    let before = 0;
    let after = 0;
    for (const line of sentences) {
      if (line.right <= x) before++;
      else if (line.left >= x) after++;
    }
    const share = (sentences.length - before - after + 0.5) / Math.min(before, after);
    if (share < (best?.share ?? 0.25)) best = { from: x, to: x, share };
    else if (share === best?.share && x - best.to < 1.5 * step) best.to = x;
  }
  return best && Math.max(best.from, Math.min((best.from + best.to) / 2, best.to - 2 * unit));
}

/** A divider runs beside the questions only, so it also marks off the page's head and foot. */
export function bodyBeside(divider: Box | undefined, area: Box, { sentences, unit }: Page): Box {
  if (!divider) return area;
  // More text than a head or a foot has means that the rest of the divider is too faint to see.
  const isMargin = (beyond: (line: Line) => boolean) => sentences.filter(beyond).length <= 6;
  return {
    ...area,
    top: isMargin((line) => line.bottom < divider.top) ? divider.top + 0.2 * unit : area.top,
    bottom: isMargin((line) => line.top > divider.bottom)
      ? divider.bottom + 0.3 * unit
      : area.bottom,
  };
}

/** Cuts an area into columns, from left to right. */
export function findColumns(area: Box, page: Page): Box[] {
  const { unit } = page;
  // The rule that bounds an area must not divide it again, however far a line reaches across it.
  const rules = page.rules.filter(({ left }) => left > area.left && left < area.right);
  const sentences = page.sentences.filter((line) => isCentredIn(area, line));
  if (sentences.length === 0) return [];
  const divider = findDivider(sentences, rules, unit);
  const cut = divider?.left ?? findGutter(sentences, unit);
  if (cut === undefined) return [area];
  const body = bodyBeside(divider, area, page);
  return [
    { ...body, right: cut },
    { ...body, left: cut },
  ].flatMap((side) => findColumns(side, page));
}
