import { Pressable, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';

/** Dims what is behind a sheet or dialog. Each of those has a labelled way to close as well. */
export function Scrim({ onPress }: { onPress?(): void }) {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onPress?.()} style={styles.scrim} />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim, cursor: 'auto' },
});
