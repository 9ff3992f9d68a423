import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Emphasis } from '@/lib/text/blocks';

import { textStyle, type TypeStyle } from './type-style';

interface Props {
  type: TypeStyle;
  emphasis?: Emphasis;
  children: ReactNode;
}

/** A stretch of text in one style. */
export function Run({ type, emphasis, children }: Props) {
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[styles.run, textStyle(type, emphasis)]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  run: { maxWidth: '100%' },
});
