import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { AppText } from './AppText';

interface Props {
  title?: string;
  /** Small print under the card. */
  footnote?: string;
  children: ReactNode;
}

/** A group of rows with dividers between them. */
export function SettingsCard({ title, footnote, children }: Props) {
  return (
    <View style={styles.group}>
      {title ? (
        <AppText variant="group" color="textSecondary" role="heading" style={styles.aside}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>
        {Children.map(
          children,
          (row) =>
            row && (
              <Fragment>
                <View style={styles.divider} />
                {row}
              </Fragment>
            ),
        )}
      </View>
      {footnote ? (
        <AppText variant="caption" color="textMuted" style={styles.aside}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Each divider overlaps the row above, so the first is clipped away.
  divider: { height: 1, marginTop: -1, marginLeft: space.lg, backgroundColor: colors.border },
});
