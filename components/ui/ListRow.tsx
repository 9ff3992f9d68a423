import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchableRow, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'onPress'> {
  detail?: string;
  icon?: IconName;
  /** Text at the right. */
  value?: string;
  destructive?: boolean;
  onPress?(): void;
  /** A control at the right, in place of the chevron. */
  children?: ReactNode;
}

/** A row in a `SettingsCard` or a list. */
export function ListRow({
  detail,
  icon,
  value,
  destructive,
  onPress,
  children,
  style,
  ...rest
}: ListRowProps) {
  const color = destructive ? 'wrong' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={destructive ? 'wrong' : 'textSecondary'} />}
      <View style={styles.texts}>
        <AppText color={color}>{rest.label}</AppText>
        {detail ? (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="small" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {children ??
        (onPress && !destructive && <Icon name="chevronRight" size={18} color="textMuted" />)}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <TouchableRow
      accessibilityHint={value ?? detail}
      onPress={onPress}
      style={[styles.row, style]}
      {...rest}
    >
      {content}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
