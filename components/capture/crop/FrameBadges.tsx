import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size } from '@/constants/theme';
import { badgeSpots } from '@/lib/capture/badge-spots';
import type { Point, Quad } from '@/lib/geometry/shapes';
import { centreOf, encloses, sameCorners } from '@/lib/photos/corners';

import type { FramesProps } from './FrameOutlines';

interface Props extends FramesProps {
  onPick(frame: Quad): void;
}

/** A numbered badge on each question that was found, and a tick on each that has been taken. */
export function FrameBadges({ box, suggested, taken, current, onPick }: Props) {
  const { t } = useTranslation();
  const { x: left, y: top, width, height } = box;
  const covers = (crop: Quad, frame: Quad) => encloses(crop, centreOf(frame));
  const drawnByHand = taken.filter((crop) => !suggested.some((frame) => covers(crop, frame)));
  const spots = badgeSpots([...suggested, ...drawnByHand], current, box.scale, size.touch);
  const at = (spot: Point = { x: 0, y: 0 }) => [styles.spot, { left: spot.x, top: spot.y }];

  return (
    <View style={[styles.layer, { left, top, width, height }]}>
      {suggested.map((frame, index) => {
        const number = index + 1;
        const isTaken = taken.some((crop) => covers(crop, frame));
        const isCurrent = sameCorners(frame, current);
        return (
          <Touchable
            key={number}
            testID="suggested-frame"
            label={t(isTaken ? 'capture.crop.frameTaken' : 'capture.crop.frame', { number })}
            onPress={() => onPick(frame)}
            style={at(spots[index])}
          >
            <View style={[styles.badge, isCurrent && styles.current, isTaken && styles.taken]}>
              {isTaken ? (
                <Tick />
              ) : (
                <AppText
                  variant="action"
                  color={isCurrent ? 'onAccent' : 'accent'}
                  allowFontScaling={false}
                >
                  {number}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
      {spots.slice(suggested.length).map((spot, index) => (
        <View
          key={index}
          role="img"
          aria-label={t('capture.crop.taken')}
          style={[at(spot), styles.inert]}
        >
          <View style={[styles.badge, styles.taken]}>
            <Tick />
          </View>
        </View>
      ))}
    </View>
  );
}

const Tick = () => <Icon name="check" color="onAccent" />;

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  spot: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    margin: -size.touch / 2,
    padding: 5,
  },
  badge: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent,
    boxShadow: `0 1px 5px ${colors.scrim}`,
  },
  current: { borderColor: colors.onAccent, backgroundColor: colors.accent },
  taken: { backgroundColor: colors.correct },
});
