import type { Bitmap } from './bitmap';

/** Neighbouring ink pixels in one row, from `from` up to but not including `to`. */
export interface Run {
  y: number;
  from: number;
  to: number;
}

const CELL = 8;
const ROWS_PER_SLICE = 20 * CELL;

/** The brightest and the darkest level in each cell, from half of its pixels. */
function measureCells({ width, height, data }: Bitmap, columns: number, rows: number) {
  const brightest = new Uint8Array(columns * rows);
  const darkest = new Uint8Array(columns * rows);
  for (let cell = 0; cell < brightest.length; cell++) {
    const left = (cell % columns) * CELL;
    const top = Math.floor(cell / columns) * CELL;
    const right = Math.min(width, left + CELL);
    const bottom = Math.min(height, top + CELL);
    let high = 0;
    let low = 255;
    for (let y = top; y < bottom; y += 2) {
      for (let i = (y * width + left) * 4, end = (y * width + right) * 4; i < end; i += 8) {
        const level = data[i]!;
        if (level > high) high = level;
        if (level < low) low = level;
      }
    }
    brightest[cell] = high;
    darkest[cell] = low;
  }
  return { brightest, darkest };
}

/** The lowest value among each cell and its eight neighbours. */
function lowestNearby(cells: Uint8Array, columns: number): Uint8Array {
  const inRow = cells.map((value, i) => {
    const x = i % columns;
    return Math.min(value, x > 0 ? cells[i - 1]! : 255, x < columns - 1 ? cells[i + 1]! : 255);
  });
  return inRow.map((value, i) =>
    Math.min(value, inRow[i - columns] ?? 255, inRow[i + columns] ?? 255),
  );
}

/** The level in each cell below which a pixel is ink. */
function inkThresholds(bitmap: Bitmap, columns: number): Uint8Array {
  const { brightest, darkest } = measureCells(bitmap, columns, Math.ceil(bitmap.height / CELL));
  // Taking the dimmest paper nearby keeps the edges of shadows and of the sheet from being ink.
  const paper = lowestNearby(brightest, columns);
  const ink = lowestNearby(darkest, columns);
  return paper.map((level, i) =>
    Math.max(0, level - Math.max(14, 0.11 * level, 0.3 * (level - ink[i]!))),
  );
}

function scanRow({ width, data }: Bitmap, y: number, thresholds: Uint8Array, runs: Run[]) {
  const start = y * width * 4;
  const end = start + width * 4;
  let cell = Math.floor(y / CELL) * Math.ceil(width / CELL);
  let run: Run | undefined;
  for (let i = start; i < end; cell++) {
    const threshold = thresholds[cell]!;
    for (const stop = i + CELL * 4 < end ? i + CELL * 4 : end; i < stop; i += 4) {
      if (data[i]! >= threshold) continue;
      const x = (i - start) >> 2;
      if (run?.to === x) run.to++;
      else runs.push((run = { y, from: x, to: x + 1 }));
    }
  }
}

/**
 * Finds what is darker than the paper around it, in reading order. Only the red channel is read:
 * it is the cheapest grey, and a marker's red circles and ticks barely show in it.
 */
export function* findInk(bitmap: Bitmap): Generator<void, Run[]> {
  const thresholds = inkThresholds(bitmap, Math.ceil(bitmap.width / CELL));
  const runs: Run[] = [];
  for (let y = 0; y < bitmap.height; y++) {
    if (y % ROWS_PER_SLICE === 0) yield;
    scanRow(bitmap, y, thresholds, runs);
  }
  return runs;
}
