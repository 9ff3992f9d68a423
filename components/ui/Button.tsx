import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'text',
  danger: 'wrong',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Rounded and lower, for bars and panels. */
  pill?: boolean;
  /** Shows a spinner in place of the icon. */
  busy?: boolean;
}

export function Button({ variant = 'secondary', icon, pill, busy, style, ...rest }: ButtonProps) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      style={[styles.button, styles[variant], pill && styles.pill, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="action" color={color} centered style={styles.label}>
        {rest.label}
      </AppText>
    </Touchable>
  );
}

/** A round button that shows only its icon. */
export function IconButton({
  variant = 'plain',
  icon,
  style,
  ...rest
}: Omit<ButtonProps, 'pill' | 'busy'> & { icon: IconName }) {
  return (
    <Touchable style={[styles.round, styles[variant], style]} {...rest}>
      <Icon name={icon} size={22} color={LABEL_COLORS[variant]} />
    </Touchable>
  );
}

const bordered = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border };

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  pill: { minHeight: size.touch, paddingHorizontal: space.lg, borderRadius: radius.pill },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: bordered,
  danger: bordered,
  plain: {},
});
