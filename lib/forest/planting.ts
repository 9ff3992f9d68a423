import type { ForestMonth } from './months';
import { path, wobbleFor } from './paths';
import { STAGE_HEIGHTS } from './tree-art';

interface PlantedTree extends ForestMonth {
  x: number;
  y: number;
  scale: number;
}

export interface Hill {
  outline: string;
  trees: PlantedTree[];
}

/** More trees than this would be too small to tell apart, so the picture keeps the latest. */
export const MOST_TREES = 60;

const HILLS = 4;
/** A grown tree's share of the picture's height, by how many hills are planted. */
const TREE_SHARES = [0.6, 0.48, 0.41, 0.36];
/** Each hill's trees are this much of the size of those before it. */
const RECESSION = 0.8;
/** The least distance between trunks, in the units of the art. */
const SPACING = 96;

const smallestFirst = (a: ForestMonth, b: ForestMonth) => a.stage - b.stage;

const depthOf = (hill: number) => RECESSION ** hill;

/** The height of a hill's crest, as a share of the picture's, `across` it from 0 to 1. */
const crest = (hill: number, across: number) =>
  0.29 + 0.57 * depthOf(hill) + Math.sin(across * 5.5 + hill * 3.05 + 2.2) * (0.022 + hill * 0.009);

function outline(hill: number, width: number, height: number): string {
  const points = Array.from({ length: 41 }, (_, step) => step / 40);
  const edge = points.map((across) => path`L${across * width} ${crest(hill, across) * height}`);
  return path`M0 ${height}` + edge.join('') + path`V${height}Z`;
}

/** The fewest hills, and so the largest trees, that give each tree its room. */
function fit(count: number, width: number, height: number) {
  let best = { scale: 0, hills: 1, capacity: 1 };
  let capacity = 0;
  for (const [hill, share] of TREE_SHARES.entries()) {
    capacity += 1 / depthOf(hill);
    const scale = Math.min(
      (share * height) / STAGE_HEIGHTS[4],
      (width * capacity) / ((count + hill + 1) * SPACING),
    );
    if (scale > best.scale) best = { scale, hills: hill + 1, capacity };
  }
  return best;
}

/**
 * Takes the months oldest first, and returns the hills farthest first. While one hill holds them
 * all, they stand in order. After that the small ones stand in front, where they can be seen.
 */
export function plantHills(forest: readonly ForestMonth[], width: number, height: number): Hill[] {
  const shown = forest.slice(-MOST_TREES);
  const waiting = [...shown].reverse().sort(smallestFirst);
  const { scale, hills, capacity } = fit(shown.length, width, height);
  const inFront = waiting.length / capacity;

  return Array.from({ length: HILLS }, (_, hill): Hill => {
    const row = waiting.splice(
      0,
      hill < hills - 1 ? Math.round(inFront / depthOf(hill)) : Infinity,
    );
    const size = scale * depthOf(hill);
    const gap = Math.min(width / (row.length + 0.7), SPACING * size * 1.3);
    // Neighbouring hills lean apart, so that a tree does not stand right behind another.
    const lean = hills === 1 ? 0 : (hill % 2) / 2 - 0.25;
    const middle = Math.floor((row.length - 1) / 2);
    const trees = row.map((tree, index): PlantedTree => {
      const wobble = wobbleFor(tree.month);
      const outwards = middle + (index % 2 ? (index + 1) / 2 : -index / 2);
      const place = hills === 1 ? shown.indexOf(tree) : outwards;
      const x = width / 2 + (place - (row.length - 1) / 2 + lean + wobble() * 0.08) * gap;
      const y = crest(hill, x / width) + (place % 2 ? 0.075 : 0.045) * depthOf(hill);
      return { ...tree, x, y: y * height, scale: size * (1 + wobble() * 0.05) };
    });
    return { outline: outline(hill, width, height), trees: trees.sort((a, b) => a.y - b.y) };
  }).reverse();
}
