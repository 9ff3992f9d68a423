import type { Size } from '@/lib/geometry/shapes';

import type { Block } from './blocks';
import { boxAround, heightOf, widthOf } from './box';
import { isLettering } from './marks';
import type { Page } from './page';
import { shareOf, sum } from './statistics';

/** False for a sideways page and for a picture of something else, where few marks form lines. */
export function looksLikeText({ marks, sentences, unit }: Page): boolean {
  const lettering = marks.filter((mark) => !mark.isColoured && isLettering(mark, unit));
  return sum(sentences.map((line) => line.marks.length)) >= 0.2 * lettering.length;
}

/** Lines start level with one another and end where they will, unless the page is upside down. */
export function looksUpsideDown({ sentences, unit }: Page): boolean {
  const alignment = (side: 'left' | 'right') => {
    const edges = sentences.map((line) => line[side]);
    return shareOf(
      edges,
      (x) => edges.filter((other) => Math.abs(other - x) < unit / 4).length > 2,
    );
  };
  return sentences.length >= 12 && alignment('right') > alignment('left') + 0.15;
}

/** Whether the picture was already cut down to one question. */
export function isOneQuestion(blocks: readonly Block[], page: Page, picture: Size): boolean {
  const { sentences, unit } = page;
  const text = boxAround([...blocks, ...sentences]);
  const fillsPicture =
    widthOf(text) > 0.65 * picture.width && heightOf(text) > 0.4 * picture.height;
  if (!fillsPicture || picture.width > 80 * unit) return false;
  const isCloseUp = picture.width < 20 * unit;
  if (blocks.length <= 1 || isCloseUp) return true;
  // Without numbers, a few blocks are more likely a question's paragraphs than several questions.
  const isShort = heightOf(text) < Math.min(30 * unit, widthOf(text));
  return isShort && blocks.slice(1).every((block) => !block.start?.isNumbered);
}
