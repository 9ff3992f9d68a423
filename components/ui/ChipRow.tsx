import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

interface Props {
  /** One line that scrolls sideways, instead of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

export function ChipRow({ scroll, children }: Props) {
  if (!scroll) return <View style={[styles.row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.row}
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
