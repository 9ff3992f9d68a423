import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { AppText, type ColorName } from './AppText';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  color?: ColorName;
  icon?: IconName;
  dotColor?: string;
  style?: StyleProp<ViewStyle>;
}

/** A small pill that states a fact and cannot be pressed. */
export function Badge({ label, color = 'textSecondary', icon, dotColor, style }: Props) {
  return (
    <View style={[styles.badge, style]}>
      {dotColor ? <Dot color={dotColor} /> : null}
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  text: { flexShrink: 1, fontWeight: '600' },
});
