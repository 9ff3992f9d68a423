import { memo } from 'react';
import { Path } from 'react-native-svg';

import { foliage, landscape } from '@/constants/theme';
import type { Month } from '@/lib/calendar/day';
import { speciesOf } from '@/lib/forest/species';
import type { Stage } from '@/lib/forest/stage';
import { treeLayers } from '@/lib/forest/tree-art';

/** Goes inside an `Svg`, standing on its origin. */
export const TreeShape = memo(function TreeShape({ month, stage }: { month: Month; stage: Stage }) {
  const paints = { ...landscape, ...foliage[speciesOf(month).name] };
  return treeLayers(month, stage).map(([paint, d], index) => (
    <Path key={index} d={d} fill={paints[paint]} />
  ));
});
