import fc from 'fast-check';

import { sweptBy } from './eraser';
import { Ink, placeStrokes } from './ink';
import { inkPoint, MAX_INK_BYTES } from './stroke';

const line = (y, length = 2) => ({
  points: Array.from({ length }, (_, index) => inkPoint(index * 100.123, y, 0.456)),
  color: '#141414',
  width: 4,
});

test('points are rounded compactly', () => {
  expect(JSON.stringify(inkPoint(12.3456, -0.01, 1.7))).toBe('[12.3,0,1]');
});

test('undoing every edit gives back the first strokes, and redoing them the last, in order', () => {
  const edit = fc.oneof(
    fc.nat(9).map((y) => (ink) => ink.add(line(y))),
    fc.nat(9).map((y) => (ink) => ink.erase(({ points }) => points[0][1] === y)),
    fc.constant((ink) => ink.clear()),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 30 }), (edits) => {
      const first = [line(1), line(2), line(3)];
      const ink = new Ink(placeStrokes(first));
      for (const perform of edits) perform(ink);
      const last = ink.strokes;

      while (ink.canUndo) ink.undo();
      expect(ink.strokes).toEqual(first);
      while (ink.canRedo) ink.redo();
      expect(ink.strokes).toEqual(last);
    }),
  );
});

test('one sweep of the eraser is one undo', () => {
  const ink = new Ink(placeStrokes([line(10), line(50), line(90)]));
  ink.erase(sweptBy({ x: 50, y: 0 }, { x: 50, y: 20 }, 1));
  ink.erase(sweptBy({ x: 50, y: 20 }, { x: 50, y: 60 }, 1), true);
  expect(ink.strokes).toEqual([line(90)]);
  ink.undo();
  expect(ink.strokes).toEqual([line(10), line(50), line(90)]);
});

test('the eraser takes a dot within its reach and leaves a stroke that it only passes', () => {
  const isHit = sweptBy({ x: 0, y: 0 }, { x: 100, y: 0 }, 10);
  expect([line(11, 1), line(13)].map(isHit)).toEqual([true, false]);
});

test('at 2 MB the sheet takes no more ink until some is removed', () => {
  const ink = new Ink();
  while (!ink.isFull) ink.add(line(1, 500));
  const kept = ink.strokes;
  expect(JSON.stringify(kept).length).toBeLessThanOrEqual(MAX_INK_BYTES);
  expect(JSON.stringify([...kept, line(1, 500)]).length).toBeGreaterThan(MAX_INK_BYTES);

  ink.add(line(1, 1));
  expect(ink.strokes).toHaveLength(kept.length);

  ink.undo();
  ink.add(line(2, 1));
  expect([ink.isFull, ink.latest]).toEqual([false, line(2, 1)]);
});
