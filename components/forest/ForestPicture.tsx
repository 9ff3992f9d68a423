import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { landscape, radius } from '@/constants/theme';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { ForestMonth } from '@/lib/forest/months';
import { plantHills } from '@/lib/forest/planting';
import { drawScenery } from '@/lib/forest/scenery';
import type { Size } from '@/lib/geometry/shapes';

import { Backdrop } from './Backdrop';
import { TreeShape } from './TreeShape';

interface Props {
  /** Oldest first. */
  trees: readonly ForestMonth[];
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Laid over the sky. The picture itself says nothing to a screen reader. */
  children?: ReactNode;
}

/** The trees in their landscape, composed anew for whatever box it is given. */
export function ForestPicture({ trees, style, testID, children }: Props) {
  const [size, measure] = useMeasuredSize();
  return (
    <View onLayout={measure} style={[styles.frame, style]}>
      {size && (
        <View testID={testID} style={StyleSheet.absoluteFill}>
          <Landscape trees={trees} {...size} />
        </View>
      )}
      {children}
    </View>
  );
}

const Landscape = memo(function Landscape({ trees, width, height }: Pick<Props, 'trees'> & Size) {
  const scenery = drawScenery(width, height);
  const hills = plantHills(trees, width, height);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Backdrop scenery={scenery} />
      {hills.map(({ outline }, index) => (
        <Path key={index} d={outline} fill={landscape.hills[index]} />
      ))}
      <Path d={scenery.grass} fill={landscape.stem} fillOpacity={0.22} />
      <Path d={scenery.fireflies} fill={landscape.firefly} fillOpacity={0.8} />
      {hills
        .flatMap((hill) => hill.trees)
        .map(({ month, stage, x, y, scale }) => (
          <G key={month} transform={`translate(${x} ${y}) scale(${scale})`}>
            <TreeShape month={month} stage={stage} />
          </G>
        ))}
      <Path d={scenery.ferns} fill={landscape.undergrowth} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: landscape.sky[0],
  },
});
