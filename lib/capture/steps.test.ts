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

test('white-out stays on its words when a wider part joins', () => {
  const draft = after(
    pick('a'),
    crop(500, 300),
    whiteOut,
    steps.addPart('question'),
    crop(1000, 200),
  );
  expect(draft.question.edits.covers).toEqual([{ kind: 'box', from: [0.1, 0.05], to: [0.5, 0.2] }]);
});

test('white-out goes only when the crop really changes', () => {
  const recropped = (move) =>
    after(pick('a'), crop(500, 300), whiteOut, steps.recrop('question'), move).question.edits;
  expect(recropped(crop(500, 300)).covers).toHaveLength(1);
  expect(recropped(crop(700, 300))).toEqual({ cleanUp: true, fadePen: true, covers: [] });
});
