import type { Bitmap } from './bitmap';
import { median } from './statistics';

/** Neighbouring ink pixels in one row, from `from` up to but not including `to`. */
export interface Run {
  y: number;
  from: number;
  to: number;
}

interface Cells {
  columns: number;
  brightest: Uint8Array;
  darkest: Uint8Array;
}

const CELL = 8;
const ROWS_PER_SLICE = 20 * CELL;

/** The brightest and the darkest level in each cell, from a quarter of its pixels. */
function measureCells({ width, height, data }: Bitmap): Cells {
  const columns = Math.ceil(width / CELL);
  const rows = Math.ceil(height / CELL);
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
  return { columns, brightest, darkest };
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
function inkThresholds({ columns, brightest, darkest }: Cells): Uint8Array {
  // Taking the dimmest paper nearby keeps the edges of shadows and of the sheet from being ink.
  const paper = lowestNearby(brightest, columns);
  const ink = lowestNearby(darkest, columns);
  return paper.map((level, i) =>
    Math.max(0, level - Math.max(14, 0.11 * level, 0.3 * (level - ink[i]!))),
  );
}

/** A dark-mode screenshot: one dark level fills the blanks and also lies behind the writing. */
function isLightOnDark({ brightest, darkest }: Cells): boolean {
  const ground = median(darkest);
  if (ground > 90) return false;
  let blank = 0;
  let balance = 0;
  darkest.forEach((level, i) => {
    const isGround = Math.abs(level - ground) <= 8;
    if (brightest[i]! - level > 50) balance += isGround ? 1 : -1;
    else if (isGround) blank++;
  });
  return balance > 0 && blank > darkest.length / 4;
}

function inverted(bitmap: Bitmap): Bitmap {
  const data = bitmap.data.slice();
  for (let i = 0; i < data.length; i += 4) data[i] = 255 - data[i]!;
  return { ...bitmap, data };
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
export function* findInk(picture: Bitmap): Generator<void, Run[]> {
  const cells = measureCells(picture);
  yield;
  const bitmap = isLightOnDark(cells) ? inverted(picture) : picture;
  const thresholds = inkThresholds(bitmap === picture ? cells : measureCells(bitmap));
  const runs: Run[] = [];
  for (let y = 0; y < bitmap.height; y++) {
    if (y % ROWS_PER_SLICE === 0) yield;
    scanRow(bitmap, y, thresholds, runs);
  }
  return runs;
}
