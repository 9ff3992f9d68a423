import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

export const useHasTwoColumns = (): boolean => useWindowSize().width >= 900;

interface Props {
  left: ReactNode;
  right: ReactNode;
  /** How many times wider the left column is. */
  ratio?: number;
  gap?: number;
}

/** Side by side in a wide window, and one above the other in a narrow one. */
export function Columns({ left, right, ratio = 1, gap = space.lg }: Props) {
  const isWide = useHasTwoColumns();
  return (
    <View style={[{ gap }, isWide && styles.row]}>
      <View style={[{ gap }, isWide && { flex: ratio }]}>{left}</View>
      <View style={[{ gap }, isWide && styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  right: { flex: 1 },
});
