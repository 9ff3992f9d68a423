import { useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { landscape } from '@/constants/theme';
import { HORIZON, type drawScenery } from '@/lib/forest/scenery';

const [night, dusk, haze, glow] = landscape.sky;

/** Below the horizon the colours run back again, as the lake mirrors the sky. */
const SKY = [
  { offset: 0, color: night },
  { offset: 0.2, color: dusk },
  { offset: 0.34, color: haze },
  { offset: 0.45, color: glow },
  { offset: HORIZON, color: glow },
  { offset: 0.58, color: haze },
  { offset: 0.68, color: dusk },
];

/** The sky, the mountains and the lake behind the forest. Goes inside an `Svg`. */
export function Backdrop({ scenery }: { scenery: ReturnType<typeof drawScenery> }) {
  const skyId = `sky${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          {SKY.map(({ offset, color }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${skyId})`} />
      <Path d={scenery.stars} fill={landscape.moon} fillOpacity={0.6} />
      <Path d={scenery.moon} fill={landscape.moon} />
      {scenery.mountains.map((d, index) => (
        <Path key={index} d={d} fill={landscape.mountains[index]} />
      ))}
      <Path d={scenery.farWoods} fill={landscape.farWoods} />
      <Path d={scenery.ripples} fill={landscape.moon} fillOpacity={0.3} />
    </>
  );
}
