import { Image } from 'expo-image';
import { PixelRatio, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import type { Size } from '@/lib/geometry/shapes';
import { shrinkFactor } from '@/lib/photos/limits';
import { turnedSize } from '@/lib/photos/turns';

/** A photo is decoded at its view's size, and Android crashes on drawing one of over 100 MB. */
const MOST_PIXELS_A_SIDE = 4096;

interface Props extends Size {
  uri: string;
  turns: number;
}

/** Fills a box of this size. Only the view turns, so Rotate costs no decoding. */
export function TurnedPhoto({ uri, turns, width, height }: Props) {
  const fit = shrinkFactor({ width, height }, MOST_PIXELS_A_SIDE / PixelRatio.get());
  const upright = turnedSize({ width: width * fit, height: height * fit }, turns);
  const placement = {
    left: (width - upright.width) / 2,
    top: (height - upright.height) / 2,
    transform: [{ rotate: `${turns * 90}deg` }, { scale: 1 / fit }],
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
