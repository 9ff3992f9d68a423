import { colors } from '@/constants/theme';
import type { Size } from '@/lib/geometry/shapes';
import { PHOTO_LIMITS, scaledBy, shrunkToFit } from '@/lib/photos/limits';
import type { NewPhoto } from '@/lib/photos/photo';
import { NO_EDITS } from '@/lib/photos/photo-edits';

import { drawParagraph, font, type Canvas } from './lettering';
import type { Entry } from './questions/catalogue';
import type { Figure } from './questions/exercise';

const PAGE_WIDTH = 660;
const PIXELS_PER_UNIT = 2;
const MARGIN = 28;
const LEFT = 70;
const WIDTH = PAGE_WIDTH - LEFT - MARGIN;
const GAP = 12;

/* Each part draws from `top` down, and returns where it ends. */

function drawPassage(canvas: Canvas, paragraphs: string[], top: number): number {
  const bottom = paragraphs.reduce(
    (y, text) => drawParagraph(canvas, text, LEFT + 16, y, WIDTH - 26) + GAP,
    top + GAP,
  );
  canvas.strokeRect(LEFT, top, WIDTH, bottom - top);
  return bottom;
}

function drawFigure(canvas: Canvas, figure: Figure, top: number): number {
  canvas.save();
  canvas.translate(LEFT + (WIDTH - figure.width) / 2, top);
  canvas.fillStyle = colors.paperRule;
  canvas.fill(new Path2D(figure.shaded));
  canvas.lineWidth = 1.6;
  canvas.stroke(new Path2D(figure.lines));
  canvas.fillStyle = colors.onPaper;
  canvas.textAlign = 'center';
  canvas.textBaseline = 'middle';
  for (const [text, x, y] of figure.labels) {
    canvas.font = font(19, /^\d/.test(text) ? '' : 'italic');
    canvas.fillText(text, x, y);
  }
  canvas.restore();
  return top + figure.height;
}

function drawChoices(canvas: Canvas, choices: string[], top: number): number {
  if (choices.some((choice) => choice.length > 7)) {
    return choices.reduce(
      (y, choice) => drawParagraph(canvas, choice, LEFT, y + 2, WIDTH + 16),
      top,
    );
  }
  const column = WIDTH / choices.length;
  return Math.max(
    ...choices.map((choice, index) =>
      drawParagraph(canvas, choice, LEFT + index * column, top, WIDTH),
    ),
  );
}

function drawQuestion(canvas: Canvas, { number, prompt, passage, figure, choices }: Entry): number {
  canvas.fillStyle = canvas.strokeStyle = colors.onPaper;
  canvas.font = font(26, 'bold');
  canvas.fillText(`${number}.`, LEFT - GAP - canvas.measureText(`${number}.`).width, MARGIN + 23);

  let y = MARGIN;
  for (const text of prompt.split('\n')) y = drawParagraph(canvas, text, LEFT, y, WIDTH) + GAP;
  if (passage) y = drawPassage(canvas, passage, y) + GAP;
  if (figure) y = drawFigure(canvas, figure, y) + GAP;
  if (choices) y = drawChoices(canvas, choices, y) + GAP;
  return y - GAP + MARGIN;
}

function blankCanvas({ width, height }: Size): Canvas {
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!canvas) throw new Error('This browser cannot draw the sample questions');
  canvas.fillStyle = colors.paper;
  canvas.fillRect(0, 0, width, height);
  return canvas;
}

async function toJpeg(entry: Entry, size: Size): Promise<Uint8Array> {
  const context = blankCanvas(size);
  context.scale(size.width / PAGE_WIDTH, size.width / PAGE_WIDTH);
  drawQuestion(context, entry);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.72 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** The question as it would look cropped from a workbook. */
export async function photograph(entry: Entry): Promise<NewPhoto> {
  const height = drawQuestion(blankCanvas({ width: 1, height: 1 }), entry);
  const size = scaledBy({ width: PAGE_WIDTH, height }, PIXELS_PER_UNIT);
  const [file, thumbnail] = await Promise.all([
    toJpeg(entry, size),
    toJpeg(entry, shrunkToFit(size, PHOTO_LIMITS.thumbnailSide)),
  ]);
  return { ...size, file, thumbnail, original: null, edits: NO_EDITS };
}
