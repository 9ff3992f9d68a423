import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useFileUri } from '@/hooks/useFileUri';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { scaleToFit, type Quad, type Size } from '@/lib/geometry/shapes';
import { shownSize, type Source } from '@/lib/photos/picture';

import { CropFrame } from './CropFrame';
import { FrameBadges } from './FrameBadges';
import { FrameOutlines, type FramesProps } from './FrameOutlines';
import { Magnifier } from './Magnifier';
import { TurnedPhoto } from './TurnedPhoto';
import { useCornerGesture, type PhotoBox } from './useCornerGesture';
import type { LiveCorners } from './useCorners';

/** Room for a handle at the photo's edge, clear of the system's swipe from the side. */
const MARGIN = 26;

interface Props extends Omit<FramesProps, 'box'> {
  source: Source;
  live: LiveCorners;
  onPick(frame: Quad): void;
}

function photoBox(photo: Size, stage: Size): PhotoBox {
  const room = { width: stage.width - MARGIN * 2, height: Math.max(1, stage.height - MARGIN * 2) };
  const scale = scaleToFit(photo, room);
  const [width, height] = [photo.width * scale, photo.height * scale];
  return { x: (stage.width - width) / 2, y: (stage.height - height) / 2, width, height, scale };
}

export function CropStage(props: Props) {
  const [stage, measure] = useMeasuredSize();
  const uri = useFileUri(props.source.path);
  return (
    <View testID="crop-stage" style={styles.stage} onLayout={measure}>
      {stage && uri ? (
        <Surface {...props} uri={uri} box={photoBox(shownSize(props.source), stage)} />
      ) : null}
    </View>
  );
}

function Surface({
  source,
  live,
  uri,
  box,
  onPick,
  ...frames
}: Props & { uri: string; box: PhotoBox }) {
  const gesture = useCornerGesture(live, box);
  const { x: left, y: top, width, height } = box;
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View testID="crop-photo" style={{ left, top, width, height }}>
            <TurnedPhoto uri={uri} turns={source.turns} width={width} height={height} />
            <FrameOutlines box={box} {...frames} />
            <CropFrame live={live} box={box} />
          </View>
        </View>
      </GestureDetector>
      <FrameBadges box={box} onPick={onPick} {...frames} />
      <Magnifier uri={uri} turns={source.turns} box={box} focus={live.focus} />
    </>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
