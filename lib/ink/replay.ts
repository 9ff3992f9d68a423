import type { Ink } from './ink';
import type { Stroke } from './stroke';

/** Strokes carry no times, so a replay goes by points: a little faster than a hand writes. */
const POINTS_PER_MS = 0.2;
const LONGEST_MS = 30_000;
/** The pause after each stroke, counted in points. */
const LIFT = 10;

/** Clears the sheet and writes its strokes again in their order. */
export function startReplay(ink: Ink) {
  const strokes = ink.strokes;
  const lengthOf = (stroke: Stroke) => stroke.points.length + LIFT;
  const total = strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0);
  const pace = Math.max(POINTS_PER_MS, total / LONGEST_MS);
  let [index, written] = [0, 0];
  ink.clear();

  return {
    /** Writes on to this moment of the replay, and returns whether any is left. */
    playTo(elapsedMs: number): boolean {
      const reach = elapsedMs * pace;
      const from = index;
      let stroke = strokes[index];
      while (stroke && written + lengthOf(stroke) <= reach) {
        written += lengthOf(stroke);
        stroke = strokes[++index];
      }
      if (index > from) ink.add(strokes.slice(from, index));
      const points = stroke?.points.slice(0, 1 + reach - written);
      ink.live.send(stroke && points ? { ...stroke, points } : null);
      return stroke !== undefined;
    },
  };
}
