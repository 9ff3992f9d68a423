import { Ink } from './ink';
import { nibAt } from './nib';
import { pageOf } from './sheet';

const pen = { erases: false, color: '#141414', width: 4 };
const frame = { x: 0, y: 0, width: 1000, height: 1000 };
/** The page fills the middle half of the window. */
const window = { page: 'question', frame, viewport: { x: -500, y: 0, zoom: 0.5 } };

function drag(ink, tip, points) {
  const nib = nibAt(points[0], window, ink, tip);
  for (const point of points) nib.moveTo(point, 0.5);
  return nib;
}

test('a stroke cannot begin beside its page, or run off it', () => {
  const ink = new Ink();
  expect(nibAt({ x: 100, y: 10 }, window, ink, pen)).toBeNull();
  drag(ink, pen, [
    { x: 500, y: 10 },
    { x: 1400, y: -50 },
  ]).lift();
  expect(ink.latest.points.at(-1)).toEqual([-100, 0, 0.5]);
  expect(pageOf(ink.latest)).toBe('question');
});

test('a very long scribble goes on as a new stroke, without a gap', () => {
  const ink = new Ink();
  drag(
    ink,
    pen,
    Array.from({ length: 700 }, (_, y) => ({ x: 500, y })),
  ).lift();
  const [first, second] = ink.strokes.map(({ points }) => points);
  expect([first.length, second.length, second[0]]).toEqual([600, 101, first.at(-1)]);
});

test('what a palm erased comes back when it proves to be one', () => {
  const ink = new Ink();
  drag(ink, pen, [{ x: 500, y: 10 }]).lift();
  const palm = drag(ink, { ...pen, erases: true }, [{ x: 500, y: 10 }]);
  expect(ink.isEmpty).toBe(true);
  palm.abandon();
  expect(ink.strokes).toHaveLength(1);
});
