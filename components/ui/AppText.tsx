import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography } from '@/constants/theme';

export type ColorName = keyof typeof colors;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: AppTextProps) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[variants[variant], tones[color], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
