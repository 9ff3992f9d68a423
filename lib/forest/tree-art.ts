import type { Month } from '@/lib/calendar/day';

import { broadleaf, conifer, type Layer } from './grown-trees';
import { leaf, limb, oval, path, repeat, wobbleFor, type Wobble } from './paths';
import { speciesOf, type Species } from './species';
import type { Stage } from './stage';

/** How tall each stage stands, in the units of the art. No plant is wider than it is tall. */
export const STAGE_HEIGHTS = [36, 36, 54, 84, 134] as const;

const mound = (half: number, height: number) =>
  path`M${-half} 1Q${-half / 2} ${-height} 0 ${-height}T${half} 1Q0 5 ${-half} 1Z`;

const seed = (): Layer[] => [
  ['stem', limb(1, -16, 5, -26, 2.2)],
  ['leaf', leaf(4.5, -25, 10, 62, 0.55)],
  ['husk', 'M2 -21C9 -15 10 -3 0 -2C-10 -3 -8 -16 2 -21Z'],
  ['bark', leaf(1, -4, 15, 6, 0.1) + leaf(-3, -5, 11, 6, 0.08)],
  ['soil', mound(16, 6)],
];

const sprout = (): Layer[] => [
  ['stem', limb(0, -2, 2, -38, 3.6)],
  ['shade', leaf(0, -15, 19, 72, 0.5)],
  ['leaf', leaf(0, -21, 23, -62, 0.52) + leaf(1.5, -34, 22, 46, 0.52)],
  [
    'light',
    leaf(1.5, -35, 16, -28, 0.5) + leaf(0, -21, 17, -62, 0.06) + leaf(1.5, -34, 16, 46, 0.06),
  ],
  ['soil', mound(14, 5)],
];

/** What lies around the foot: snow, fallen petals, grass or fallen leaves. */
function litter({ season }: Species, reach: number, wobble: Wobble): Layer {
  const spots = (count: number, draw: (x: number, y: number) => string) =>
    repeat(count, (index) => {
      const out = 0.5 + (0.5 * index) / count + wobble() * 0.08;
      return draw((index % 2 ? reach : -reach) * out, 2.5 + wobble() * 2.5);
    });
  switch (season) {
    case 'winter':
      return ['snow', spots(3, (x, y) => oval(x, y, reach * 0.22, 1.4))];
    case 'spring':
      return ['light', spots(7, (x, y) => oval(x, y, 1.7, 0.9))];
    case 'summer':
      return ['stem', spots(3, (x, y) => repeat(3, (i) => leaf(x, y, 7, i * 32 - 32, 0.2)))];
    case 'autumn':
      return ['leaf', spots(6, (x, y) => leaf(x - 2, y, 5.5, 90 + wobble() * 25))];
  }
}

function plant(species: Species, stage: Stage, wobble: Wobble): Layer[] {
  if (stage === 0) return [['soil', mound(16, 7)]];
  if (stage === 1) return seed();
  if (stage === 2) return sprout();
  const young = stage === 3;
  return species.form === 'conifer' ? conifer(young, wobble) : broadleaf(species, young, wobble);
}

/** The month decides the species, and each year's tree of that species is shaped a little anew. */
export function treeLayers(month: Month, stage: Stage): Layer[] {
  const [species, wobble] = [speciesOf(month), wobbleFor(month)];
  const reach = 14 + STAGE_HEIGHTS[stage] * 0.17;
  return [
    ['shadow', oval(1, 2, reach, reach * 0.17)],
    ...plant(species, stage, wobble),
    litter(species, reach, wobble),
  ];
}
