import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';

import { colors } from '@/constants/theme';
import type { PhotoEdits } from '@/lib/photos/photo-edits';

/** Paints white-out on a picture that is `width` wide. */
export function drawCovers(canvas: SkCanvas, covers: PhotoEdits['covers'], width: number): void {
  const toPoint = ([x, y]: [number, number]) => ({ x: x * width, y: y * width });
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.paper));
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const cover of covers) {
    if (cover.kind === 'box') {
      const from = toPoint(cover.from);
      const to = toPoint(cover.to);
      paint.setStyle(PaintStyle.Fill);
      canvas.drawRect(Skia.XYWHRect(from.x, from.y, to.x - from.x, to.y - from.y), paint);
    } else {
      // The first point comes twice, so that a single tap leaves a dot.
      const points = [...cover.points.slice(0, 1), ...cover.points].map(toPoint);
      const path = Skia.Path.Polygon(points, false);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(cover.width * width);
      canvas.drawPath(path, paint);
      path.dispose();
    }
  }
  paint.dispose();
}
