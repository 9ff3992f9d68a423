import type { Bitmap } from './bitmap';
import {
  averageColour,
  findPaper,
  holdsPrint,
  tintDifference,
  type Cell,
  type CellGrid,
} from './paper-cells';
import { quantile, shareOf, sum } from './statistics';

/** The longest side of the bitmap to estimate from. Pick its pixels; do not average them. */
export const LIGHT_SAMPLE_SIDE = 400;

export interface PaperLight {
  /** A small picture of the sheet as it would look with nothing on it. */
  blankSheet: Bitmap;
  /** How bright the dark specks of the paper's grain are, as a share of the paper. */
  grainLevel: number;
  /** The same for the darkest print. */
  inkLevel: number;
}

const CELL = 5;

function measureCell({ width, height, data }: Bitmap, column: number, row: number): Cell {
  const pixels: number[] = [];
  let brightest = 0;
  let darkest = Infinity;
  for (let y = row * CELL; y < Math.min(height, (row + 1) * CELL); y++) {
    const end = (y * width + Math.min(width, (column + 1) * CELL)) * 4;
    for (let i = (y * width + column * CELL) * 4; i < end; i += 4) {
      const level = data[i]! + data[i + 1]! + data[i + 2]!;
      if (level > brightest) brightest = level;
      if (level < darkest) darkest = level;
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

/** False for a picture of something else, whose smoothest part may be a sky or a wall. */
function isSheet(paper: readonly Cell[], { cells }: CellGrid): boolean {
  if (paper.length < 0.2 * cells.length) return false;
  const usual = averageColour(paper);
  const channels = [usual.red, usual.green, usual.blue];
  return (
    Math.min(...channels) > 0.35 * Math.max(...channels) &&
    shareOf(paper, (cell) => tintDifference(cell, usual) < 0.2) > 0.85 &&
    paper.filter(holdsPrint).length >= 0.25 * cells.filter(holdsPrint).length
  );
}

/** Only a screen or a corrected scan has a few exact levels, free of noise, in all its blanks. */
function isEvenAlready(blanks: readonly Cell[]): boolean {
  const counts = new Array<number>(257).fill(0);
  for (const { level, darkest } of blanks) {
    if (level > 252) counts[256]!++;
    else if (level - darkest < 2.5) counts[Math.round(level)]!++;
  }
  return sum(counts.sort((a, b) => b - a).slice(0, 3)) > 0.9 * blanks.length;
}

/** How the paper is lit, or null for a picture that evening out would not improve. */
export function estimatePaperLight(bitmap: Bitmap): PaperLight | null {
  const grid = measureCells(bitmap);
  const paper = findPaper(grid);
  const blanks = paper.filter((cell) => cell.darkest > cell.level - 14);
  if (!isSheet(paper, grid) || isEvenAlready(blanks)) return null;
  const depths = (cells: Cell[]) => cells.map((cell) => cell.darkest / cell.level);
  return {
    blankSheet: paintBlankSheet(grid, new Set(paper)),
    grainLevel: quantile(depths(paper.filter((cell) => !holdsPrint(cell))), 0.2),
    inkLevel: quantile(depths(paper.filter(holdsPrint)), 0.1),
  };
}
