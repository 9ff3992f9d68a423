import { useCallback, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Point, Quad } from '@/lib/geometry/shapes';

/** What moves under the finger, in photo pixels. It lives on the UI thread. */
export interface LiveCorners {
  frame: SharedValue<Quad>;
  /** The corners tapped so far, until there are four. */
  taps: SharedValue<Point[]>;
  /** The spot being placed, while a finger is down. */
  focus: SharedValue<Point | null>;
  /** Tells React, when the finger lifts. */
  report(corners: Quad, tapCount: number): void;
}

export function useCorners(initial: Quad) {
  const [settled, setSettled] = useState({ corners: initial, tapCount: 0 });
  const frame = useSharedValue(initial);
  const taps = useSharedValue<Point[]>([]);
  const focus = useSharedValue<Point | null>(null);

  const report = useCallback(
    (corners: Quad, tapCount: number) => setSettled({ corners, tapCount }),
    [],
  );
  const live = useMemo<LiveCorners>(
    () => ({ frame, taps, focus, report }),
    [frame, taps, focus, report],
  );

  function place(corners: Quad) {
    frame.set(corners);
    taps.set([]);
    report(corners, 0);
  }

  return { ...settled, live, place };
}
