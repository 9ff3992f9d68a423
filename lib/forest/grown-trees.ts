import { clump, leaf, limb, oval, path, repeat, skirt, type Wobble } from './paths';
import type { Form, Species } from './species';

/** The first four take their colours from the species. */
type Paint = 'shade' | 'leaf' | 'light' | 'bloom' | 'bark' | 'stem' | 'husk' | GroundPaint;
type GroundPaint = 'shadow' | 'soil' | 'snow';

/** Path data in one colour. A tree stands on (0, 0), and its layers run from back to front. */
export type Layer = [paint: Paint, d: string];

type Mass = [x: number, y: number, rx: number, ry: number];

/** Where the leaves gather on each form of broadleaf, from the top down. */
const CROWNS: Record<Exclude<Form, 'conifer'>, Mass[]> = {
  spreading: [
    [-2, -98, 29, 17],
    [-29, -78, 24, 15],
    [28, -80, 25, 16],
    [0, -72, 20, 12],
    [-38, -55, 18, 10],
    [38, -56, 18, 11],
  ],
  round: [
    [0, -92, 26, 19],
    [-24, -72, 21, 18],
    [24, -72, 21, 18],
    [0, -66, 20, 15],
    [-22, -48, 17, 11],
    [23, -49, 17, 11],
  ],
  oval: [
    [0, -108, 14, 15],
    [-12, -87, 17, 16],
    [14, -83, 16, 17],
    [0, -68, 18, 14],
    [-21, -56, 18, 15],
    [21, -53, 18, 14],
  ],
  tall: [
    [0, -113, 9, 14],
    [-5, -93, 13, 17],
    [7, -82, 13, 19],
    [-9, -65, 14, 18],
    [10, -53, 13, 17],
    [-9, -42, 11, 10],
  ],
};

const YOUNG_CROWN: Mass[] = [
  [1, -65, 15, 12],
  [-17, -47, 12, 8],
  [17, -40, 11, 8],
];

const roots = (width: number) =>
  path`M${-width} 1Q${-width * 0.4} -2 ${-width * 0.42} -16h${width * 0.84}Q${width * 0.4} -2 ${width} 1Z`;

/** Flowers and fruit are round; other trees catch the light on single leaves. */
function ornament({ form, season }: Species, x: number, y: number, wobble: Wobble): string {
  if (season === 'spring') return oval(x, y, 1.6 + wobble() * 0.5);
  return form === 'round' ? oval(x, y, 2.6) : leaf(x, y, 6, 30 + wobble() * 50, 0.5);
}

export function broadleaf(species: Species, young: boolean, wobble: Wobble): Layer[] {
  const side = wobble() < 0 ? -1 : 1;
  const crown = young || species.form === 'conifer' ? YOUNG_CROWN : CROWNS[species.form];
  const masses = crown.map(([x, y, rx, ry]): Mass => [
    x * side + wobble() * 2,
    y + wobble() * 2,
    rx,
    ry,
  ]);
  const each = (draw: (...mass: Mass) => string) => masses.map((mass) => draw(...mass)).join('');
  const girth = young ? 4 : species.form === 'tall' ? 8 : 11;
  const ornaments = young ? 2 : species.season === 'spring' ? 5 : 3;

  const trunk = roots(girth) + limb(0, 0, side, young ? -64 : -96, girth);
  const branches = each((x, y) => limb(0, y * 0.36, x, y, girth * 0.55));
  const bloom = each((x, y, rx, ry) => {
    const turn = wobble() * Math.PI;
    return repeat(ornaments, (index) => {
      const [angle, out] = [turn + (index / ornaments) * 2 * Math.PI, 0.55 + wobble() * 0.2];
      const [dx, dy] = [Math.cos(angle) * rx * out, Math.sin(angle) * ry * out];
      return ornament(species, x + dx, y + dy, wobble);
    });
  });
  return [
    ['bark', trunk + branches],
    ['shade', each((x, y, rx, ry) => clump(x, y, rx, ry, wobble))],
    [
      'leaf',
      each((x, y, rx, ry) => clump(x - rx * 0.1, y - ry * 0.24, rx * 0.84, ry * 0.72, wobble)),
    ],
    [
      'light',
      each((x, y, rx, ry) => clump(x - rx * 0.28, y - ry * 0.52, rx * 0.46, ry * 0.34, wobble)),
    ],
    ['bloom', bloom],
  ];
}

export function conifer(young: boolean, wobble: Wobble): Layer[] {
  const [count, height, spread] = young ? [3, 72, 7] : [4, 130, 8.5];
  const step = (height - 14) / (count + 0.55);
  const tiers = Array.from({ length: count }, (_, index): Layer[] => {
    const top = -height + index * step - (index === 0 ? 0 : step * 0.35);
    const drop = -height + (index + 1.45) * step - top;
    const half = (young ? 11 : 17) + index * spread + wobble() * 1.5;
    const scallops = index + 3;
    const lit = scallops - (index > 1 ? 2 : 1);
    return [
      ['snow', skirt(top, drop + 2.2, half + 1, half + 1, scallops)],
      ['shade', skirt(top, drop, half, half, scallops)],
      ['leaf', skirt(top, drop, half, half * ((2 * lit) / scallops - 1), lit)],
    ];
  });
  return [
    ['bark', roots(young ? 4.5 : 10) + limb(0, 0, 0, -height / 2, young ? 4.5 : 10)],
    ...tiers.reverse().flat(),
    ['snow', skirt(-height - 1, step * 0.75, step * 0.3, step * 0.3, 2)],
  ];
}
