import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { AppText, type ColorName } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchableRow } from './Touchable';

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  hint: string;
  /** A figure at the right. */
  value?: string;
  onPress(): void;
  /** A glimpse of that screen, under the link. */
  children?: ReactNode;
}

/** A card that leads to another screen. */
export function LinkTile({ icon, iconColor, title, hint, value, onPress, children }: Props) {
  return (
    <View style={styles.tile}>
      <TouchableRow
        role="link"
        label={value ? `${title}, ${value}` : title}
        accessibilityHint={hint}
        onPress={onPress}
        style={styles.link}
      >
        <Icon name={icon} size={24} color={iconColor ?? 'textSecondary'} />
        <View style={styles.texts}>
          <AppText variant="action">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        </View>
        {value ? <AppText variant="heading">{value}</AppText> : null}
        <Icon name="chevronRight" size={18} color="textMuted" />
      </TouchableRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
  },
  tile: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
});
