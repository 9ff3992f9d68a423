import type { Size } from '@/lib/geometry/shapes';

import { sum } from './statistics';

interface Colour {
  red: number;
  green: number;
  blue: number;
  /** Its brightness, never 0. */
  level: number;
}

/** A small square of the picture, with the colour of its brightest part. */
export interface Cell extends Colour {
  darkest: number;
}

export interface CellGrid extends Size {
  cells: Cell[];
}

/** Cells that shade smoothly into one another. */
interface Patch {
  cells: Cell[];
  touchesEdge: boolean;
}

export const holdsPrint = (cell: Cell): boolean => cell.darkest < 0.8 * cell.level - 5;

export const tintDifference = (a: Colour, b: Colour): number =>
  Math.abs(a.red / a.level - b.red / b.level) + Math.abs(a.blue / a.level - b.blue / b.level);

const shadesInto = (a: Cell, b: Cell): boolean =>
  Math.abs(a.level - b.level) <= 0.025 * (a.level + b.level) && tintDifference(a, b) <= 0.04;

function findPatches({ width, cells }: CellGrid): Patch[] {
  const seen = new Uint8Array(cells.length);
  const patches: Patch[] = [];
  for (let seed = 0; seed < cells.length; seed++) {
    if (seen[seed]) continue;
    seen[seed] = 1;
    const members = [seed];
    let touchesEdge = false;
    for (let next = 0; next < members.length; next++) {
      const i = members[next]!;
      const x = i % width;
      for (const j of [x > 0 ? i - 1 : -1, x < width - 1 ? i + 1 : -1, i - width, i + width]) {
        if (j < 0 || j >= cells.length) touchesEdge = true;
        else if (!seen[j] && shadesInto(cells[i]!, cells[j]!)) {
          seen[j] = 1;
          members.push(j);
        }
      }
    }
    patches.push({ cells: members.map((i) => cells[i]!), touchesEdge });
  }
  return patches;
}

export function averageColour(cells: readonly Cell[]): Colour {
  const average = (key: keyof Colour) => sum(cells.map((cell) => cell[key])) / cells.length;
  return {
    red: average('red'),
    green: average('green'),
    blue: average('blue'),
    level: average('level'),
  };
}

/**
 * The cells that show bare paper. Light changes gradually, so the sheet is the main patch. A sharp
 * shadow reaches in from the picture's edge, whereas a grey or coloured figure lies within.
 */
export function findPaper(grid: CellGrid): Cell[] {
  const weightOf = ({ cells }: Patch) =>
    sum(cells.map((cell) => cell.level * (holdsPrint(cell) ? 5 : 1)));
  const [sheet, ...others] = findPatches(grid)
    .filter((patch) => patch.cells.length >= 0.01 * grid.cells.length)
    .map((patch) => ({ ...patch, weight: weightOf(patch), colour: averageColour(patch.cells) }))
    .sort((a, b) => b.weight - a.weight);
  if (!sheet) return [];
  const shaded = others.filter(
    ({ touchesEdge, colour }) =>
      touchesEdge &&
      colour.level > 0.35 * sheet.colour.level &&
      tintDifference(colour, sheet.colour) < 0.2,
  );
  return [sheet, ...shaded].flatMap((patch) => patch.cells);
}
