import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useToastClearance } from '@/hooks/useToastClearance';

/** A row of pill buttons along the bottom of a screen. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const [size, measure] = useMeasuredSize();
  useToastClearance(size?.height);
  return (
    <View onLayout={measure} style={[styles.bar, { paddingBottom: bottom + space.md }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
});
