import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, pens } from '@/constants/theme';
import { clamp } from '@/lib/geometry/shapes';

import { TurnedPhoto } from './TurnedPhoto';
import type { PhotoBox } from './useCornerGesture';
import type { LiveCorners } from './useCorners';

const RADIUS = 60;
const ZOOM = 2.5;
/** From the finger to the middle of the glass. */
const CLEARANCE = 116;

interface Props {
  uri: string;
  turns: number;
  box: PhotoBox;
  focus: LiveCorners['focus'];
}

/** It floats above the finger, or beside it where there is no room above. */
export function Magnifier({ uri, turns, box, focus }: Props) {
  const glass = useAnimatedStyle(() => {
    const spot = focus.get() ?? { x: 0, y: 0 };
    const stageWidth = box.width + box.x * 2;
    const finger = { x: box.x + spot.x * box.scale, y: box.y + spot.y * box.scale };
    const y = Math.max(RADIUS, finger.y - CLEARANCE);
    const aside = Math.sqrt(Math.max(0, CLEARANCE ** 2 - Math.max(0, finger.y - y) ** 2));
    const x = finger.x + (finger.x > stageWidth / 2 ? -aside : aside);
    return {
      opacity: focus.get() ? 1 : 0,
      transform: [
        { translateX: clamp(x, RADIUS, stageWidth - RADIUS) - RADIUS },
        { translateY: y - RADIUS },
      ],
    };
  });

  const view = useAnimatedStyle(() => {
    const spot = focus.get() ?? { x: 0, y: 0 };
    return {
      transform: [
        { translateX: RADIUS - spot.x * box.scale * ZOOM },
        { translateY: RADIUS - spot.y * box.scale * ZOOM },
      ],
    };
  });

  const zoomed = { width: box.width * ZOOM, height: box.height * ZOOM };
  return (
    <Animated.View aria-hidden testID="crop-magnifier" style={[styles.glass, glass]}>
      <Animated.View style={[zoomed, view]}>
        <TurnedPhoto uri={uri} turns={turns} {...zoomed} />
      </Animated.View>
      <View style={styles.rim}>
        <View style={styles.hair} />
        <View style={[styles.hair, styles.upright]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glass: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: RADIUS * 2,
    height: RADIUS * 2,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.editor,
    boxShadow: `0 2px 12px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  rim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  hair: { position: 'absolute', width: 24, height: 2, backgroundColor: pens.blue },
  upright: { width: 2, height: 24 },
});
