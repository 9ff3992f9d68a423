import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';

import { colors } from '@/constants/theme';
import { coverShape } from '@/lib/retouch/cover-shape';
import type { Cover } from '@/lib/retouch/retouching';

/** Paints white-out on a picture that is `width` wide. */
export function drawCovers(canvas: SkCanvas, covers: readonly Cover[], width: number): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.paper));
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const cover of covers) {
    const shape = coverShape(cover, width);
    const path = Skia.Path.MakeFromSVGString(shape.path);
    if (!path) continue;
    paint.setStyle(shape.style === 'fill' ? PaintStyle.Fill : PaintStyle.Stroke);
    paint.setStrokeWidth(shape.strokeWidth);
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}
