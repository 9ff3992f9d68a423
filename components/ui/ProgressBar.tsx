import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Bar } from 'react-native-progress';

import { colors } from '@/constants/theme';

import type { ColorName } from './AppText';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, color = 'accent', style }: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={progress}
        width={null}
        height={6}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors.tint}
      />
    </View>
  );
}
