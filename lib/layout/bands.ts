import { boxAround, growToHold, heightOf, isCentredIn, widthOf, type Box } from './box';
import type { Row } from './rows';
import { quantile, shareOf, sum } from './statistics';

/** Marks with no blank line between them. */
interface Band extends Box {
  marks: Box[];
}

const WIDEST_INNER_GAP = 3.8;

function findBands(marks: readonly Box[], unit: number): Band[] {
  const bands: Band[] = [];
  let band: Band | undefined;
  for (const mark of [...marks].sort((a, b) => a.top - b.top)) {
    if (band && mark.top - band.bottom <= 1.3 * unit) growToHold(band, mark);
    else bands.push((band = { ...boxAround([mark]), marks: [] }));
    band.marks.push(mark);
  }
  return bands;
}

/** Parts marks at every tall blank, and trims blots and working off the ends of each part. */
export function splitAtGaps(marks: readonly Box[], rows: readonly Row[], unit: number): Box[] {
  const isBlot = (band: Band) => Math.min(sum(band.marks.map(widthOf)), widthOf(band)) < 2.5 * unit;
  const isFigure = (mark: Box) => Math.min(widthOf(mark), heightOf(mark)) > 5 * unit;
  const bands = findBands(marks, unit);
  const letterHeight = (band: Band) => quantile(band.marks.map(heightOf), 0.75);
  function isWorking(band: Band) {
    const own = rows.filter((row) => isCentredIn(band, row));
    return (
      letterHeight(band) > 1.35 * Math.max(unit, letterHeight(bands[0]!)) &&
      shareOf(own, (row) => !row.isPrinted) > 0.6 &&
      !band.marks.some(isFigure)
    );
  }

  const parts: Band[][] = [];
  bands.forEach((band, i) => {
    const gap = (band.top - (bands[i - 1]?.bottom ?? -Infinity)) / unit;
    // A crease leaves a trail of blots, which must not bridge a blank.
    const followsBlots = i > 1 && isBlot(bands[i - 1]!) && isBlot(bands[i - 2]!);
    if (gap > WIDEST_INNER_GAP || followsBlots) parts.push([]);
    if (i === 0 || (!isBlot(band) && !isWorking(band))) parts[parts.length - 1]!.push(band);
  });
  return parts.filter((bands) => bands.length > 0).map(boxAround);
}
