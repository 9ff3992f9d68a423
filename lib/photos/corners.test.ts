import fc from 'fast-check';

import { cornerFault, cornersOf, orderCorners } from './corners';
import { turnCorners, turnedSize } from './turns';

const quad = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const photo = { width: 1200, height: 900 };

describe('ordering tapped corners', () => {
  test.each([
    ['a page in perspective', quad([200, 100], [950, 160], [1100, 800], [80, 720])],
    ['a long strip that climbs', quad([100, 500], [1000, 200], [1015, 245], [115, 545])],
    ['a tall strip that leans', quad([500, 50], [560, 70], [320, 850], [260, 830])],
  ])('%s comes out clockwise from the top left, from any order', (_name, corners) => {
    const shuffled = fc.shuffledSubarray(corners, { minLength: 4 });
    fc.assert(fc.property(shuffled, (taps) => void expect(orderCorners(taps)).toEqual(corners)));
  });
});

test.each([
  ['the whole photo', cornersOf(photo), null],
  ['one line of print', quad([100, 100], [1100, 100], [1100, 116], [100, 116]), null],
  ['handles dragged past each other', quad([900, 100], [100, 100], [100, 700], [900, 700]), null],
  ['a bow tie', quad([100, 100], [900, 700], [900, 100], [100, 700]), 'crossed'],
  ['a dent', quad([100, 100], [900, 100], [300, 250], [100, 700]), 'crossed'],
  ['two corners in one spot', quad([100, 100], [100, 100], [900, 700], [100, 700]), 'collapsed'],
  ['three in a line', quad([100, 100], [500, 400], [900, 700], [100, 700]), 'collapsed'],
  ['four taps in one spot', quad([50, 50], [53, 50], [53, 52], [50, 53]), 'collapsed'],
])('the fault of %s', (_name, corners, fault) => {
  expect(cornerFault(corners, photo)).toBe(fault);
});

test('the whole of a photo of any shape can be submitted', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (size) => {
      expect(cornerFault(cornersOf(size), size)).toBeNull();
    }),
  );
});

test('corners stay on their content when the photo turns, and turn back', () => {
  const corners = quad([0, 0], [300, 0], [300, 100], [0, 100]);
  const turned = turnCorners(corners, photo, 1);
  expect(turned).toEqual(quad([900, 0], [900, 300], [800, 300], [800, 0]));
  expect(turnCorners(turned, turnedSize(photo, 1), -1)).toEqual(corners);
});
