import {
  PathVerb,
  Skia,
  type SkCanvas,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';

import { outlineOf } from '@/lib/ink/outline';
import { byLayer, type Stroke } from '@/lib/ink/stroke';

function pathOf(stroke: Stroke): SkPath | null {
  const { start, curves } = outlineOf(stroke);
  if (!start) return null;
  const quads = curves.map((curve) => [PathVerb.Quad, ...curve]);
  return Skia.Path.MakeFromCmds([[PathVerb.Move, ...start], ...quads, [PathVerb.Close]]);
}

/** Draws strokes in sheet units, and keeps their paths until it is told to let them go. */
export class StrokePainter {
  private readonly paths = new Map<Stroke, SkPath | null>();

  paint(canvas: SkCanvas, strokes: readonly Stroke[]): void {
    const paint = Skia.Paint();
    for (const stroke of [...strokes].sort(byLayer)) {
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
