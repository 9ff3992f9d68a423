import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius } from '@/constants/theme';

import type { ColorName } from './AppText';

interface Props {
  /** Each share runs from 0 to 1. What they leave shows as an empty track. */
  parts: { share: number; color: ColorName }[];
  style?: StyleProp<ViewStyle>;
}

/** A still bar for charts. It is decoration: the text beside it carries the figures. */
export function ShareBar({ parts, style }: Props) {
  return (
    <View style={[styles.track, style]}>
      {parts.map(({ share, color }) => (
        <View key={color} style={{ width: `${share * 100}%`, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.tintSoft,
  },
});
