import type { Bitmap } from './bitmap';
import { heightOf, widthOf, type Box } from './box';
import { noteColours, onPaper } from './colours';
import { findInk } from './ink';
import { findLines, isSentence, wobbleOf, type Line } from './lines';
import { findMarks, isLettering, measureUnit, type Mark } from './marks';
import { straighten, tiltedBy, type Perspective } from './perspective';
import { findRules } from './rules';
import { quantile } from './statistics';
import { findTilt, fitColumns, fitRows } from './tilt';

/** What is on a page, in page coordinates: as if the sheet lay square under the camera. */
export interface Page {
  view: Perspective;
  /** The height of a letter in the body text. Every distance is a multiple of it. */
  unit: number;
  marks: Mark[];
  sentences: Line[];
  /** Long vertical lines. */
  rules: Box[];
  /** Roughly where the picture ends. */
  outline: Box;
  /** How uneven its print is, in pixels. */
  wobble: number;
}

/** Several times what the densest page has. Carpet or gravel has more, and would be slow. */
const MOST_MARKS = 20_000;

const findSentences = (marks: readonly Mark[], unit: number) =>
  findLines(marks, unit).filter((line) => isSentence(line, unit));

/** Large handwriting can outvote the print, so the unit is measured again on even lines alone. */
function unitOfPrint(sentences: readonly Line[], roughUnit: number): number {
  const even = sentences.filter((line) => wobbleOf(line.marks) <= 0.15 * roughUnit);
  const unit = measureUnit(even.flatMap((line) => line.marks));
  return even.length >= 3 && unit > 0 && unit < 0.75 * roughUnit ? unit : roughUnit;
}

/** Something large that the picture cuts off, such as the edge of the sheet or a pen beside it. */
function isClutter(mark: Mark, { width, height }: Bitmap, unit: number): boolean {
  const atEdge =
    mark.left === 0 || mark.top === 0 || mark.right === width || mark.bottom === height;
  return atEdge && widthOf(mark) + heightOf(mark) > 3 * unit;
}

/** Finds the ink and takes tilt and perspective out of it. Null when there is no text. */
export function* readPage(bitmap: Bitmap): Generator<void, Page | null> {
  const runs = yield* findInk(bitmap);
  yield;
  const photoMarks = yield* findMarks(runs);
  if (photoMarks.length > MOST_MARKS) return null;
  yield;
  for (const mark of photoMarks) mark.isCutOff = mark.left === 0 || mark.right === bitmap.width;
  noteColours(photoMarks, bitmap);
  const roughUnit = measureUnit(photoMarks);
  if (roughUnit === 0) return null;
  yield;

  const centre = { x: bitmap.width / 2, y: bitmap.height / 2 };
  const lettering = photoMarks.filter((mark) => isLettering(mark, roughUnit));
  const tilted = tiltedBy(centre, findTilt(lettering, centre, roughUnit));
  yield;
  const levelled = lettering.map((mark) => straighten(tilted, mark, roughUnit));
  const roughSentences = findSentences(levelled, roughUnit);
  if (roughSentences.length === 0) return null;
  yield;
  const unit = unitOfPrint(roughSentences, roughUnit);
  const rows = fitRows(roughSentences, tilted.rows.slope, unit);
  const view = { centre, rows, columns: yield* fitColumns(runs, { centre, rows }, unit) };
  yield;

  const marks = onPaper(photoMarks, bitmap)
    .filter((mark) => !isClutter(mark, bitmap, unit))
    .map((mark) => straighten(view, mark, unit));
  yield;
  const sentences = findSentences(marks, unit);
  const wobbles = sentences.map((line) => wobbleOf(line.marks));
  yield;
  const rules = findRules(photoMarks, view, unit, Math.min(20 * unit, bitmap.height / 2));
  const outline = { left: -centre.x, top: -centre.y, right: centre.x, bottom: centre.y };
  return { view, unit, marks, sentences, rules, outline, wobble: quantile(wobbles, 0.3) };
}
