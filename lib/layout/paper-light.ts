import type { Bitmap } from './bitmap';
import { findPaper, type Cell, type CellGrid } from './paper-cells';
import { quantile } from './statistics';

/** The longest side of the bitmap to estimate from. Pick its pixels; do not average them. */
export const LIGHT_SAMPLE_SIDE = 400;

export interface PaperLight {
  /** A small picture of the sheet as it would look with nothing on it. */
  blankSheet: Bitmap;
  /** How bright the darkest print is, as a share of the paper beside it. */
  inkLevel: number;
}

const CELL = 5;

function measureCell({ width, height, data }: Bitmap, column: number, row: number): Cell {
  const pixels: number[] = [];
  let brightest = 0;
  let darkest = Infinity;
  let total = 0;
  for (let y = row * CELL; y < Math.min(height, (row + 1) * CELL); y++) {
    const end = (y * width + Math.min(width, (column + 1) * CELL)) * 4;
    for (let i = (y * width + column * CELL) * 4; i < end; i += 4) {
      const level = data[i]! + data[i + 1]! + data[i + 2]!;
      if (level > brightest) brightest = level;
      if (level < darkest) darkest = level;
      total += level;
      pixels.push(i);
    }
  }
  // Averaging the brighter pixels leaves out both the print and the sensor's noise.
  let red = 0;
  let green = 0;
  let blue = 0;
  let count = 0;
  for (const i of pixels) {
    if (data[i]! + data[i + 1]! + data[i + 2]! < 0.92 * brightest - 12) continue;
    red += data[i]!;
    green += data[i + 1]!;
    blue += data[i + 2]!;
    count++;
  }
  return {
    red: red / count,
    green: green / count,
    blue: blue / count,
    level: (red + green + blue) / count / 3 + 1,
    darkest: darkest / 3,
    mean: total / pixels.length / 3,
  };
}

function measureCells(bitmap: Bitmap): CellGrid {
  const width = Math.ceil(bitmap.width / CELL);
  const height = Math.ceil(bitmap.height / CELL);
  const cells = Array.from({ length: width * height }, (_, i) =>
    measureCell(bitmap, i % width, Math.floor(i / width)),
  );
  return { width, height, cells };
}

/** Paper keeps its colour; any other cell blends the nearest paper in the four directions. */
function paintBlankSheet({ width, height, cells }: CellGrid, paper: Set<Cell>): Bitmap {
  const [anyPaper] = paper;
  const faint = 1e-4;
  const sums = cells.map(() => ({
    red: faint * anyPaper!.red,
    green: faint * anyPaper!.green,
    blue: faint * anyPaper!.blue,
    weight: faint,
  }));
  const sweep = (start: number, stride: number, length: number) => {
    let source: Cell | undefined;
    let distance = 0;
    for (let i = start, n = 0; n < length; i += stride, n++, distance++) {
      if (paper.has(cells[i]!)) {
        source = cells[i];
        distance = 0;
      }
      if (!source) continue;
      const weight = 1 / (distance + 0.01);
      const total = sums[i]!;
      total.red += weight * source.red;
      total.green += weight * source.green;
      total.blue += weight * source.blue;
      total.weight += weight;
    }
  };
  for (let y = 0; y < height; y++) {
    sweep(y * width, 1, width);
    sweep((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    sweep(x, width, height);
    sweep((height - 1) * width + x, -width, height);
  }
  const data = new Uint8ClampedArray(cells.length * 4);
  sums.forEach(({ red, green, blue, weight }, i) =>
    data.set([red / weight, green / weight, blue / weight, 255], i * 4),
  );
  return { width, height, data };
}

/** Only a screen or a corrected scan has the very same level from one cell to the next. */
function isEvenAlready(paper: readonly Cell[]): boolean {
  const usual = quantile(
    paper.map((cell) => cell.level),
    0.5,
  );
  return paper.filter((cell) => Math.abs(cell.level - usual) <= 2.5).length >= 0.95 * paper.length;
}

/** How the paper is lit, or null for a picture that evening out would not improve. */
export function estimatePaperLight(bitmap: Bitmap): PaperLight | null {
  const grid = measureCells(bitmap);
  const paper = findPaper(grid);
  if (paper.length < 0.15 * grid.cells.length || isEvenAlready(paper)) return null;
  const print = paper.map((cell) => cell.darkest / cell.level).filter((share) => share < 0.75);
  return { blankSheet: paintBlankSheet(grid, new Set(paper)), inkLevel: quantile(print, 0.1) };
}
