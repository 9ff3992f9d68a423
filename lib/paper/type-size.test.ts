import { typeSizeOf } from './type-size';

const [width, height] = [640, 400];

function bitmap(brightnessAt) {
  const data = new Uint8Array(width * height * 4).map((_, at) =>
    brightnessAt((at >> 2) % width, Math.floor((at >> 2) / width)),
  );
  return { width, height, data };
}

/** Lines of upright strokes, on paper that darkens towards one corner. */
const print = (letters, slope) =>
  bitmap((x, y) => {
    const isInk = (y + x * slope) % (2 * letters) < letters && x % 6 < 2;
    return isInk ? 30 : 250 - (x + y) / 10;
  });

it.each([
  [6, 0],
  [12, 0.03],
  [30, 0.1],
])('measures letters %d pixels tall on a slope of %d', (letters, slope) => {
  const measured = typeSizeOf(print(letters, slope)) * width;
  expect(Math.abs(measured / letters - 1)).toBeLessThan(0.1);
});

it('finds no letters on blank or ruled paper, or in a sliver', () => {
  expect(typeSizeOf(bitmap(() => 255))).toBeNull();
  expect(typeSizeOf(bitmap((_x, y) => (y % 20 < 4 ? 0 : 255)))).toBeNull();
  expect(typeSizeOf({ width: 8, height: 2, data: new Uint8Array(64) })).toBeNull();
});
