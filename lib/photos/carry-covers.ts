import { clamp, distance, type Point } from '@/lib/geometry/shapes';

import { flatteningMatrix, invert, project } from './perspective';
import type { PhotoEdits } from './photo-edits';
import { cornersAt, type Part } from './picture';
import { stackParts, type Slot } from './stack';

type Cover = PhotoEdits['covers'][number];

/** Measured in picture widths, as white-out is. */
function slotsOf(parts: readonly Part[]): Slot[] {
  const stack = stackParts(parts);
  return stack.slots.map(({ part, top, width, height }) => ({
    part,
    top: top / stack.width,
    width: width / stack.width,
    height: height / stack.width,
  }));
}

function pointsOf(cover: Cover): Point[] {
  if (cover.kind === 'brush') return cover.points.map(([x, y]) => ({ x, y }));
  const { from, to } = cover;
  return [from[0], to[0]].flatMap((x) => [from[1], to[1]].map((y) => ({ x, y })));
}

/** The box around the points, widened by `reach` and cut down to the slot. */
function boxWithin({ top, width, height }: Slot, points: readonly Point[], reach: number) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const inside = (x: number, y: number): [number, number] => [
    clamp(x, 0, width),
    clamp(y, top, top + height),
  ];
  const from = inside(Math.min(...xs) - reach, Math.min(...ys) - reach);
  const to = inside(Math.max(...xs) + reach, Math.max(...ys) + reach);
  return from[0] < to[0] && from[1] < to[1] ? { from, to } : null;
}

/** Takes a point back onto the photo, and from there into another crop of it. */
function between(before: Slot, after: Slot): (point: Point) => Point {
  const flattening = (slot: Slot) => flatteningMatrix(cornersAt(slot.part, 0), slot);
  const [back, forth] = [invert(flattening(before)), flattening(after)];
  return (point) => {
    const { x, y } = project(forth, project(back, { x: point.x, y: point.y - before.top }));
    return { x, y: y + after.top };
  };
}

function carryCover(cover: Cover, before: Slot, after: Slot): Cover[] {
  const move = between(before, after);
  const reach = cover.kind === 'brush' ? cover.width / 2 : 0;
  const onPart = boxWithin(before, pointsOf(cover), reach);
  if (!onPart) return [];
  if (cover.kind === 'box') {
    const box = boxWithin(after, pointsOf({ ...cover, ...onPart }).map(move), 0);
    return box ? [{ ...cover, ...box }] : [];
  }

  const [x, y] = onPart.from;
  const radius = distance(move({ x, y }), move({ x: x + reach, y }));
  const moved = pointsOf(cover).map(move);
  if (!boxWithin(after, moved, radius)) return [];
  // What the new crop leaves out runs just outside it, and not across a neighbouring part.
  const points = moved.map((point): [number, number] => [
    point.x,
    clamp(point.y, after.top - radius, after.top + after.height + radius),
  ]);
  return [{ ...cover, points, width: 2 * radius }];
}

/** Keeps white-out on the same words when parts are added, removed or cropped again. */
export function carryCovers(
  covers: readonly Cover[],
  oldParts: readonly Part[],
  newParts: readonly Part[],
): Cover[] {
  const newSlots = slotsOf(newParts);
  return slotsOf(oldParts).flatMap((before, index) => {
    const after = newSlots[index];
    if (after?.part.source.path !== before.part.source.path) return [];
    return covers.flatMap((cover) => carryCover(cover, before, after));
  });
}
