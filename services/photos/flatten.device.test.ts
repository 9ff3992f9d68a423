import sharp from 'sharp';

import { stageGallery } from '@/dev/photos/native-pictures';
import { createTestServices } from '@/dev/testing/test-app';
import { wholePhoto } from '@/lib/photos/picture';

import { flatten } from './flatten';
import { importPhoto } from './import-photo';
import { readBitmap, withImage } from './raster';

const svg = (width, height, body) =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}">${body}</svg>`));

async function flattened(picture, partsOf = (source) => [wholePhoto(source)]) {
  const app = createTestServices();
  const [pick] = stageGallery(app.files, [await picture.toBuffer()]);
  const source = await importPhoto(app, 'drafts', pick);
  const { data, ...size } = withImage(await flatten(app, partsOf(source)), readBitmap);
  const pixel = (x, y) => [...data.subarray((y * size.width + x) * 4).subarray(0, 3)];
  return { ...size, pixel };
}

/** A pinhole camera over a sheet that is pitched, yawed and rolled. `u` and `v` run from 0 to 1. */
function project(u, v, photoWidth) {
  const turn = (a, b, angle) => [
    a * Math.cos(angle) - b * Math.sin(angle),
    a * Math.sin(angle) + b * Math.cos(angle),
  ];
  const [rolledX, rolledY] = turn((u - 0.5) * 4, (v - 0.5) * 3, 0.12);
  const [y, lifted] = turn(rolledY, 0, 0.5);
  const [x, z] = turn(rolledX, lifted, -0.3);
  const zoom = (1.5 * photoWidth) / (z + 8);
  return { x: photoWidth * 0.48 + x * zoom, y: photoWidth * 0.39 + y * zoom };
}

test.each([1200, 4000, 6400])(
  'a grid in perspective on a photo %i wide flattens to within 2 px',
  async (photoWidth) => {
    const at = (u, v) => project(u, v, photoWidth);
    const marks = [1, 2, 3, 4, 5, 6, 7].map((step) => step / 8);
    const line = (from, to) => `M${from.x} ${from.y}L${to.x} ${to.y}`;
    const grid = marks.map((t) => line(at(t, 0), at(t, 1)) + line(at(0, t), at(1, t))).join('');
    const body = `<path d="${grid}" stroke="black" stroke-width="${photoWidth / 500}"/>`;
    const photo = svg(photoWidth, photoWidth * 0.75, body).flatten({ background: 'white' });

    const { width, height, pixel } = await flattened(photo.jpeg(), (source) => [
      { source, corners: [at(0, 0), at(1, 0), at(1, 1), at(0, 1)] },
    ]);

    /** How far the middle of the ink is from where the line should cross. */
    function miss(expected, lightAt) {
      const inked = Array.from(
        { length: 41 },
        (_, step) => Math.round(expected) - 20 + step,
      ).filter((place) => lightAt(place) < 128);
      return Math.abs((inked[0] + inked.at(-1) + 1) / 2 - expected);
    }
    const misses = marks.flatMap((t) =>
      marks.flatMap((across) => [
        miss(t * width, (x) => pixel(x, Math.round((across + 0.06) * height))[0]),
        miss(t * height, (y) => pixel(Math.round((across + 0.06) * width), y)[0]),
      ]),
    );
    expect(Math.max(width, height)).toBeLessThanOrEqual(2000);
    expect(Math.max(...misses)).toBeLessThan(2);
  },
);

test('a small question cut from a large page keeps its finest lines', async () => {
  const stripes = Array.from({ length: 50 }, (_, step) => `M${2000.5 + step * 2} 1000v100`);
  const page = svg(4000, 3000, `<path d="${stripes.join('')}" stroke="black"/>`).png();
  const corners = [
    { x: 2000, y: 1000 },
    { x: 2100, y: 1000 },
    { x: 2100, y: 1100 },
    { x: 2000, y: 1100 },
  ];
  const { width, pixel } = await flattened(page, (source) => [{ source, corners }]);
  expect(width).toBe(100);
  expect([40, 41, 42, 43].map((x) => pixel(x, 50)[0])).toEqual([0, 255, 0, 255]);
});

const flag = () => svg(300, 200, '<rect width="100" height="100" fill="red"/>');

test('transparency lands on white, and Rotate turns clockwise', async () => {
  const { width, height, pixel } = await flattened(flag().png(), (source) => [
    wholePhoto({ ...source, turns: 1 }),
  ]);
  expect([width, height]).toEqual([200, 300]);
  expect(pixel(150, 50)).toEqual([255, 0, 0]);
  expect(pixel(50, 50)).toEqual([255, 255, 255]);
});

test('a photo stored on its side comes out upright', async () => {
  const { width, height, pixel } = await flattened(flag().withMetadata({ orientation: 6 }).jpeg());
  expect([width, height]).toEqual([200, 300]);
  expect(pixel(150, 50)[0]).toBeGreaterThan(240);
});
