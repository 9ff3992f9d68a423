import { useEffect, useMemo, useState } from 'react';

import { Ink, placeStrokes } from '@/lib/ink/ink';
import { startReplay } from '@/lib/ink/replay';
import type { Stroke } from '@/lib/ink/stroke';

/** A session's strokes as ink that can write itself again. */
export function useReplay(strokes: readonly Stroke[]) {
  const ink = useMemo(() => new Ink(placeStrokes(strokes)), [strokes]);
  const [playing, setPlaying] = useState<Ink | null>(null);
  const isPlaying = playing === ink;

  useEffect(() => {
    if (!isPlaying) return;
    const replay = startReplay(ink);
    let began: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      began ??= now;
      if (replay.playTo(now - began)) frame = requestAnimationFrame(step);
      else setPlaying(null);
    });
    return () => {
      cancelAnimationFrame(frame);
      replay.playTo(Infinity);
    };
  }, [ink, isPlaying]);

  return { ink, isPlaying, toggle: () => setPlaying(isPlaying ? null : ink) };
}
