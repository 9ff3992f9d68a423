import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size, space } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useWindowSize } from '@/hooks/useWindowSize';

interface Props {
  /** A `ScreenHeader`. A screen without one is a tab, under the tab bar. */
  header?: ReactNode;
  /** `form` also keeps the focused field above the keyboard. With `none`, a list inside scrolls. */
  scroll?: 'page' | 'form' | 'none';
  /** Stays at the bottom: an `ActionBar`, a `Sheet`, or both. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of a screen: safe areas, side margins and a readable width. */
export function Screen({ header, scroll = 'page', footer, style, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const { gutter } = useWindowSize();
  const paddingBottom = useBottomClearance(!header);
  const column = [styles.column, { paddingHorizontal: gutter }];
  const scrolling = {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [column, styles.content, { paddingBottom }, style],
    children,
  };

  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      {header && <View style={[column, { paddingTop: top }]}>{header}</View>}
      {scroll === 'page' && <ScrollView {...scrolling} />}
      {scroll === 'form' && <KeyboardAwareScrollView bottomOffset={80} {...scrolling} />}
      {scroll === 'none' && <View style={[column, styles.fixed, style]}>{children}</View>}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: size.page, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.lg },
  fixed: { flex: 1 },
});
