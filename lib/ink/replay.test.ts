import { Ink, placeStrokes } from './ink';
import { startReplay } from './replay';

const strokes = (count) =>
  Array.from({ length: count }, (_, y) => ({
    points: Array.from({ length: 30 }, (_, x) => [x, y, 0.5]),
    color: '#141414',
    width: 4,
  }));

test('a replay writes the strokes one by one, each growing under the pen', () => {
  const ink = new Ink(placeStrokes(strokes(3)));
  const live = jest.fn();
  ink.live.listen(live);
  const replay = startReplay(ink);
  expect(ink.isEmpty).toBe(true);

  expect(replay.playTo(250)).toBe(true);
  expect(ink.strokes).toEqual(strokes(1));
  expect(live.mock.lastCall[0].points).toEqual(strokes(2)[1].points.slice(0, 11));
});

test('a full sheet is replayed within half a minute', () => {
  const ink = new Ink(placeStrokes(strokes(2000)));
  expect(startReplay(ink).playTo(30_001)).toBe(false);
  expect(ink.strokes).toHaveLength(2000);
});
