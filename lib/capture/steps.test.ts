import { cornersOf } from '@/lib/photos/corners';
import { stackParts } from '@/lib/photos/stack';

import { hasUnsavedPhotos, newDraft, photosToCome } from './draft';
import * as steps from './steps';

const photo = (path) => ({ path, width: 1600, height: 1200, opaque: true, turns: 0 });
const crop = (width, height) => steps.acceptCrop(cornersOf({ width, height }));
const after = (...moves) =>
  moves.reduce((draft, move) => move(draft), newDraft({ id: 'draft', questionId: 'first' }));
const pick = (...paths) => steps.addPhotos(paths.map(photo));
const whiteOut = steps.setEdits('question', {
  cleanUp: true,
  fadePen: true,
  covers: [{ kind: 'box', from: [0.2, 0.1], to: [1, 0.4] }],
});

test('photos picked together take their turns, less those used as parts', () => {
  const moves = [pick('a', 'b', 'c'), crop(800, 300), steps.addPart('question')];
  const draft = after(...moves, steps.showPhoto('b'), crop(800, 300));
  expect(photosToCome(draft)).toEqual(['c']);
  expect(steps.nextQuestion('second', 'waiting')(draft)).toMatchObject({
    step: 'crop',
    shown: 'c',
    question: null,
  });
});

test('adding another returns to the question’s photo, with nothing left to lose', () => {
  const explained = [steps.addPart('explanation'), pick('key'), crop(500, 200)];
  const draft = after(pick('a'), crop(800, 300), ...explained, steps.nextQuestion('next', 'same'));
  expect(draft).toMatchObject({ step: 'crop', shown: 'a', role: 'question', questionId: 'next' });
  expect(hasUnsavedPhotos(draft)).toBe(false);
});

test('cancelling a further photo returns to the form with the question whole', () => {
  const before = after(pick('a'), crop(800, 300));
  const back = steps.stepBack(steps.addPart('explanation')(before));
  expect(back).toMatchObject({ step: 'details', question: before.question, explanation: null });
  expect(steps.stepBack(back)).toBeNull();
});

test('parts of one photo share a scale, and another photo is matched to the first', () => {
  const more = steps.addPart('question');
  const draft = after(
    pick('a'),
    crop(800, 300),
    more,
    crop(400, 100),
    more,
    pick('b'),
    crop(1600, 400),
  );
  expect(stackParts(draft.question.parts)).toMatchObject({
    width: 800,
    height: 640,
    slots: [
      { top: 0, width: 800, height: 300 },
      { top: 320, width: 400, height: 100 },
      { top: 440, width: 800, height: 200 },
    ],
  });
});

describe('white-out stays on its words', () => {
  const at = (x, y, width, height) =>
    steps.acceptCrop(cornersOf({ width, height }).map((p) => ({ x: p.x + x, y: p.y + y })));
  const near = (...values) => values.map((value) => expect.closeTo(value, 4));
  const box = (from, to) => ({ kind: 'box', from: near(...from), to: near(...to) });
  const coversAfter = (...moves) =>
    after(pick('a'), crop(500, 300), whiteOut, ...moves).question.edits.covers;
  const [again, more] = [steps.recrop('question'), steps.addPart('question')];

  test('when a wider part joins, and when it goes again', () => {
    expect(coversAfter(more, crop(1000, 200))).toEqual([box([0.1, 0.05], [0.5, 0.2])]);
    expect(coversAfter(more, crop(1000, 200), steps.removeLastPart('question'))).toEqual([
      box([0.2, 0.1], [1, 0.4]),
    ]);
  });

  test('when the crop is moved, or the photo turned', () => {
    expect(coversAfter(again, at(50, 20, 1000, 600))).toEqual([box([0.05, 0.03], [0.45, 0.18])]);
    expect(coversAfter(again, steps.rotatePhoto, at(200, 0, 1000, 800))).toEqual([
      box([0.8, 0.1], [0.95, 0.5]),
    ]);
  });

  test('with the brush as wide as it was on the paper', () => {
    const covers = [{ kind: 'brush', points: [[0.5, 0.2]], width: 0.1 }];
    const dot = steps.setEdits('question', { cleanUp: true, fadePen: false, covers });
    expect(coversAfter(dot, again, crop(1000, 600))).toEqual([
      { kind: 'brush', points: [near(0.25, 0.1)], width: expect.closeTo(0.05, 4) },
    ]);
  });

  test('and goes with them when they are cropped out or the photo is another', () => {
    expect(coversAfter(again, at(0, 600, 500, 300))).toEqual([]);
    expect(coversAfter(again, pick('b'), crop(500, 300))).toEqual([]);
  });
});
