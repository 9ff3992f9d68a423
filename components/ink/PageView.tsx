import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import type { Rect } from '@/lib/geometry/shapes';
import { PAGE_WIDTH, RULE_SPACING } from '@/lib/ink/sheet';
import { scaleOf, visibleBounds, type PageWindow } from '@/lib/ink/viewport';

import type { PageControl } from './usePageWindows';

export const placedAt = ({ x, y, width, height }: Rect) =>
  ({ position: 'absolute', left: x, top: y, width, height }) as const;

interface Props {
  control: PageControl;
  /** Shades what lies beside the page, to show that it takes no ink. */
  showsEdges: boolean;
  /** What is printed on the page, in sheet units. */
  print?: ReactNode;
  /** The ink, in screen points. */
  children: ReactNode;
}

/** One window on the sheet. */
export function PageView({ control, showsEdges, print, children }: Props) {
  const { window } = control;
  const { page, frame, viewport } = window;
  const scale = scaleOf(frame, viewport.zoom);
  const transform = [{ scale }, { translateX: -viewport.x }, { translateY: -viewport.y }];
  const mouse = {
    onWheel: ({ deltaX, deltaY }: WheelEvent) => control.scrollBy(deltaX, deltaY),
  };

  return (
    <View
      testID={`ink-${page}`}
      style={[styles.window, showsEdges && styles.shaded, placedAt(frame)]}
      {...mouse}
    >
      <View style={styles.layers}>
        <View style={[styles.page, { left: -viewport.x * scale, width: PAGE_WIDTH * scale }]} />
        {page === 'paper' ? (
          <Rules window={window} />
        ) : (
          <View style={[styles.print, { transform }]}>{print}</View>
        )}
        {children}
        <ScrollThumb control={control} />
      </View>
    </View>
  );
}

function Rules({ window: { frame, viewport } }: { window: PageWindow }) {
  const scale = scaleOf(frame, viewport.zoom);
  const first = RULE_SPACING - (viewport.y % RULE_SPACING);
  return Array.from({ length: Math.ceil(frame.height / scale / RULE_SPACING) }, (_, index) => {
    const top = PixelRatio.roundToNearestPixel((first + index * RULE_SPACING) * scale);
    return <View key={index} style={[styles.rule, { top }]} />;
  });
}

function ScrollThumb({ control: { window, pageHeight } }: { control: PageControl }) {
  const { top, bottom } = visibleBounds(window);
  // Paper always has more below, which is not worth a mark until it has been scrolled.
  if (window.page === 'paper' && top === 0) return null;
  const whole = Math.max(pageHeight(), bottom);
  if (whole - (bottom - top) < 1) return null;
  const scale = (window.frame.height - 2 * radius.card) / whole;
  const place = { top: radius.card + top * scale, height: (bottom - top) * scale };
  return <View style={[styles.thumb, place]} />;
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.paper },
  shaded: { backgroundColor: colors.paperRule },
  layers: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', height: '100%', backgroundColor: colors.paper },
  print: { position: 'absolute', width: PAGE_WIDTH, height: '100%', transformOrigin: 'left top' },
  rule: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.paperRule },
  thumb: {
    position: 'absolute',
    right: 3,
    width: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.textMuted,
  },
});
