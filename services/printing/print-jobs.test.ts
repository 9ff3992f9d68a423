import sharp from 'sharp';

import { addQuestion, createTestApp, mark, stubPhoto } from '@/dev/testing/test-app';
import { defaultLayout } from '@/lib/paper/layout';
import { getQuestion } from '@/services/questions/read-question';

import { lastLookJob, paperJob } from './print-jobs';
import { PRINT_QUALITY } from './printer';

// Skia does not load in plain Node, so these photos print at the usual size.
jest.mock('@/services/photos/raster', () => ({}));

let app, options;
beforeEach(async () => {
  app = await createTestApp();
  options = { t: (key) => key, language: 'en', onProgress: jest.fn() };
});

async function print(questionIds, layout) {
  const draft = {
    title: 'Mock',
    questionIds,
    photoIds: [],
    layout: { ...defaultLayout(), ...layout },
  };
  return (await paperJob(app, draft, options)).html;
}

const full = {
  title: 'TheTitle',
  tags: ['TheTag'],
  text: 'TheText',
  answer: 'TheAnswer',
  note: 'TheNote',
  explanationText: 'TheExplanation',
};
const partsIn = (html) => html.match(/The[A-Z]\w+/g);

it('gives nothing away unless the answers are asked for', async () => {
  const id = await addQuestion(app, full);
  expect(partsIn(await print([id]))).toEqual(['TheText']);
  expect(partsIn(await print([id], { withAnswers: true }))).toEqual([
    'TheText',
    'TheAnswer',
    'TheNote',
    'TheExplanation',
  ]);
});

it('prints a question that is just over a page in smaller type', async () => {
  const id = await addQuestion(app, { text: 'A line\n'.repeat(45) });
  expect(await print([id])).toContain('font-size:8.5pt');
});

it('leaves no question beside an empty column between two that need the full width', async () => {
  const passage = () => addQuestion(app, { text: 'word '.repeat(500) });
  const short = () => addQuestion(app, { text: 'Solve.' });
  const ids = [await passage(), await short(), await passage(), await short(), await short()];
  const html = await print(ids, { columns: 2 });
  expect(html.match(/class="column"/g).length - html.match(/class="band"/g).length).toBe(1);
});

it('puts notes and explanations on the last-look sheet', async () => {
  const job = () => lastLookJob(app, { pageSize: 'letter', asPhotos: true }, options);
  await expect(job()).rejects.toThrow('nothing');
  await mark(app, await addQuestion(app, full), 'wrong');
  const { html, page } = await job();
  expect(partsIn(html)).toEqual(['TheAnswer', 'TheNote', 'TheExplanation']);
  expect(html.match(/<img/g)).toHaveLength(1);
  expect(page).toEqual({ width: 612, height: 792 });
});

it('stays under 15 MB with 80 photos that hardly compress, and reports progress', async () => {
  const photo = { ...stubPhoto(), width: 2000, height: 2000 };
  const noise = { type: 'gaussian', mean: 128, sigma: 100 };
  const encoded = {};
  // Fresh noise at each size is worse than any photo, which shrinking would smooth.
  app.printer.embedPicture = (_uri, size) =>
    (encoded[size.width] ??= sharp({ create: { ...size, channels: 3, background: 'grey', noise } })
      .jpeg({ quality: PRINT_QUALITY * 100 })
      .toBuffer()
      .then((jpeg) => jpeg.toString('base64')));
  const ids = [];
  while (ids.length < 40) ids.push(await addQuestion(app, { photo, explanationPhoto: photo }));

  const html = await print(ids, { withAnswers: true });
  expect(html.match(/<img/g)).toHaveLength(80);
  expect(html.length).toBeLessThan(15e6);
  expect(Object.keys(encoded).length).toBeGreaterThan(1);
  expect(options.onProgress).toHaveBeenCalledTimes(80);
  expect(options.onProgress).toHaveBeenLastCalledWith(1);
});

it('names the question whose photo is missing', async () => {
  const ids = [await addQuestion(app), await addQuestion(app)];
  await app.files.remove(app.notebook.imagePath((await getQuestion(app, ids[1])).photo.file));
  await expect(print(ids)).rejects.toMatchObject({ problem: { values: { number: 2 } } });
});
