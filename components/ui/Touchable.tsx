import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { spring } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A labelled control that springs when pressed. */
export function Touchable({ label, onPress, style, disabled, ...rest }: TouchableProps) {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(0.96, spring))}
      onPressOut={() => scale.set(withSpring(1, spring))}
      style={[style, disabled && styles.disabled, pressed]}
      {...rest}
    />
  );
}

/** A labelled control that dims when pressed. It is cheap enough for rows, cards and cells. */
export function TouchableRow({ label, onPress, style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.dimmed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
