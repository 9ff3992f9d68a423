import { heightOf, widthOf, type Box } from './box';
import type { Run } from './ink';
import { quantile } from './statistics';

/** A patch of connected ink: a letter, a word, a box, a stroke of a figure. */
export interface Mark extends Box {
  runs: Run[];
  isColoured: boolean;
  /** By the picture's left or right side. */
  isCutOff: boolean;
}

/** For each run, an earlier run of the same mark, or itself if it is the mark's first. */
function linkRuns(runs: readonly Run[]): Int32Array {
  const links = new Int32Array(runs.length);
  let above = 0;
  for (let i = 0; i < runs.length; i++) {
    const { y, from, to } = runs[i]!;
    let other = runs[above]!;
    while (other.y < y - 1 || (other.y < y && other.to < from)) other = runs[++above]!;
    let first = (links[i] = i);
    for (let j = above; other.y < y && other.from <= to; other = runs[++j]!) {
      let root = j;
      while (links[root] !== root) root = links[root] = links[links[root]!]!;
      if (root < first) first = links[first] = root;
      else links[root] = first;
    }
  }
  return links;
}

function gatherMarks(runs: readonly Run[], links: Int32Array): Mark[] {
  const marks: Mark[] = [];
  const markOfRun: Mark[] = [];
  for (let i = 0; i < runs.length; i++) {
    const run = runs[i]!;
    let mark = markOfRun[links[i]!];
    if (!mark) {
      mark = {
        left: run.from,
        top: run.y,
        right: run.to,
        bottom: 0,
        runs: [],
        isColoured: false,
        isCutOff: false,
      };
      marks.push(mark);
    }
    markOfRun.push(mark);
    mark.runs.push(run);
    mark.bottom = run.y + 1;
    if (run.from < mark.left) mark.left = run.from;
    if (run.to > mark.right) mark.right = run.to;
  }
  return marks;
}

export function* findMarks(runs: readonly Run[]): Generator<void, Mark[]> {
  const links = linkRuns(runs);
  yield;
  return gatherMarks(runs, links).filter((mark) => widthOf(mark) + heightOf(mark) > 2);
}

/** The height of a letter in the body text. */
export function measureUnit(marks: readonly Mark[]): number {
  // Counting each mark once for every stroke that a row crosses lets letters outvote specks.
  const heights: number[] = [];
  for (const mark of marks) {
    const height = heightOf(mark);
    if (mark.isColoured || height < 4 || widthOf(mark) < 0.4 * height) continue;
    const votes = Math.min(6, Math.floor(mark.runs.length / 5));
    for (let i = 0; i < votes; i++) heights.push(height);
  }
  return quantile(heights, 0.65);
}

export const isLettering = (mark: Box, unit: number): boolean =>
  heightOf(mark) >= 0.45 * unit && heightOf(mark) <= 1.7 * unit;

export const isSpeck = (mark: Box, unit: number): boolean =>
  widthOf(mark) + heightOf(mark) <= 0.7 * unit;
