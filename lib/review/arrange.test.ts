import fc from 'fast-check';

import { arrangeReview, arrangeSession } from './arrange';

const space = {
  questionHeight: 500,
  workingHeight: 0,
  answerHeight: 0,
  controlsHeight: 110,
  leftHanded: false,
};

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

const spaces = fc.record({
  area: fc.record({
    width: fc.integer({ min: 330, max: 1400 }),
    height: fc.integer({ min: 450, max: 1400 }),
  }),
  questionHeight: fc.integer({ min: 50, max: 20_000 }),
  workingHeight: fc.nat(2000),
  answerHeight: fc.nat(5000),
  controlsHeight: fc.integer({ min: 56, max: 200 }),
  leftHanded: fc.boolean(),
});

test('every part is in view and none covers another, at any size', () => {
  const isBefore = (a, b) => a.x + a.width <= b.x || a.y + a.height <= b.y;

  fc.assert(
    fc.property(spaces, (given) => {
      const frames = arrangeReview(given);
      expect(
        Math.min(frames.question.height + frames.answer.height, frames.paper.height),
      ).toBeGreaterThan(0);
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

test('showing the answer hides none of the working that was in view', () => {
  fc.assert(
    fc.property(spaces, (given) => {
      const before = arrangeReview({ ...given, answerHeight: 0 });
      const inView = Math.min(
        before.paper.height,
        (given.workingHeight * before.paper.width) / 1000,
      );
      expect(before.question.height).toBeGreaterThan(0);
      expect(arrangeReview(given).paper.height).toBeGreaterThanOrEqual(inView);
    }),
  );
});

test('on a phone the question gives way to the answer only when the paper is full', () => {
  const phone = { ...space, area: { width: 358, height: 716 }, answerHeight: 200 };
  expect(arrangeReview(phone)).toMatchObject({
    question: { height: 179 },
    answer: { height: 200 },
  });
  expect(arrangeReview({ ...phone, workingHeight: 1100 })).toMatchObject({
    question: { height: 0 },
    answer: { height: 179 },
  });
});

test('a past session gives its room to the pages that were written on', () => {
  const [mark, working] = [{ points: [[-500, 50, 0.5]] }, { points: [[500, 50, 0.5]] }];
  const heights = (height, strokes) =>
    Object.values(arrangeSession({ width: 400, height }, 250, strokes)).map(
      (frame) => frame.height,
    );
  expect(heights(600, [working])).toEqual([100, 492]);
  expect(heights(600, [mark])).toEqual([600, 0]);
  expect(heights(270, [working])).toEqual([0, 270]);
  expect(heights(270, [mark, working])).toEqual([100, 162]);
});
