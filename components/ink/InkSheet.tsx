import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Ink } from '@/lib/ink/ink';
import { nibAt } from '@/lib/ink/nib';
import type { Page } from '@/lib/ink/sheet';
import { windowAt } from '@/lib/ink/viewport';

import { InkCanvases } from './InkCanvases';
import { PageButtons } from './PageButtons';
import { PageView } from './PageView';
import { PastInk } from './PastInk';
import type { PageControl } from './usePageWindows';
import { useSheetGesture } from './useSheetGesture';
import { useWritingTools } from './useWritingTools';

interface Props {
  ink: Ink;
  pages: Record<Page, PageControl>;
  isWritable?: boolean;
  /** What is printed on the question page. */
  children: ReactNode;
}

/** One sheet, seen through two windows that are placed within its parent. */
export function InkSheet({ ink, pages, isWritable = false, children }: Props) {
  const { tip, fingerWrites, stylusSeen } = useWritingTools();
  const [isMoving, setIsMoving] = useState(false);
  const windows = [pages.question.window, pages.paper.window].filter(
    ({ frame }) => frame.height > 0,
  );

  const gesture = useSheetGesture({
    fingerWrites: () => fingerWrites,
    stylusSeen,
    nibAt(point) {
      const window = windowAt(windows, point);
      return window && isWritable ? nibAt(point, window, ink, tip) : null;
    },
    steer(origin, steer) {
      const window = windowAt(windows, origin);
      if (window) pages[window.page].steer(steer);
      setIsMoving(true);
    },
    release: () => setIsMoving(false),
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {windows.map((window) => (
            <PageView
              key={window.page}
              control={pages[window.page]}
              showsEdges={isWritable}
              print={children}
            >
              {isWritable ? (
                <InkCanvases ink={ink} window={window} isMoving={isMoving} />
              ) : (
                <PastInk ink={ink} window={window} />
              )}
            </PageView>
          ))}
        </View>
      </GestureDetector>
      {windows.map(({ page }) => (
        <PageButtons key={page} ink={ink} control={pages[page]} />
      ))}
    </>
  );
}
