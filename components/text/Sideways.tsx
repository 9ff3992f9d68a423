import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Centres what fits, and scrolls what is too wide. */
export function Sideways({ style, children }: Props) {
  return (
    <ScrollView
      horizontal
      nestedScrollEnabled
      persistentScrollbar
      alwaysBounceHorizontal={false}
      tabIndex={0}
      style={[styles.frame, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
