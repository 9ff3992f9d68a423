import { typeset } from '@/lib/text/typeset';

export type Canvas = OffscreenCanvasRenderingContext2D;

const FONT_SIZE = 23;
const FAMILIES =
  '"Times New Roman", "Liberation Serif", "Noto Serif CJK KR", AppleMyungjo, Batang, serif';

export const font = (size = FONT_SIZE, style = '') => `${style} ${size}px ${FAMILIES}`;

/** A run of text or a formula, drawn from its left end on the baseline. */
interface Piece {
  width: number;
  above: number;
  below: number;
  draw(x: number, y: number): void;
}

function plain(canvas: Canvas, text: string): Piece {
  return {
    width: canvas.measureText(text).width,
    above: FONT_SIZE,
    below: FONT_SIZE * 0.3,
    draw: (x, y) => canvas.fillText(text, x, y),
  };
}

function formula(canvas: Canvas, tex: string): Piece {
  const drawn = typeset(tex);
  if (!drawn) throw new Error(`A sample question has bad TeX: ${tex}`);
  const [left = 0, , units = 1] = drawn.viewBox.split(' ').map(Number);
  const scale = (drawn.width * FONT_SIZE) / units;
  return {
    width: drawn.width * FONT_SIZE,
    above: (drawn.height - drawn.depth) * FONT_SIZE,
    below: drawn.depth * FONT_SIZE,
    draw(x, y) {
      canvas.save();
      canvas.transform(scale, 0, 0, scale, x - left * scale, y);
      canvas.fill(new Path2D(drawn.glyphs));
      canvas.fill(new Path2D(drawn.bars));
      canvas.restore();
    },
  };
}

const widthOf = (pieces: Piece[]) => pieces.reduce((sum, { width }) => sum + width, 0);

function wrap(canvas: Canvas, text: string, width: number): Piece[][] {
  let line: Piece[] = [];
  const lines = [line];
  // A word takes in any formula that touches it, and the spaces after it.
  for (const [word] of text.matchAll(/(?:\$[^$]+\$|[^\s$])+\s*/g)) {
    const pieces = word
      .split('$')
      .map((part, index) => (index % 2 ? formula : plain)(canvas, part));
    if (line.length > 0 && widthOf(line) + widthOf(pieces) > width) lines.push((line = []));
    line.push(...pieces);
  }
  return lines;
}

/** Returns the bottom of what it drew. A paragraph that is one formula is centred. */
export function drawParagraph(
  canvas: Canvas,
  text: string,
  left: number,
  top: number,
  width: number,
): number {
  canvas.font = font();
  let y = top;
  for (const line of wrap(canvas, text, width)) {
    let x = left + (/^\$[^$]+\$$/.test(text) ? (width - widthOf(line)) / 2 : 0);
    y += Math.max(...line.map(({ above }) => above));
    for (const piece of line) {
      piece.draw(x, y);
      x += piece.width;
    }
    y += Math.max(...line.map(({ below }) => below)) + 4;
  }
  return y;
}
