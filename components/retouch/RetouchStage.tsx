import type { SkImage } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  State,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

import type { Point, Size } from '@/lib/geometry/shapes';
import { gripOf, steerBetween } from '@/lib/ink/contact';
import type { Cover, Position, RetouchAction } from '@/lib/retouch/retouching';
import { placePicture, WHOLE_PICTURE, zoomed, type Zoom } from '@/lib/retouch/zoom';
import { sizeOf } from '@/services/photos/raster';

import { RetouchCanvas } from './RetouchCanvas';
import { BRUSH_WIDTHS, type Tool } from './WhiteOutTools';

interface Hold {
  zoom: Zoom;
  /** While two fingers are down. */
  grip?: ReturnType<typeof gripOf>;
}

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
  const [{ zoom }, setHold] = useState<Hold>({ zoom: WHOLE_PICTURE });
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

  function followFingers({ allTouches: [first, second] }: GestureTouchEvent) {
    if (!first || !second) return;
    const grip = gripOf({ at: first }, { at: second });
    setHold((before) => ({
      grip,
      zoom: zoomed(picture, stage, before.zoom, steerBetween(before.grip ?? grip, grip)),
    }));
  }
  const letGo = () => setHold((before) => ({ zoom: before.zoom }));

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(begin)
    .onTouchesDown(({ numberOfTouches }) => {
      letGo();
      if (numberOfTouches > 1) dispatch({ type: 'abandon' });
    })
    .onTouchesMove(followFingers)
    .onTouchesUp(letGo)
    .onUpdate((point) => dispatch({ type: 'drag', to: onPicture(point) }))
    .onFinalize(({ state }) => dispatch({ type: state === State.CANCELLED ? 'abandon' : 'lift' }));

  return (
    <GestureDetector gesture={gesture}>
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
