import { pens } from '@/constants/theme';
import { distance, type Point } from '@/lib/geometry/shapes';
import { RULE_SPACING } from '@/lib/ink/sheet';
import { inkPoint, type Stroke } from '@/lib/ink/stroke';
import type { Result } from '@/lib/schedule/session';

import { GLYPHS } from './glyphs';
import type { Exercise } from './questions/exercise';
import type { Random } from './random';

/** Sheet units to one step of a glyph's grid. */
const UNIT = 4.6;
const PEN_WIDTH = 4;
const SLANT = 0.16;
const SAMPLE_SPACING = 5;
const SHIFTS: Record<string, number> = { '^': -5, _: 2 };

/** A Catmull-Rom curve through the points, sampled about as a stylus would be. */
function curveThrough(points: Point[]): Point[] {
  return points.flatMap((b, index) => {
    const c = points[index + 1];
    if (!c) return b;
    const [a = b, d = c] = [points[index - 1], points[index + 2]];
    const steps = Math.ceil(distance(b, c) / SAMPLE_SPACING);
    const along = (axis: keyof Point, t: number) => {
      const [p, q, r, s] = [a[axis], b[axis], c[axis], d[axis]];
      return q + (t / 2) * (r - p + t * (2 * p - 5 * q + 4 * r - s + t * (3 * (q - r) + s - p)));
    };
    return Array.from({ length: steps }, (_, step) => ({
      x: along('x', step / steps),
      y: along('y', step / steps),
    }));
  });
}

function createHand(random: Random) {
  const strokes: Stroke[] = [];

  function draw(through: Point[], color: string) {
    const firmness = random.between(0.15, 0.35);
    const points = curveThrough(through).map(({ x, y }, index, all) =>
      inkPoint(x, y, 0.38 + firmness * Math.sin((Math.PI * index) / all.length)),
    );
    strokes.push({ points, color, width: PEN_WIDTH });
  }

  /** Returns how far the pen moved on. */
  function letter(character: string, start: Point, size: number, color: string): number {
    const glyph = GLYPHS[character];
    if (!glyph) throw new Error(`The sample's handwriting has no "${character}"`);
    const slant = SLANT + random.between(-0.06, 0.06);
    let width = 0;
    for (const part of glyph.split('|')) {
      const through = part.split(' ').map((point) => {
        const [across, up] = [parseInt(point.charAt(0), 16), 9 - parseInt(point.charAt(1), 16)];
        width = Math.max(width, across);
        return { x: start.x + (across + up * slant) * size, y: start.y - up * size };
      });
      draw(through, color);
    }
    return (width + random.between(1.7, 2.3)) * size;
  }

  /** Returns the x at which the line ends. */
  function write(text: string, start: Point, color: string): number {
    const drift = random.between(-0.012, 0.004);
    let { x } = start;
    for (const [, script = '', character = ''] of text.matchAll(/([_^]?)(.)/g)) {
      const y =
        start.y +
        (x - start.x) * drift +
        ((SHIFTS[script] ?? 0) + random.between(-0.3, 0.3)) * UNIT;
      const size = UNIT * (script ? 0.6 : random.between(0.93, 1.07));
      x += character === ' ' ? 3.5 * UNIT : letter(character, { x, y }, size, color);
    }
    return x;
  }

  return { strokes, draw, write };
}

/** An attempt on the working paper, marked in red afterwards. */
export function handwrite(
  { right, wrong }: Exercise['working'],
  result: Result,
  random: Random,
): Stroke[] {
  const { strokes, draw, write } = createHand(random);
  const color = random.chance(0.3) ? pens.blue : pens.black;
  const lines = result === 'wrong' ? wrong : right;
  const lineStart = (index: number) => ({
    x: random.between(66, 84),
    y: RULE_SPACING * (2 * index + 2) - 6,
  });

  let end = { x: 0, y: 0 };
  lines.forEach((line, index) => {
    const start = lineStart(index);
    end = { x: write(line, start, color) + 44, y: start.y };
  });

  const mark = (...offsets: [number, number][]) =>
    draw(
      offsets.map(([x, y]) => ({ x: end.x + x, y: end.y + y })),
      pens.red,
    );
  if (result === 'correct') mark([0, -22], [16, 2], [16, 2], [38, -36], [64, -62]);
  else if (result === 'unsure') write('?', end, pens.red);
  else {
    write('X', end, pens.red);
    write(`→ ${right.at(-1)?.replace(/^(=|answer:) /, '')}`, lineStart(lines.length), pens.red);
  }
  return strokes;
}
