import {
  Canvas,
  Circle,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Path,
  type SkImage,
} from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import type { Rect } from '@/lib/geometry/shapes';
import { coverShape } from '@/lib/retouch/cover-shape';
import type { Cover } from '@/lib/retouch/retouching';
import { sizeOf } from '@/services/photos/raster';

const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
const OUTLINE_WIDTH = 1.5;

interface CoverProps {
  cover: Cover;
  pictureWidth: number;
}

const WhiteOut = memo(function WhiteOut({ cover, pictureWidth }: CoverProps) {
  const shape = coverShape(cover, pictureWidth);
  return <Path {...shape} color={colors.paper} strokeCap="round" strokeJoin="round" />;
});

/** White on white cannot be seen, so the box or the brush's tip has an outline until it is done. */
function Outline({ cover, pictureWidth, strokeWidth }: CoverProps & { strokeWidth: number }) {
  const line = { style: 'stroke', strokeWidth, color: colors.onPaperMuted } as const;
  if (cover.kind === 'box') return <Path path={coverShape(cover, pictureWidth).path} {...line} />;
  const [x, y] = cover.points.at(-1) ?? [0, 0];
  const radius = (cover.width * pictureWidth) / 2;
  return <Circle cx={x * pictureWidth} cy={y * pictureWidth} r={radius} {...line} />;
}

interface Props {
  image: SkImage;
  place: Rect;
  covers: readonly Cover[];
  drawing: Cover | null;
}

export function RetouchCanvas({ image, place, covers, drawing }: Props) {
  const bounds = { x: 0, y: 0, ...sizeOf(image) };
  const scale = place.width / bounds.width;
  return (
    <Canvas style={styles.canvas}>
      <Group transform={[{ translateX: place.x }, { translateY: place.y }, { scale }]}>
        <Image image={image} rect={bounds} fit="fill" sampling={SMOOTH} />
        <Group clip={bounds}>
          {[...covers, drawing].map(
            (cover, i) => cover && <WhiteOut key={i} cover={cover} pictureWidth={bounds.width} />,
          )}
        </Group>
        {drawing && (
          <Outline
            cover={drawing}
            pictureWidth={bounds.width}
            strokeWidth={OUTLINE_WIDTH / scale}
          />
        )}
      </Group>
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
