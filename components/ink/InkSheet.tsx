import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Ink } from '@/lib/ink/ink';
import { nibAt } from '@/lib/ink/nib';
import type { Page } from '@/lib/ink/sheet';
import { windowAt } from '@/lib/ink/viewport';

import { PageButtons } from './PageButtons';
import { PageView } from './PageView';
import type { PageControl } from './usePageWindows';
import { useSheetGesture } from './useSheetGesture';
import { useWritingTools } from './useWritingTools';

interface Props {
  ink: Ink;
  pages: Record<Page, PageControl>;
  mode: 'write' | 'read' | 'replay';
  /** What is printed on the question page. */
  children: ReactNode;
}

/** One sheet, seen through two windows that are placed within its parent. */
export function InkSheet({ ink, pages, mode, children }: Props) {
  const { tip, fingerWrites, stylusSeen } = useWritingTools();
  const [isMoving, setIsMoving] = useState(false);
  const windows = [pages.question.window, pages.paper.window];

  const gesture = useSheetGesture({
    fingerWrites: () => fingerWrites,
    stylusSeen,
    nibAt(point) {
      const window = windowAt(windows, point);
      return window && mode === 'write' ? nibAt(point, window, ink, tip) : null;
    },
    steer(origin, steer) {
      const window = windowAt(windows, origin);
      if (window) pages[window.page].steer(steer);
      setIsMoving(true);
    },
    release: () => setIsMoving(false),
  });

  const shared = { ink, isMoving, isLive: mode !== 'read' };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <PageView testID="ink-question" control={pages.question} {...shared}>
            {children}
          </PageView>
          <PageView testID="ink-paper" control={pages.paper} {...shared} />
        </View>
      </GestureDetector>
      <PageButtons ink={ink} control={pages.question} />
      <PageButtons ink={ink} control={pages.paper} />
    </>
  );
}
