import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import type { Size } from '@/lib/geometry/shapes';
import { turnedSize } from '@/lib/photos/turns';

interface Props extends Size {
  uri: string;
  turns: number;
}

/** Fills a box of this size. Only the view turns, so Rotate costs no decoding. */
export function TurnedPhoto({ uri, turns, width, height }: Props) {
  const upright = turnedSize({ width, height }, turns);
  const placement = {
    left: (width - upright.width) / 2,
    top: (height - upright.height) / 2,
    transform: [{ rotate: `${turns * 90}deg` }],
  };
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="none"
      style={[styles.photo, upright, placement]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', backgroundColor: colors.paper, pointerEvents: 'none' },
});
