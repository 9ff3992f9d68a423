import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/lib/geometry/shapes';
import type { Ink } from '@/lib/ink/ink';
import type { PageWindow } from '@/lib/ink/viewport';

import { LiveInk } from './LiveInk';
import { SettledInk } from './SettledInk';

/** A canvas is rebuilt when it changes size, so it keeps its tallest and the window clips it. */
function useCanvasSize({ width, height }: Size): Size {
  const [size, setSize] = useState({ width, height });
  if (size.width !== width || size.height < height) setSize({ width, height });
  return size;
}

interface Props {
  ink: Ink;
  window: PageWindow;
  isMoving: boolean;
}

/** Ink that is being written. The canvases are set up while the learner reads the question. */
export function InkCanvases({ ink, window, isMoving }: Props) {
  const size = useCanvasSize(window.frame);
  const isQuestionShown = useDeferredValue(true, false);
  if (!isQuestionShown) return null;
  return (
    <View style={[styles.canvases, size]}>
      <SettledInk ink={ink} window={window} isMoving={isMoving} />
      <LiveInk ink={ink} window={window} />
    </View>
  );
}

const styles = StyleSheet.create({ canvases: { position: 'absolute' } });
