import { memo, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { boundsOf, overlap } from '@/lib/ink/bounds';
import type { Ink } from '@/lib/ink/ink';
import { outlineOf } from '@/lib/ink/outline';
import { pageOf } from '@/lib/ink/sheet';
import { byLayer, type Stroke } from '@/lib/ink/stroke';
import { visibleBounds, type PageWindow } from '@/lib/ink/viewport';

interface Props {
  ink: Ink;
  window: PageWindow;
}

function framing(window: PageWindow) {
  const { width, height } = window.frame;
  const { left, top, right, bottom } = visibleBounds(window);
  const viewBox = [left, top, right - left, bottom - top].join(' ');
  return { width, height, viewBox, style: styles.layer };
}

const StrokeShape = memo(function StrokeShape({ stroke }: { stroke: Stroke }) {
  const { start, curves } = outlineOf(stroke);
  if (!start) return null;
  const numbers = (values: number[]) => values.map((value) => value.toFixed(2)).join(' ');
  return <Path d={`M${numbers(start)}Q${curves.map(numbers).join(' ')}Z`} fill={stroke.color} />;
});

/** Ink that is only read or replayed. As SVG it shows at once, where a canvas must first be set up. */
export function PastInk({ ink, window }: Props) {
  const placed = useSyncExternalStore(ink.edited.listen, () => ink.placed);
  const inView = useMemo(() => {
    const view = visibleBounds(window);
    return placed
      .filter(({ stroke }) => pageOf(stroke) === window.page && overlap(view, boundsOf(stroke)))
      .sort((a, b) => byLayer(a.stroke, b.stroke));
  }, [placed, window]);

  return (
    <>
      <Svg {...framing(window)}>
        {inView.map(({ position, stroke }) => (
          <StrokeShape key={position} stroke={stroke} />
        ))}
      </Svg>
      <ReplayedStroke ink={ink} window={window} />
    </>
  );
}

function ReplayedStroke({ ink, window }: Props) {
  const [stroke, setStroke] = useState<Stroke | null>(null);
  useEffect(() => {
    const stop = ink.live.listen(setStroke);
    return () => {
      stop();
      setStroke(null);
    };
  }, [ink]);

  if (!stroke || pageOf(stroke) !== window.page) return null;
  return (
    <Svg {...framing(window)}>
      <StrokeShape stroke={stroke} />
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
