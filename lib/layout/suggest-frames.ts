import { clamp, type Point, type Quad, type Size } from '@/lib/geometry/shapes';

import type { Bitmap } from './bitmap';
import { findBlocks, type Block } from './blocks';
import { heightOf, widthOf, type Box } from './box';
import { findColumns } from './columns';
import { findInk } from './ink';
import { findLines, isSentence } from './lines';
import { findMarks, isLettering, measureUnit } from './marks';
import { quadInPhoto, straighten, tiltedBy, type Perspective } from './perspective';
import { findRules } from './rules';
import { findTilt, fitColumns, fitRows } from './tilt';

/** The longest side of the bitmap to analyse. A whole page's print is about 9 pixels tall in it. */
export const ANALYSIS_SIDE = 1100;

export interface Suggestions {
  /** The picture is one question already, so it needs no frame. */
  whole: boolean;
  /** In the bitmap's pixels and in reading order. Empty when the layout is unclear. */
  frames: Quad[];
}

const NOTHING: Suggestions = { whole: false, frames: [] };
const EVERYWHERE: Box = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };
const PADDING = 0.6;

function frameAround(block: Box, view: Perspective, unit: number, photo: Size): Quad {
  const room = PADDING * unit;
  const [a, b, c, d] = quadInPhoto(view, {
    left: block.left - room,
    top: block.top - room,
    right: block.right + room,
    bottom: block.bottom + room,
  });
  const inside = ({ x, y }: Point) => ({
    x: clamp(x, 0, photo.width),
    y: clamp(y, 0, photo.height),
  });
  return [inside(a), inside(b), inside(c), inside(d)];
}

function findSentences(marks: readonly Box[], unit: number) {
  const lettering = marks.filter((mark) => isLettering(mark, unit));
  return findLines(lettering, unit).filter((line) => isSentence(line, unit));
}

/** The steps of the analysis. It yields wherever the caller may pause. */
function* analyse(bitmap: Bitmap): Generator<void, Suggestions> {
  const runs = yield* findInk(bitmap);
  yield;
  const photoMarks = yield* findMarks(runs);
  yield;
  const unit = measureUnit(photoMarks);
  if (unit === 0) return NOTHING;

  const centre = { x: bitmap.width / 2, y: bitmap.height / 2 };
  const lettering = photoMarks.filter((mark) => isLettering(mark, unit));
  const tilted = tiltedBy(centre, findTilt(lettering, centre, unit));
  yield;
  const levelled = lettering.map((mark) => straighten(tilted, mark, unit));
  const roughSentences = findSentences(levelled, unit);
  if (roughSentences.length === 0) return NOTHING;
  yield;
  const rows = fitRows(roughSentences, tilted.rows.slope, unit);
  const view = { centre, rows, columns: yield* fitColumns(runs, { centre, rows }, unit) };
  yield;

  const marks = photoMarks.map((mark) => straighten(view, mark, unit));
  yield;
  const sentences = findSentences(marks, unit);
  yield;
  const blocks: Block[] = [];
  for (const column of findColumns(EVERYWHERE, sentences, findRules(marks, view, unit), unit)) {
    yield;
    blocks.push(...findBlocks(column, marks, unit));
  }

  const [first] = blocks;
  if (first && blocks.length === 1) {
    if (widthOf(first) > 0.7 * bitmap.width && heightOf(first) > 0.45 * bitmap.height) {
      return { whole: true, frames: [] };
    }
  }
  return { whole: false, frames: blocks.map((block) => frameAround(block, view, unit, bitmap)) };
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
