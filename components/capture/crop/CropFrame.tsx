import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors, pens, size } from '@/constants/theme';
import type { Point } from '@/lib/geometry/shapes';
import { cornerFault, cornersOf, outlineOf } from '@/lib/photos/corners';

import type { PhotoBox } from './useCornerGesture';
import type { LiveCorners } from './useCorners';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface MarkProps {
  points: { get(): readonly Point[] };
  index: number;
  scale: number;
}

function usePlacement({ points, index, scale }: MarkProps) {
  return useAnimatedStyle(() => {
    const point = points.get()[index];
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: (point?.x ?? 0) * scale }, { translateY: (point?.y ?? 0) * scale }],
    };
  });
}

function Handle(props: MarkProps) {
  const { t } = useTranslation();
  return (
    <Animated.View
      testID="crop-corner"
      role="img"
      aria-label={t('capture.crop.corner', { number: props.index + 1 })}
      style={[styles.mark, usePlacement(props)]}
    >
      <View style={styles.handle} />
    </Animated.View>
  );
}

function TapMark(props: MarkProps) {
  return (
    <Animated.View style={[styles.mark, styles.inert, usePlacement(props)]}>
      <View style={styles.tap} />
    </Animated.View>
  );
}

/** The outline, the shade around it, the four handles and the corners tapped so far. */
export function CropFrame({ live: { frame, taps }, box }: { live: LiveCorners; box: PhotoBox }) {
  const { width, height, scale } = box;
  const edge = outlineOf(cornersOf(box), 1);
  const shade = useAnimatedProps(() => ({ d: edge + outlineOf(frame.get(), scale) }));
  const outline = useAnimatedProps(() => {
    const fault = cornerFault(frame.get(), { width: width / scale, height: height / scale });
    return { d: outlineOf(frame.get(), scale), stroke: fault ? colors.wrong : colors.accent };
  });

  return (
    <>
      <Svg
        aria-hidden
        width={width}
        height={height}
        style={[StyleSheet.absoluteFill, styles.inert]}
      >
        <AnimatedPath animatedProps={shade} fill={colors.editor} opacity={0.5} fillRule="evenodd" />
        <AnimatedPath animatedProps={outline} fill="none" strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      {[0, 1, 2, 3].map((index) => (
        <Handle key={index} points={frame} index={index} scale={scale} />
      ))}
      {[0, 1, 2].map((index) => (
        <TapMark key={index} points={taps} index={index} scale={scale} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  mark: {
    position: 'absolute',
    left: -size.touch / 2,
    top: -size.touch / 2,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.onAccent}, 0 2px 6px ${colors.scrim}`,
  },
  tap: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: pens.blue,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
});
