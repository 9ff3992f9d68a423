import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';

import { AppText } from './AppText';

const PADDING = 20;
const COMPACT_PADDING = space.lg;

interface Props extends ViewProps {
  title?: string;
  /** Shown opposite the title. */
  action?: ReactNode;
}

export const usePanelPadding = (): number => (useWindowSize().isPhone ? COMPACT_PADDING : PADDING);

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
    padding: PADDING,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: { padding: COMPACT_PADDING },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
