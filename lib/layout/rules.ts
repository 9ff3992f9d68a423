import { heightOf, widthOf, type Box } from './box';
import type { Mark } from './marks';
import { toPage, type Perspective } from './perspective';

const LANE = 2;
const WIDEST_BREAK = 2;

/** The page heights at which each narrow vertical lane holds a thin upright stroke. */
function strokesByLane(marks: readonly Mark[], view: Perspective, unit: number) {
  const lanes = new Map<number, number[]>();
  for (const mark of marks) {
    if (heightOf(mark) < (widthOf(mark) < 0.4 * unit ? 1.3 : 3) * unit) continue;
    for (const { y, from, to } of mark.runs) {
      if (to - from > 0.5 * unit) continue;
      const point = toPage(view, (from + to) / 2, y);
      // A stroke counts in two lanes, so that a rule may waver.
      for (let lane = Math.floor(point.x / LANE), last = lane + 1; lane <= last; lane++) {
        const heights = lanes.get(lane);
        if (heights) heights.push(point.y);
        else lanes.set(lane, [point.y]);
      }
    }
  }
  return lanes;
}

/** Long vertical lines, even faint ones that come in pieces. One line may be listed twice. */
export function findRules(
  marks: readonly Mark[],
  view: Perspective,
  unit: number,
  shortest: number,
): Box[] {
  const rules: Box[] = [];
  for (const [lane, strokes] of strokesByLane(marks, view, unit)) {
    if (strokes.length < 0.7 * shortest) continue;
    const heights = new Float64Array(strokes).sort();
    let first = 0;
    for (let i = 1; i <= heights.length; i++) {
      const bottom = heights[i - 1]!;
      if (i < heights.length && heights[i]! - bottom <= WIDEST_BREAK * unit) continue;
      const top = heights[first]!;
      if (bottom - top >= shortest && i - first >= 0.7 * (bottom - top)) {
        rules.push({ left: lane * LANE, right: lane * LANE, top, bottom });
      }
      first = i;
    }
  }
  return rules;
}
