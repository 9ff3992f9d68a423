import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  /** What it shows, where that is shorter than its label. */
  text?: string;
  /** Leave it out on a chip that is an action and not a choice. */
  selected?: boolean;
  /** A figure after the text, which a long text cannot push out. */
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
}

export function Chip({
  text,
  selected,
  count,
  icon,
  trailingIcon,
  dotColor,
  style,
  ...rest
}: Props) {
  const color = selected ? 'onAccent' : 'text';
  const role = rest.role ?? (selected === undefined ? 'button' : 'checkbox');
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {dotColor ? <Dot color={dotColor} /> : null}
        {icon && <Icon name={icon} size={17} color={color} />}
        {text !== '' && (
          <AppText variant="small" color={color} numberOfLines={1} style={styles.text}>
            {text ?? rest.label}
          </AppText>
        )}
        {count !== undefined && (
          <AppText variant="small" color={selected ? 'onAccent' : 'textSecondary'}>
            {count}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  text: { flexShrink: 1, fontWeight: '600' },
});
