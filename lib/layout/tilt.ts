import type { Point } from '@/lib/geometry/shapes';

import { centreX, centreY, widthOf, type Box } from './box';
import type { Run } from './ink';
import type { Line } from './lines';
import type { Fan, Perspective } from './perspective';
import { median, sum, thinOut } from './statistics';

const STEEPEST_TILT = 0.4;
const BINS = 2048;

/** How tightly the points gather on the lines of a fan that runs along y. */
function sharpness(points: readonly Point[], { slope, spread }: Fan, binWidth: number): number {
  const bins = new Uint16Array(BINS);
  const perBin = 2 / binWidth;
  let pairs = 0;
  for (let i = 0; i < points.length; i++) {
    const { x, y } = points[i]!;
    const bin = (((x - slope * y) / (1 + spread * y)) * perBin + BINS / 2) & (BINS - 1);
    // Bins overlap by half, so that a line on the border of two counts as much as any other.
    pairs += bins[bin]!++ + bins[(bin + 1) & (BINS - 1)]!++;
  }
  return pairs;
}

function bestOf<T>(candidates: readonly T[], score: (candidate: T) => number): T {
  const scores = candidates.map(score);
  return candidates[scores.indexOf(Math.max(...scores))]!;
}

/** 0, then whole numbers ever further either side, so that a tie goes to the smallest change. */
const outward = (count: number): number[] =>
  Array.from({ length: 2 * count + 1 }, (_, i) => (i % 2 ? (i + 1) / 2 : 0 - i / 2));

/** The rough slope of the text: the one at which letters line up best. */
export function findTilt(lettering: readonly Box[], centre: Point, unit: number): number {
  const transposed = thinOut(lettering, 1000).map((mark) => ({
    x: centreY(mark) - centre.y,
    y: centreX(mark) - centre.x,
  }));
  const slopes = outward(40).map((step) => (step * STEEPEST_TILT) / 40);
  return bestOf(
    slopes,
    (slope) =>
      // Less the pairs that wide bins find too, which tell only the outline of the text.
      sharpness(transposed, { slope, spread: 0 }, 0.6 * unit) -
      sharpness(transposed, { slope, spread: 0 }, 3 * unit) / 5,
  );
}

/** The straight line nearest to weighted points. `stiffness` holds its slope towards 0. */
function fitLine(points: readonly (Point & { weight: number })[], stiffness: number) {
  const weight = sum(points.map((p) => p.weight));
  const x = sum(points.map((p) => p.weight * p.x)) / weight;
  const y = sum(points.map((p) => p.weight * p.y)) / weight;
  const slope =
    sum(points.map((p) => p.weight * (p.x - x) * (p.y - y))) /
    (sum(points.map((p) => p.weight * (p.x - x) ** 2)) + stiffness * weight);
  return { slope, atZero: y - slope * x };
}

/** Refines the rough tilt from the slope that is left in each sentence. */
export function fitRows(sentences: readonly Line[], tilt: number, unit: number): Fan {
  const slopes = sentences.map((line) => ({
    x: centreY(line),
    y: fitLine(
      line.marks.map((mark) => ({ x: centreX(mark), y: centreY(mark), weight: widthOf(mark) })),
      1,
    ).slope,
    weight: widthOf(line) ** 2,
  }));
  let fit = { slope: 0, atZero: median(slopes.map(({ y }) => y)) };
  for (const tolerance of [0.03, 0.015, 0.008]) {
    const miss = ({ x, y }: Point) => (y - fit.atZero - fit.slope * x) / tolerance;
    const trusted = slopes.map((p) => ({ ...p, weight: p.weight / (1 + miss(p) ** 2) }));
    fit = fitLine(trusted, (2 * unit) ** 2);
  }
  return { slope: tilt + fit.atZero, spread: fit.slope };
}

/** Where ink starts or stops beside a blank: on margins, rules and the sides of boxes. */
function findEdges(runs: readonly Run[], centre: Point, unit: number): Point[] {
  const edges: Point[] = [];
  for (let i = 1; i < runs.length; i++) {
    const before = runs[i - 1]!;
    const run = runs[i]!;
    if (run.y === before.y && run.from - before.to < 0.8 * unit) continue;
    edges.push(
      { x: before.to - 0.5 - centre.x, y: before.y - centre.y },
      { x: run.from + 0.5 - centre.x, y: run.y - centre.y },
    );
  }
  return edges;
}

/** The fan on which margins and vertical rules are sharpest, searched from coarse to fine. */
export function* fitColumns(
  runs: readonly Run[],
  { centre, rows }: Omit<Perspective, 'columns'>,
  unit: number,
): Generator<void, Fan> {
  const edges = findEdges(runs, centre, unit);
  const halfWidth = 30 * unit;
  const scoreAt = (binWidth: number, points: readonly Point[], caution: number) => (fan: Fan) => {
    // A few lines fit almost any fan, so a skewed one has to be clearly sharper than a square one.
    const skew = Math.hypot(fan.slope + rows.slope, fan.spread * halfWidth);
    return sharpness(points, fan, binWidth) * (1 - caution * skew);
  };
  const moved = (fan: Fan, step: number, slopes: number, spreads: number): Fan => ({
    slope: fan.slope + slopes * step,
    spread: fan.spread + (spreads * step) / halfWidth,
  });

  const square = { slope: -rows.slope, spread: 0 };
  const roughScore = scoreAt(6, thinOut(edges, 900), 0.15);
  const finalists: Fan[] = [];
  for (const slopes of outward(6)) {
    if (slopes % 4 === 0) yield;
    const fans = outward(8).map((spreads) => moved(square, 0.014, slopes, 1.3 * spreads));
    finalists.push(bestOf(fans, roughScore));
  }

  const points = thinOut(edges, 2000);
  function* climb(start: Fan, steps: number[]) {
    let best = start;
    for (const step of steps) {
      const score = scoreAt(Math.max(2, 350 * step), points, 0.5);
      for (let moves = 0, from: Fan | undefined; best !== from && moves < 4; moves++) {
        const around = outward(1).flatMap((i) => outward(1).map((j) => moved(best, step, i, j)));
        from = best;
        best = bestOf([best, ...around.slice(1)], score);
      }
      yield;
    }
    return best;
  }
  const nearSquare = yield* climb(square, [0.003]);
  const skewed = yield* climb(bestOf(finalists, roughScore), [0.012, 0.006, 0.003, 0.0015]);
  return bestOf([square, nearSquare, skewed], scoreAt(3, points, 1.5));
}
