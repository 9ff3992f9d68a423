import { NO_EDITS } from '@/lib/photos/photo-edits';

import { differs, editsOf, retouch, startRetouching } from './retouching';

const after = (...actions) => actions.flat().reduce(retouch, startRetouching(NO_EDITS));
const [lift, abandon, undo, redo] = ['lift', 'abandon', 'undo', 'redo'].map((type) => ({ type }));
const brushAt = (x) => ({ type: 'begin', cover: { kind: 'brush', points: [[x, 0]], width: 0.02 } });
const boxAt = (x) => ({ type: 'begin', cover: { kind: 'box', from: [x, 0], to: [x, 0] } });
const dragTo = (x, y) => ({ type: 'drag', to: [x, y] });

test('a brush keeps its path and a box its last corner', () => {
  const path = [dragTo(0.2, 0.1), dragTo(0.2, 0.1), dragTo(0.3, 0.2), lift];
  expect(editsOf(after(brushAt(0.1), path, boxAt(0.5), path)).covers).toEqual([
    {
      kind: 'brush',
      width: 0.02,
      points: [
        [0.1, 0],
        [0.2, 0.1],
        [0.3, 0.2],
      ],
    },
    { kind: 'box', from: [0.5, 0], to: [0.3, 0.2] },
  ]);
});

test('a tap leaves a dot, but no box, and a second finger takes the stroke back', () => {
  expect(after(brushAt(0.1), lift).covers).toHaveLength(1);
  expect(after(boxAt(0.1), lift).covers).toEqual([]);
  expect(after(brushAt(0.1), abandon, dragTo(0.5, 0.5), lift).covers).toEqual([]);
});

test('undo and redo walk through the covers until a new one is drawn', () => {
  const two = [brushAt(0.1), lift, brushAt(0.2), lift];
  expect(differs(after(two, undo, undo, undo), NO_EDITS)).toBe(false);
  expect(after(two, undo, undo, redo, redo, redo).covers).toEqual(after(two).covers);
  expect(after(two, undo, brushAt(0.3), lift).undone).toEqual([]);
});
