import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { colors, radius, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

/** Fits the longest word of a tile's label at the usual text size. */
const LEAST_TILE_WIDTH = 92;

/** Buttons side by side, wrapping when they run out of room. */
export function ActionRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

/** A button with its icon on top, which shares a row evenly with its like. */
export function ActionTile(props: ButtonProps) {
  const { fontScale } = useWindowSize();
  return <Button {...props} style={[styles.tile, { flexBasis: LEAST_TILE_WIDTH * fontScale }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'column',
    justifyContent: 'flex-start',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
});
