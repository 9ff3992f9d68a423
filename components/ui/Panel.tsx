import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

import { AppText } from './AppText';

interface Props extends ViewProps {
  title?: string;
  /** Shown opposite the title. */
  action?: ReactNode;
}

/** A section of a screen, on a card. */
export function Panel({ title, action, style, children, ...rest }: Props) {
  const { isPhone } = useWindowSize();
  return (
    <View style={[styles.panel, isPhone && styles.compact, style]} {...rest}>
      {title ? (
        <View style={styles.header}>
          <AppText variant="strong" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: 20,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: { padding: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
