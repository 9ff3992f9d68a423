import {
  PathVerb,
  Skia,
  type SkCanvas,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';

import { outlineOf } from '@/lib/ink/outline';
import { isHighlight, type Stroke } from '@/lib/ink/stroke';

/** Curves through the midpoints of the outline's sides, so that it stays smooth when zoomed. */
function pathOf(stroke: Stroke): SkPath | null {
  const outline = outlineOf(stroke);
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    return [PathVerb.Quad, x, y, (x + nextX) / 2, (y + nextY) / 2];
  });
  const start = curves.at(-1)?.slice(3);
  if (!start) return null;
  return Skia.Path.MakeFromCmds([[PathVerb.Move, ...start], ...curves, [PathVerb.Close]]);
}

/** Draws strokes in sheet units, and keeps their paths until it is told to let them go. */
export class StrokePainter {
  private readonly paths = new Map<Stroke, SkPath | null>();

  /** Highlights go under the pen, whichever came first. */
  paint(canvas: SkCanvas, strokes: readonly Stroke[]): void {
    const paint = Skia.Paint();
    const penned = strokes.filter((stroke) => !isHighlight(stroke));
    for (const stroke of [...strokes.filter(isHighlight), ...penned]) {
      const path = this.paths.get(stroke) ?? pathOf(stroke);
      this.paths.set(stroke, path);
      paint.setColor(Skia.Color(stroke.color));
      if (path) canvas.drawPath(path, paint);
    }
    paint.dispose();
  }

  release(): void {
    for (const path of this.paths.values()) path?.dispose();
    this.paths.clear();
  }
}

export function paintOnce(canvas: SkCanvas, strokes: readonly Stroke[]): void {
  const painter = new StrokePainter();
  painter.paint(canvas, strokes);
  painter.release();
}

/** Unlike Skia's `createPicture`, this frees its recorder, which counts at one for each move. */
export function recordPicture(draw: (canvas: SkCanvas) => void = () => undefined): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
