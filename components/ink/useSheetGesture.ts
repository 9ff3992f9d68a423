import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';

import { TouchArbiter, type TouchPlatform, type TouchSurface } from '@/lib/ink/touch-arbiter';

const PLATFORM = Platform.select<TouchPlatform>({
  ios: 'ios',
  android: 'android',
  default: 'browser',
});

/**
 * Pan is the only gesture that reports pressure. Its own position averages all contacts, so
 * positions come from the touch callbacks. Outlines are built on the JS thread, so it runs there.
 */
const gestureFor = (arbiter: TouchArbiter) =>
  Gesture.Pan()
    .withTestId('sheet')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ stylusData }) => arbiter.reportPressure(stylusData?.pressure))
    .onUpdate(({ stylusData }) => arbiter.reportPressure(stylusData?.pressure))
    .onTouchesDown(({ changedTouches, numberOfTouches, pointerType }) => {
      // A lift that was never reported must not block the sheet for good.
      if (numberOfTouches === changedTouches.length) arbiter.cancel();
      const isStylus = pointerType === PointerType.STYLUS;
      for (const touch of changedTouches) arbiter.down(touch, isStylus, performance.now());
    })
    .onTouchesMove(({ changedTouches }) => arbiter.move(changedTouches))
    .onTouchesUp(({ changedTouches }) => {
      for (const touch of changedTouches) arbiter.up(touch, performance.now());
    })
    .onTouchesCancelled(() => arbiter.cancel());

/** One gesture covers both windows, so a palm on one and a stylus on the other are seen together. */
export function useSheetGesture(surface: TouchSurface) {
  const [arbiter] = useState(() => new TouchArbiter(surface, PLATFORM));
  const [gesture] = useState(() => gestureFor(arbiter));
  useLayoutEffect(() => arbiter.actOn(surface), [arbiter, surface]);
  return gesture;
}
