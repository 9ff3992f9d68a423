import { boxAround, centreX, isCentredIn, widthOf, type Box } from './box';
import type { Row } from './rows';

/**
 * Whether a block is set like the head of a paper: centred lines, with no number and no running
 * text. A question with a centred formula has at least one of the two.
 */
export function looksLikeTitle(
  block: Box,
  { rows, sentences }: { rows: readonly Row[]; sentences: readonly Box[] },
  unit: number,
): boolean {
  const text = boxAround(sentences);
  const isIndented = (line: Box) => line.left - text.left > 2.5 * unit;
  const own = rows.filter((row) => isCentredIn(block, row));
  const centred = own.filter(
    (row) => row.isPrinted && isIndented(row) && Math.abs(centreX(row) - centreX(text)) < 2 * unit,
  );
  const hasRunningText = sentences.some(
    (line) => isCentredIn(block, line) && !isIndented(line) && widthOf(line) > widthOf(text) / 3,
  );
  return centred.length >= Math.max(2, own.length / 2) && !own[0]?.isNumbered && !hasRunningText;
}
