import { placePicture, WHOLE_PICTURE, zoomed } from './zoom';

const picture = { width: 2000, height: 1000 };
const stage = { width: 832, height: 532 };
const placeAfter = (...steers) =>
  placePicture(
    picture,
    stage,
    steers.reduce((zoom, steer) => zoomed(picture, stage, zoom, steer), WHOLE_PICTURE),
  );
const pinch = (x, y, spread) => ({ from: { x, y }, to: { x, y }, spread });

test('the picture starts whole and centred, and gets no smaller', () => {
  expect(placeAfter()).toEqual({ x: 16, y: 66, width: 800, height: 400 });
  expect(placeAfter(pinch(100, 100, 3), pinch(700, 300, 0.1))).toEqual(placeAfter());
});

test('a pinch keeps its spot of the picture under the fingers', () => {
  const { x, y, width, height } = placeAfter(pinch(216, 166, 3));
  expect([x + width / 4, y + height / 4]).toEqual([expect.closeTo(216), expect.closeTo(166)]);
});

test('the picture cannot be slid off the stage', () => {
  const slide = { from: { x: 0, y: 0 }, to: { x: 9000, y: 9000 }, spread: 1 };
  expect(placeAfter(pinch(400, 200, 2), slide)).toMatchObject({ x: 16, y: 16 });
});
