import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Month } from '@/lib/calendar/day';
import type { Stage } from '@/lib/forest/stage';
import { STAGE_HEIGHTS } from '@/lib/forest/tree-art';

import { TreeShape } from './TreeShape';

/** The share of the picture's height that lies above the ground. */
export const GROUND_LINE = 0.92;

/** One tree in a square. Young ones are shown closer up, but still smaller than older ones. */
export function TreePicture({ month, stage, size }: { month: Month; stage: Stage; size: number }) {
  const side = (STAGE_HEIGHTS[stage] * 0.6 + STAGE_HEIGHTS[4] * 0.4) / GROUND_LINE;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`${-side / 2} ${-side * GROUND_LINE} ${side} ${side}`}
      >
        <TreeShape month={month} stage={stage} />
      </Svg>
    </View>
  );
}
