import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, pens } from '@/constants/theme';
import type { Quad } from '@/lib/geometry/shapes';
import { outlineOf, sameCorners } from '@/lib/photos/corners';

import type { PhotoBox } from './useCornerGesture';

export interface FramesProps {
  box: PhotoBox;
  suggested: Quad[];
  /** The crops already taken from this photo. */
  taken: Quad[];
  current: Quad;
}

/** A dashed line around each question that was found, and a tint on each that has been taken. */
export function FrameOutlines({ box, suggested, taken, current }: FramesProps) {
  const { width, height, scale } = box;
  return (
    <Svg aria-hidden width={width} height={height} style={styles.layer}>
      {suggested
        .filter((frame) => !sameCorners(frame, current))
        .map((frame, index) => (
          <Path
            key={index}
            d={outlineOf(frame, scale)}
            fill="none"
            stroke={pens.blue}
            strokeDasharray="5 4"
          />
        ))}
      {taken.map((crop, index) => (
        <Path key={index} d={outlineOf(crop, scale)} fill={colors.correct} opacity={0.3} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
