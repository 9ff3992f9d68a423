import { addQuestion, createTestApp, stubPhoto } from '@/dev/testing/test-app';
import { Ink, placeStrokes } from '@/lib/ink/ink';
import { decodeImage, drawToImage, encodeJpeg, readBitmap } from '@/services/photos/raster';
import { getQuestion } from '@/services/questions/read-question';

import { drawWorking } from './draw-working';
import { PagePicture } from './page-picture';
import { StrokePainter } from './paint-strokes';

const line = (x, y, color = '#0000FF', width = 6) => ({
  points: [0, 100, 200, 300].map((along) => [x + along, y, 0.5]),
  color,
  width,
});

const frame = { x: 0, y: 0, width: 500, height: 300 };

function watch(ink, viewport = { x: 0, y: 0, zoom: 1 }) {
  const source = new PagePicture();
  source.follow(ink, 'paper', 1);
  source.show({ page: 'paper', frame, viewport }, false);
  return () => readBitmap(drawToImage(frame, (canvas) => canvas.drawPicture(source.current)));
}

/** Each of red, green and blue as 0 or 1. */
const colorAt = ({ data, width }, x, y) =>
  [0, 1, 2].map((channel) => data[(y * width + x) * 4 + channel] >> 7).join('');

test('ink that is edited stroke by stroke looks the same as ink drawn at once', () => {
  const ink = new Ink();
  const look = watch(ink);
  ink.add(line(400, 100));
  ink.add(line(400, 100, '#FFFF0066', 40));
  ink.add(line(350, 510));
  ink.add(line(400, 300));
  ink.undo();

  const edited = look();
  expect([50, 255, 150].map((y) => colorAt(edited, 256, y))).toEqual(['001', '001', '111']);
  expect(Buffer.compare(edited.data, watch(ink)().data)).toBe(0);
});

test('a new stroke is painted alone, however much ink is under it', () => {
  const ink = new Ink(placeStrokes(Array.from({ length: 200 }, (_, y) => line(50, y))));
  watch(ink);
  const paint = jest.spyOn(StrokePainter.prototype, 'paint');
  ink.add(line(60, 100));
  expect(paint.mock.calls.map(([, strokes]) => strokes.length)).toEqual([1]);
});

test('a zoomed and scrolled window shows the ink where it lies on the sheet', () => {
  const look = watch(new Ink(placeStrokes([line(500, 1100)])), { x: 450, y: 1000, zoom: 2 });
  expect([40, 60].map((x) => colorAt(look(), x, 100))).toEqual(['111', '001']);
});

test('the picture for the AI holds the marked question above the used part of the paper', async () => {
  const app = await createTestApp();
  const green = drawToImage({ width: 800, height: 400 }, (canvas) =>
    canvas.clear(Float32Array.of(0, 1, 0, 1)),
  );
  const id = await addQuestion(app, { photo: { ...stubPhoto(), file: encodeJpeg(green) } });
  const question = await getQuestion(app, id);
  const draw = async (strokes) =>
    readBitmap(decodeImage(Buffer.from(await drawWorking(app, question, strokes), 'base64')));

  const both = await draw([line(-1000, 100, '#FF0000'), line(100, 3000)]);
  const seen = [120, 300, both.height - 31].map((y) => colorAt(both, 300, y));
  expect(seen).toEqual(['100', '010', '001']);
  expect((await draw([line(100, 3000)])).height).toBeLessThan(100);
});
