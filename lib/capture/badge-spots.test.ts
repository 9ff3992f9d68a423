import { distance } from '@/lib/geometry/shapes';

import { badgeSpots } from './badge-spots';

const SCALE = 0.5;
const frame = (left, top, right, bottom) => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];
const WHOLE = frame(0, 0, 800, 1000);

test('a badge sits in the middle of its frame, and the next steps aside', () => {
  const lines = [frame(0, 200, 800, 240), frame(0, 240, 800, 280)];
  const [first, second] = badgeSpots(lines, WHOLE, SCALE, 44);
  expect(first).toEqual({ x: 200, y: 110 });
  expect(second.y).toBe(130);
  expect(distance(first, second)).toBeGreaterThanOrEqual(44);
});

test('a badge makes way for a handle', () => {
  const [spot] = badgeSpots([frame(0, 200, 800, 400)], frame(0, 0, 400, 300), SCALE, 44);
  expect(distance(spot, { x: 200, y: 150 })).toBeGreaterThanOrEqual(44);
});

test('on a crowded page every badge stays on its own question, and none hides another', () => {
  const lines = Array.from({ length: 10 }, (_, row) => frame(0, row * 24, 260, row * 24 + 24));
  const spots = badgeSpots(lines, lines[1], SCALE, 44);
  for (const spot of spots) {
    expect(Math.abs(spot.x - 65)).toBeLessThan(65);
    expect(spots.filter((other) => distance(other, spot) < 22)).toEqual([spot]);
  }
});
