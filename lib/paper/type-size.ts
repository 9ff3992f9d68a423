import type { Bitmap } from '@/lib/layout/bitmap';
import { quantile, sum } from '@/lib/layout/statistics';

/** Lines are measured in narrow upright strips, across which a tilted or curved one hardly drifts. */
const STRIPS = 8;
const STRIP_WIDTH = 24;
/** Less change in brightness than this along a strip's row is the paper's grain. */
const FAINTEST_TEXT = 60;
/** A line that is thinner, in pixels, is a rule. */
const THINNEST_LINE = 3;
const FEWEST_LINES = 4;

interface Line {
  height: number;
  /** The mean of its rows' busyness. Print is busier than handwriting and figures. */
  weight: number;
}

/** How much the brightness changes along each row of a strip. */
function busyness({ data, width, height }: Bitmap, left: number): number[] {
  return Array.from({ length: height }, (_, y) => {
    const green = (y * width + left) * 4 + 1;
    let change = 0;
    for (let at = green; at < green + STRIP_WIDTH * 4; at += 4) {
      change += Math.abs(data[at]! - data[at + 4]!);
    }
    return change;
  });
}

function linesIn(rows: number[]): Line[] {
  const quiet = quantile(rows, 0.15);
  const threshold = quiet + Math.max(FAINTEST_TEXT, (quantile(rows, 0.97) - quiet) * 0.25);
  const lines: Line[] = [];
  let top = 0;
  [...rows, 0].forEach((change, y) => {
    if (change > threshold) return;
    const height = y - top;
    if (height >= THINNEST_LINE) lines.push({ height, weight: sum(rows.slice(top, y)) / height });
    top = y + 1;
  });
  return lines;
}

/** The usual height of a picture's letters, as a share of its width. Null if it shows no text. */
export function typeSizeOf(bitmap: Bitmap): number | null {
  const room = bitmap.width - STRIP_WIDTH - 1;
  if (room < 0) return null;
  const lines = Array.from({ length: STRIPS }, (_, strip) => (strip + 0.5) / STRIPS)
    .flatMap((across) => linesIn(busyness(bitmap, Math.floor(across * room))))
    .sort((a, b) => a.height - b.height);
  if (lines.length < FEWEST_LINES) return null;

  let toMiddle = sum(lines.map(({ weight }) => weight)) / 2;
  const usual = lines.find(({ weight }) => (toMiddle -= weight) <= 0);
  return usual ? usual.height / bitmap.width : null;
}
