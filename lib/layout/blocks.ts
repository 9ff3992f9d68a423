import { boxAround, centreY, growToHold, heightOf, widthOf, type Box } from './box';
import { isCentredIn } from './columns';
import { findLines, isSentence } from './lines';
import { isLettering } from './marks';
import { findStarts } from './starts';

/** A question, or a passage that questions refer to. */
export interface Block extends Box {
  isQuestion: boolean;
}

const WIDEST_INNER_GAP = 3.5;

/** Groups marks from top to bottom, parting them at every blank taller than `gap`. */
function splitAtGaps(marks: readonly Box[], gap: number): Box[] {
  const groups: Box[] = [];
  let group: Box | undefined;
  for (const mark of [...marks].sort((a, b) => a.top - b.top)) {
    if (group && mark.top - group.bottom <= gap) growToHold(group, mark);
    else groups.push((group = boxAround([mark])));
  }
  return groups;
}

/** The blocks of one column, from top to bottom. */
export function findBlocks(column: Box, pageMarks: readonly Box[], unit: number): Block[] {
  const inColumn = pageMarks.filter((mark) => isCentredIn(column, mark));
  const lettering = inColumn.filter(
    (mark) => isLettering(mark, unit) && mark.right > column.left + 0.4 * unit,
  );
  const allLines = findLines(lettering, unit);
  const sentences = allLines.filter((line) => isSentence(line, unit));
  const text = boxAround(sentences);
  const left = Math.max(column.left + 0.1 * unit, text.left - 4 * unit);
  const right = Math.min(column.right + 0.5 * unit, text.right + 8 * unit);
  const marks = inColumn.filter(
    (mark) =>
      mark.left >= left && mark.right <= right && widthOf(mark) + heightOf(mark) > 0.7 * unit,
  );
  const lines = allLines.filter((line) => line.right > left && line.left < right);
  const starts = findStarts(lines, marks, unit);

  const cuts = [-Infinity, ...starts.map((top) => top - 0.5 * unit), Infinity];
  return cuts.slice(1).flatMap((to, index) => {
    const from = cuts[index]!;
    const between = marks.filter((mark) => centreY(mark) >= from && centreY(mark) < to);
    return splitAtGaps(between, WIDEST_INNER_GAP * unit)
      .map((box, part) => ({ ...box, isQuestion: index > 0 && part === 0 }))
      .filter(
        (block) =>
          sentences.filter((line) => isCentredIn(block, line)).length >= (block.isQuestion ? 1 : 3),
      );
  });
}
