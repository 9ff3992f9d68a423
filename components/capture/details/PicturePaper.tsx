import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import type { Size } from '@/lib/geometry/shapes';

interface Props {
  shape: Size;
  /** It shares its column with no field, and may take most of the height. */
  large?: boolean;
  children: ReactNode;
}

/** White in a picture's shape, so that nothing moves when the picture arrives. */
export function PicturePaper({ shape, large, children }: Props) {
  const maxHeight = useWindowSize().height * (large ? 0.62 : 0.24);
  return (
    <View style={[styles.paper, { aspectRatio: shape.width / shape.height, maxHeight }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    minWidth: '100%',
    maxWidth: '100%',
    minHeight: 96,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.paper,
  },
});
