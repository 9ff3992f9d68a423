import fc from 'fast-check';

import { arrangeReview } from './arrange';

const space = { questionHeight: 500, answerHeight: 0, controlsHeight: 110, leftHanded: false };

test('the paper is beside the question in landscape, on the side of the writing hand', () => {
  const area = { width: 1148, height: 690 };
  expect(arrangeReview({ ...space, area })).toMatchObject({
    question: { x: 0, y: 0 },
    paper: { x: 578, y: 0, height: 690 },
  });
  expect(arrangeReview({ ...space, area, leftHanded: true })).toMatchObject({
    question: { x: 578 },
    controls: { x: 578 },
    paper: { x: 0 },
  });
});

test('every part is in view and none covers another, at any size', () => {
  const spaces = fc.record({
    area: fc.record({
      width: fc.integer({ min: 330, max: 1400 }),
      height: fc.integer({ min: 450, max: 1400 }),
    }),
    questionHeight: fc.integer({ min: 50, max: 20_000 }),
    answerHeight: fc.nat(5000),
    controlsHeight: fc.integer({ min: 56, max: 200 }),
    leftHanded: fc.boolean(),
  });
  const isBefore = (a, b) => a.x + a.width <= b.x || a.y + a.height <= b.y;

  fc.assert(
    fc.property(spaces, (given) => {
      const frames = arrangeReview(given);
      expect(Math.min(frames.question.height, frames.paper.height)).toBeGreaterThan(0);
      for (const frame of Object.values(frames)) {
        expect(frame.x + frame.width).toBeLessThanOrEqual(given.area.width);
        expect(frame.y + frame.height).toBeLessThanOrEqual(given.area.height);
        const others = Object.values(frames).filter((other) => other !== frame);
        expect(others.every((other) => isBefore(frame, other) || isBefore(other, frame))).toBe(
          true,
        );
      }
    }),
  );
});
