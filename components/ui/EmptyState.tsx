import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={32} color="textSecondary" />
      </View>
      <AppText variant="heading" role="heading" centered style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" color="textSecondary" centered style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  badge: {
    marginBottom: space.sm,
    padding: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.tintSoft,
  },
  text: { maxWidth: size.dialog },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.lg,
  },
});
