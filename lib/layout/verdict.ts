import type { Block } from './blocks';
import { boxAround, heightOf, isCentredIn, widthOf } from './box';
import { isLettering } from './marks';
import type { Page } from './page';
import { quantile, shareOf } from './statistics';

/** False for a picture of something else, where few marks form lines, and for a sideways page. */
export function looksLikeText({ marks, sentences, outline, unit, wobble }: Page): boolean {
  const lettering = marks.filter((mark) => !mark.isColoured && isLettering(mark, unit));
  const spaces = sentences.flatMap((line) =>
    line.marks.slice(1).map((mark, i) => mark.left - line.marks[i]!.right),
  );
  if (!sentences.some((line) => widthOf(line) > Math.min(16 * unit, widthOf(outline) / 5)))
    return false;
  // Rocks and leaves line up by chance too, but unevenly and never for long.
  if (wobble > 0.3 * unit && spaces.length < 8 * sentences.length) return false;
  // Sideways, letters of neighbouring lines can line up, but none is as close as within a word.
  return spaces.length >= 0.18 * lettering.length && quantile(spaces, 0.3) < 0.42 * unit;
}

/** Whether the picture was already cut down to one question. */
export function isOneQuestion(blocks: readonly Block[], page: Page): boolean {
  const { outline, unit } = page;
  if (widthOf(outline) > 80 * unit) return false;
  if (widthOf(outline) < 20 * unit) return true;
  const lettering = page.marks.filter((mark) => isLettering(mark, unit));
  const text = boxAround(blocks.length > 0 ? blocks : page.sentences);
  const fillsPicture =
    widthOf(text) > 0.65 * widthOf(outline) &&
    heightOf(text) > 0.5 * heightOf(outline) &&
    shareOf(lettering, (mark) => isCentredIn(text, mark)) > 0.94;
  // Blocks that only a blank parts are more likely a question's paragraphs than several questions.
  const areParagraphs =
    heightOf(text) < Math.min(40 * unit, widthOf(text)) &&
    blocks.slice(1).every((block) => block.opening !== 'number');
  return fillsPicture && (blocks.length <= 1 || areParagraphs);
}
