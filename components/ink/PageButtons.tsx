import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { Ink } from '@/lib/ink/ink';

import { placedAt } from './PageView';
import { ToolButton, ToolGroup } from './ToolButton';
import type { PageControl } from './usePageWindows';

/** Moves a window for those who hold only a stylus or cannot pinch. It shows when it has a use. */
export function PageButtons({ ink, control }: { ink: Ink; control: PageControl }) {
  const { t } = useTranslation();
  const { page, frame, viewport } = control.window;
  const hasMoreBelow = useSyncExternalStore(ink.edited.listen, control.hasMoreBelow);
  const [isScrolled, isZoomed] = [viewport.y > 1, viewport.zoom > 1.01];
  if (!hasMoreBelow && !isScrolled && !isZoomed) return null;

  const step = frame.height * 0.6;
  return (
    <View style={[styles.corner, placedAt(frame), page === 'question' && styles.low]}>
      <ToolGroup>
        {isZoomed && (
          <ToolButton
            icon="expand"
            label={t(`ink.${page}.fit`)}
            onPress={() => control.zoomBy(1 / viewport.zoom)}
          />
        )}
        {isScrolled && (
          <ToolButton
            icon="chevronUp"
            label={t(`ink.${page}.up`)}
            onPress={() => control.scrollBy(0, -step)}
          />
        )}
        <ToolButton
          disabled={!hasMoreBelow}
          icon="chevronDown"
          label={t(`ink.${page}.down`)}
          onPress={() => control.scrollBy(0, step)}
        />
      </ToolGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the paper they sit at the top, where no palm rests.
  corner: { alignItems: 'flex-end', padding: space.md, pointerEvents: 'box-none' },
  low: { justifyContent: 'flex-end' },
});
