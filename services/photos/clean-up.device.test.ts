import { drawPage, question, underLamp } from '@/dev/layout/draw-page';
import { NO_EDITS } from '@/lib/photos/photo-edits';

import { applyEdits } from './clean-up';
import { decodeImage, readBitmap } from './raster';

const size = { width: 600, height: 400 };
const text = question(30, 20, 4, { width: 540 }).svg;
const patch = (x, y, width, height, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const sheet = [
  text,
  patch(40, 120, 200, 120, '#bbb'),
  patch(400, 120, 120, 120, '#4a4'),
  patch(40, 280, 500, 1, '#888'),
  patch(40, 320, 100, 4, '#d33'),
  patch(240, 320, 100, 4, '#35b'),
  patch(440, 320, 100, 4, '#222'),
].join('');
const SPOTS = {
  litPaper: [15, 370],
  shadedPaper: [585, 370],
  grey: [140, 180],
  green: [460, 180],
  thinLine: [500, 280],
  redPen: [90, 322],
  bluePen: [290, 322],
  print: [490, 322],
};
const WHITE = [255, 255, 255];

const open = async (picture) => decodeImage(new Uint8Array(await picture));

function coloursOf(image) {
  const { data } = readBitmap(image);
  const at = ([x, y]) => [0, 1, 2].map((channel) => data[(y * size.width + x) * 4 + channel]);
  return Object.fromEntries(Object.entries(SPOTS).map(([name, spot]) => [name, at(spot)]));
}

const expectNear = (colour, expected, tolerance) =>
  expect(Math.max(...colour.map((level, i) => Math.abs(level - expected[i])))).toBeLessThan(
    tolerance,
  );

let photo;
beforeAll(async () => {
  photo = await open(underLamp(await drawPage(sheet, { size })));
});
const edited = (edits) => coloursOf(applyEdits(photo, { ...NO_EDITS, ...edits }));

test('clean-up whitens the paper and keeps thin lines, grey figures and colour', () => {
  const clean = edited({ cleanUp: true });
  expect([clean.litPaper, clean.shadedPaper]).toEqual([WHITE, WHITE]);
  expectNear(clean.grey, [0xbb, 0xbb, 0xbb], 18);
  expectNear(clean.green, [0x44, 0xaa, 0x44], 18);
  expectNear(clean.thinLine, [0x88, 0x88, 0x88], 18);
  expectNear(clean.redPen, [0xdd, 0x33, 0x33], 18);
});

test.each([
  ['a screenshot', sheet + patch(0, 350, 600, 50, '#eee'), {}],
  [
    'a dark-mode screenshot',
    text + patch(0, 300, 600, 100, '#333'),
    { paper: '#181818', ink: '#eee' },
  ],
  [
    'a picture that is no page',
    '<linearGradient id="sky"><stop stop-color="#27d"/><stop offset="1" stop-color="#f96"/></linearGradient>',
    { paper: 'url(#sky)' },
  ],
])('clean-up leaves %s as it is', async (_, svg, colours) => {
  const image = await open(drawPage(svg, { size, ...colours }));
  expect(applyEdits(image, { ...NO_EDITS, cleanUp: true }) === image).toBe(true);
});

test('fading takes out red and blue, and nothing else', () => {
  expect(edited({ cleanUp: true, fadePen: true })).toEqual({
    ...edited({ cleanUp: true }),
    redPen: WHITE,
    bluePen: WHITE,
  });
});

test('without clean-up, faded pen takes the colour of the paper and leaves no white trace', async () => {
  const blank = coloursOf(await open(underLamp(await drawPage('', { size }))));
  const faded = edited({ fadePen: true });
  for (const spot of ['redPen', 'bluePen', 'shadedPaper']) expectNear(faded[spot], blank[spot], 8);
});

test('white-out covers what is under a stroke, a dot and a box drawn backwards', () => {
  const at = (x, y) => [x / size.width, y / size.width];
  const covers = [
    { kind: 'brush', points: [at(450, 322), at(530, 322)], width: 0.02 },
    { kind: 'brush', points: [at(460, 180)], width: 0.02 },
    { kind: 'box', from: at(200, 200), to: at(100, 150) },
  ];
  expect(edited({ covers })).toEqual({
    ...coloursOf(photo),
    print: WHITE,
    green: WHITE,
    grey: WHITE,
  });
});
