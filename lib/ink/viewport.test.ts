import fc from 'fast-check';

import { PAGE_LEFT, PAGE_WIDTH } from './sheet';
import { openingViewport, steered, toSheet, visibleBounds } from './viewport';

const landscape = { x: 16, y: 0, width: 570, height: 600 };
const portrait = { x: 16, y: 0, width: 790, height: 400 };
const opened = (frame, pageHeight) => ({
  page: 'question',
  frame,
  viewport: openingViewport(frame, pageHeight),
});

test('the same spot of a question is the same sheet point in either orientation', () => {
  const spot = (frame) => ({ x: frame.x + frame.width * 0.25, y: frame.width * 0.1 });
  for (const frame of [landscape, portrait]) {
    const { x, y } = toSheet(opened(frame, 400), spot(frame));
    expect([x - PAGE_LEFT.question, y]).toEqual([expect.closeTo(250), expect.closeTo(100)]);
  }
});

test('a question opens whole if that is readable, and a long passage at its top', () => {
  expect(visibleBounds(opened(portrait, 800)).bottom).toBeCloseTo(800);
  expect(opened(landscape, 4000).viewport).toEqual({ x: 0, y: 0, zoom: 1 });
});

test('a pinch keeps the point under the fingers', () => {
  const window = opened(landscape, 4000);
  const [from, to] = [
    { x: 300, y: 300 },
    { x: 280, y: 200 },
  ];
  const viewport = steered(window, 4000, { from, to, spread: 2 });
  const { x, y } = toSheet(window, from);
  expect(toSheet({ ...window, viewport }, to)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('no steering loses the page', () => {
  const point = fc.record({ x: fc.nat(2000), y: fc.nat(2000) });
  const spread = fc.double({ min: 0, max: 10, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.record({ from: point, to: point, spread })), (steers) => {
      const window = steers.reduce(
        (before, steer) => ({ ...before, viewport: steered(before, 4000, steer) }),
        opened(landscape, 4000),
      );
      const { left, right, top, bottom } = visibleBounds(window);
      const middle = (left + right) / 2 - PAGE_LEFT.question;
      return middle > 0 && middle < PAGE_WIDTH && top >= 0 && bottom < 4000.001;
    }),
  );
});
