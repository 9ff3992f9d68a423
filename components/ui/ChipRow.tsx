import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

interface Props {
  /** One line that scrolls sideways, instead of wrapping. */
  scroll?: boolean;
  /** The padding around it, which a line that scrolls runs through. */
  bleed?: number;
  children: ReactNode;
}

export function ChipRow({ scroll, bleed = 0, children }: Props) {
  if (!scroll) return <View style={[styles.row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.line, { marginHorizontal: -bleed }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: bleed }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 0 },
});
