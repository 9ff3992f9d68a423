import type { Bitmap } from './bitmap';
import type { Mark } from './marks';
import { median, thinOut } from './statistics';

/** Flags the marks that are much bluer or redder than the paper: mostly a learner's pen. */
export function noteColours(marks: readonly Mark[], { width, data }: Bitmap): void {
  const blueness = (x: number, y: number) => {
    const i = (y * width + x) * 4;
    return (data[i + 2]! - data[i]!) / (data[i + 2]! + data[i]! + 40);
  };
  const paper = median(
    thinOut(marks, 200).map((mark) => blueness(mark.left, Math.max(0, mark.top - 3))),
  );
  const coloured = marks.filter(({ runs }) => {
    const { y, from, to } = runs[runs.length >> 1]!;
    return Math.abs(blueness((from + to) >> 1, y) - paper) > 0.08;
  });
  // A page that is nearly all in colour was printed so.
  if (coloured.length < 0.7 * marks.length) for (const mark of coloured) mark.isColoured = true;
}

/** Leaves out the marks on a much darker ground than most: a keyboard or the grain of a desk. */
export function onPaper(marks: readonly Mark[], { width, height, data }: Bitmap): Mark[] {
  const levelAt = (x: number, y: number) => data[(y * width + x) * 4 + 1]!;
  const ground = ({ left, top, right, bottom }: Mark) =>
    Math.max(
      levelAt(left, Math.max(0, top - 2)),
      levelAt(right - 1, Math.min(height - 1, bottom + 1)),
    );
  const darkest = 0.42 * median(thinOut(marks, 200).map(ground));
  return marks.filter((mark) => ground(mark) >= darkest);
}
