import type { SkImage } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';

import type { Point, Size } from '@/lib/geometry/shapes';
import type { Steer } from '@/lib/ink/viewport';
import type { Cover, Position, RetouchAction } from '@/lib/retouch/retouching';
import { placePicture, WHOLE_PICTURE, zoomed } from '@/lib/retouch/zoom';
import { sizeOf } from '@/services/photos/raster';

import { RetouchCanvas } from './RetouchCanvas';
import { BRUSH_WIDTHS, type Tool } from './WhiteOutTools';

interface Props {
  image: SkImage;
  stage: Size;
  covers: readonly Cover[];
  drawing: Cover | null;
  /** Null while nothing can be drawn. */
  tool: Tool | null;
  dispatch(action: RetouchAction): void;
}

/** One finger or a pen covers; two fingers zoom and move the picture. */
export function RetouchStage({ image, stage, covers, drawing, tool, dispatch }: Props) {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(WHOLE_PICTURE);
  const picture = sizeOf(image);
  const place = placePicture(picture, stage, zoom);

  const onPicture = ({ x, y }: Point): Position => [
    Number(((x - place.x) / place.width).toFixed(4)),
    Number(((y - place.y) / place.width).toFixed(4)),
  ];

  function begin(point: Point) {
    if (!tool) return;
    const at = onPicture(point);
    const cover: Cover =
      tool.kind === 'box'
        ? { kind: 'box', from: at, to: at }
        : { kind: 'brush', points: [at], width: BRUSH_WIDTHS[tool.brush] / place.width };
    dispatch({ type: 'begin', cover });
  }

  const steer = (move: Steer) => setZoom((before) => zoomed(picture, stage, before, move));

  const draw = Gesture.Pan()
    .withTestId('white-out')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(begin)
    .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && dispatch({ type: 'abandon' }))
    .onUpdate((point) => dispatch({ type: 'drag', to: onPicture(point) }))
    .onFinalize(({ state }) => dispatch({ type: state === State.CANCELLED ? 'abandon' : 'lift' }));
  const slide = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      steer({ from: { x: 0, y: 0 }, to: { x: changeX, y: changeY }, spread: 1 }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX: x, focalY: y, scaleChange }) =>
      steer({ from: { x, y }, to: { x, y }, spread: scaleChange }),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(draw, slide, pinch)}>
      <View
        accessible
        role="img"
        aria-label={t('retouch.picture')}
        testID="retouch-stage"
        style={StyleSheet.absoluteFill}
      >
        <RetouchCanvas image={image} place={place} covers={covers} drawing={drawing} />
      </View>
    </GestureDetector>
  );
}
