import { heightOf } from './box';
import type { Mark } from './marks';

/** The highest ink in each of the marks' first pixel columns; Infinity where there is none. */
function skyline(marks: readonly Mark[], length: number): number[] {
  const runs = marks.flatMap((mark) => mark.runs);
  const left = runs.reduce((x, run) => Math.min(x, run.from), Infinity);
  const tops = new Array<number>(length).fill(Infinity);
  for (const { y, from, to } of runs) {
    for (let x = from - left; x < Math.min(length, to - left); x++) tops[x] = Math.min(tops[x]!, y);
  }
  return tops;
}

/**
 * Whether a row's first marks have the shape of "7." or "26.": something narrow and tall, then ink
 * on the baseline alone, then a space. Nothing is read.
 */
export function opensWithNumber(marks: readonly Mark[], first: Mark): boolean {
  const height = heightOf(first);
  const top = first.runs[0]!.y;
  const shape = skyline(marks, Math.ceil(2.8 * height))
    .map((y) => (y === Infinity ? ' ' : y >= top + 0.58 * height ? '.' : '|'))
    .join('');
  const digits = /^(\|+(?:[ .]{0,4}\|+)?)(?:\.* +\.+|\.\.+) /.exec(shape)?.[1];
  if (!digits) return false;
  const aspect = digits.length / height;
  // One square shape is the capital letter of a choice.
  const isLetter = aspect > 0.85 && aspect < 1.15 && !digits.includes(' ');
  return aspect <= 1.75 && !isLetter;
}
