import { Canvas, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Ink } from '@/lib/ink/ink';
import { pageOf } from '@/lib/ink/sheet';
import type { Stroke } from '@/lib/ink/stroke';
import { scaleOf, visibleBounds, type PageWindow } from '@/lib/ink/viewport';
import { blankPicture } from '@/services/ink/page-picture';
import { paintOnce, recordPicture } from '@/services/ink/paint-strokes';

const pictureOf = (stroke: Stroke, window: PageWindow) =>
  recordPicture((canvas) => {
    const scale = scaleOf(window.frame, window.viewport.zoom);
    const { left, top } = visibleBounds(window);
    canvas.scale(scale, scale);
    canvas.translate(-left, -top);
    paintOnce(canvas, [stroke]);
  });

/** The stroke under the pen, on a canvas of its own that redraws without React. */
export function LiveInk({ ink, window }: { ink: Ink; window: PageWindow }) {
  const picture = useSharedValue(blankPicture());

  useEffect(() => {
    let isDrawn = false;
    return ink.live.listen((stroke) => {
      const wasDrawn = isDrawn;
      isDrawn = stroke !== null && pageOf(stroke) === window.page;
      if (stroke && isDrawn) picture.set(pictureOf(stroke, window));
      // The settled ink is another view. Clearing a frame after it keeps a stroke from blinking.
      else if (wasDrawn) requestAnimationFrame(() => isDrawn || picture.set(blankPicture()));
    });
  }, [ink, window, picture]);

  return useMemo(
    () => (
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    ),
    [picture],
  );
}
