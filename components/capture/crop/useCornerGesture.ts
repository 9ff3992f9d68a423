import { useMemo } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, distance, type Point, type Rect } from '@/lib/geometry/shapes';
import { mapQuad, orderCorners } from '@/lib/photos/corners';

import type { LiveCorners } from './useCorners';

/** Where the photo lies on the stage, and how many points one of its pixels takes. */
export interface PhotoBox extends Rect {
  scale: number;
}

/** In points: how near a handle a touch takes it, and how far it moves before it is a drag. */
const REACH = 32;
const SLOP = 4;

interface Grip {
  index: number;
  corner: Point;
  touch: Point;
  dragging: boolean;
}

/**
 * A drag from a handle moves it. Any other touch places a corner where it lifts. It all runs on
 * the UI thread, so the search for questions never holds it up.
 */
export function useCornerGesture({ frame, taps, focus, report }: LiveCorners, box: PhotoBox) {
  const grip = useSharedValue<Grip | null>(null);
  const { x: left, y: top, width, height, scale } = box;

  return useMemo(() => {
    const onPhoto = ({ x, y }: Point): Point => {
      'worklet';
      return { x: clamp(x - left, 0, width) / scale, y: clamp(y - top, 0, height) / scale };
    };

    return Gesture.Pan()
      .withTestId('crop-gesture')
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        const touch = { x, y };
        const handles = frame
          .get()
          .map((at) => ({ x: left + at.x * scale, y: top + at.y * scale }));
        const gaps = handles.map((handle) => distance(handle, touch));
        const index = gaps.indexOf(Math.min(REACH, ...gaps));
        const corner = handles[index];
        grip.set(corner ? { index, corner, touch, dragging: false } : null);
        focus.set(onPhoto(corner ?? touch));
      })
      .onUpdate(({ x, y }) => {
        const held = grip.get();
        if (!held) return focus.set(onPhoto({ x, y }));
        if (!held.dragging && distance(held.touch, { x, y }) < SLOP) return;

        // The handle keeps its offset from the finger, so it does not jump when taken.
        const { corner, touch } = held;
        const moved = onPhoto({ x: corner.x + x - touch.x, y: corner.y + y - touch.y });
        grip.set({ ...held, dragging: true });
        taps.set([]);
        focus.set(moved);
        frame.set(mapQuad(frame.get(), (other, index) => (index === held.index ? moved : other)));
      })
      .onFinalize(({ state, numberOfPointers }) => {
        const held = grip.get();
        const spot = held ? onPhoto(held.touch) : focus.get();
        if (spot && !held?.dragging && state !== State.CANCELLED && numberOfPointers <= 1) {
          const tapped = [...taps.get(), spot];
          const [a, b, c, d] = tapped;
          if (a && b && c && d) frame.set(orderCorners([a, b, c, d]));
          taps.set(d ? [] : tapped);
        }
        focus.set(null);
        scheduleOnRN(report, frame.get(), taps.get().length);
      });
  }, [frame, taps, focus, report, grip, left, top, width, height, scale]);
}
