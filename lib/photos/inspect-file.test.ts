import sharp from 'sharp';

import { checkFileSize, inspectFile } from './inspect-file';

const pixels = Buffer.from(Array.from({ length: 160 * 120 * 3 }, (_, at) => (at * at) % 251));
const picture = () => sharp(pixels, { raw: { width: 160, height: 120, channels: 3 } });

describe.each([
  ['JPEG', () => picture().jpeg()],
  ['JPEG', () => picture().jpeg({ progressive: true })],
  ['PNG', () => picture().png()],
  ['WebP', () => picture().webp()],
  ['GIF', () => picture().gif()],
  ['AVIF', () => picture().avif({ effort: 0 })],
])('%s', (format, encode) => {
  test('is known by its content', async () => {
    expect(inspectFile(await encode().toBuffer())).toEqual({ width: 160, height: 120, format });
  });

  test('is refused when cut short', async () => {
    const bytes = await encode().toBuffer();
    expect(() => inspectFile(bytes.subarray(0, bytes.length * 0.9))).toThrow('truncated');
  });
});

test('a motion photo, with a video after the picture, is whole', async () => {
  const bytes = Buffer.concat([await picture().jpeg().toBuffer(), Buffer.alloc(50_000, 7)]);
  expect(inspectFile(bytes).format).toBe('JPEG');
});

test('the end of an embedded thumbnail is not taken for the end of the picture', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const segment = Buffer.of(0xff, 0xe5, 0, 6, 0xff, 0xd8, 0xff, 0xd9);
  const cut = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2, -200)]);
  expect(() => inspectFile(cut)).toThrow('truncated');
});

test.each(['', 'My notes', '%PDF-1.7 and a page of text'])('%j is no picture', (text) => {
  expect(() => inspectFile(Buffer.from(text))).toThrow('notAPicture');
});

test('the limits are checked from the header and the length alone', async () => {
  const header = (await picture().png().toBuffer()).subarray(0, 40);
  header.writeUInt32BE(20_000, 16);
  header.writeUInt32BE(12_501, 20);
  expect(() => inspectFile(header)).toThrow('tooManyPixels');
  expect(() => checkFileSize(100_000_000)).not.toThrow();
  expect(() => checkFileSize(100_000_001)).toThrow('tooManyBytes');
});
