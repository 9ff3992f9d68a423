import { clamp, type Point, type Quad, type Size } from '@/lib/geometry/shapes';

import type { Bitmap } from './bitmap';
import { findBlocks, type Block } from './blocks';
import { findColumns } from './columns';
import { readPage } from './page';
import { quadInPhoto } from './perspective';
import { isCutThrough, withoutSlivers } from './slivers';
import { looksUpsideDown } from './upside-down';
import { isOneQuestion, looksLikeText } from './verdict';

/** The longest side of the bitmap to analyse. A whole page's print is about 9 pixels tall in it. */
export const ANALYSIS_SIDE = 1100;

export interface Suggestions {
  /** The picture is one question already, so it needs no frame. */
  whole: boolean;
  /** In the bitmap's pixels and in reading order. Empty when the layout is unclear. */
  frames: Quad[];
}

const NOTHING: Suggestions = { whole: false, frames: [] };
const WHOLE: Suggestions = { whole: true, frames: [] };

function keepInside([a, b, c, d]: Quad, { width, height }: Size): Quad {
  const inside = ({ x, y }: Point) => ({ x: clamp(x, 0, width), y: clamp(y, 0, height) });
  return [inside(a), inside(b), inside(c), inside(d)];
}

/** The steps of the analysis. It yields wherever the caller may pause. */
function* analyse(bitmap: Bitmap): Generator<void, Suggestions> {
  const page = yield* readPage(bitmap);
  if (!page || !looksLikeText(page) || looksUpsideDown(page)) return NOTHING;
  yield;

  const columns = findColumns(withoutSlivers(page), page);
  const blocks: Block[] = [];
  for (const column of columns) {
    if (columns.length > 1 && isCutThrough(column, page)) continue;
    yield;
    blocks.push(...(yield* findBlocks(column, page)));
  }

  if (columns.length === 1 && isOneQuestion(blocks, page)) return WHOLE;
  if (!blocks.some((block) => block.opening)) return NOTHING;
  const frames = blocks.map((block) => keepInside(quadInPhoto(page.view, block), bitmap));
  return { whole: false, frames };
}

/** Finds the questions on a photographed or scanned page. */
export function suggestFrames(bitmap: Bitmap): Suggestions {
  const steps = analyse(bitmap);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
  }
}

/** The same in short slices, so that touches are answered meanwhile. `pause` throws to cancel. */
export async function suggestFramesInSlices(
  bitmap: Bitmap,
  pause: () => Promise<void>,
): Promise<Suggestions> {
  const steps = analyse(bitmap);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await pause();
  }
}
