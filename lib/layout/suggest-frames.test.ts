import fc from 'fast-check';
import sharp from 'sharp';

import {
  drawPage,
  penStroke,
  question,
  textLine,
  twoColumnPage,
  underLamp,
} from '@/dev/layout/draw-page';
import { loadBitmap } from '@/dev/layout/load-bitmap';
import { overlap } from '@/dev/layout/overlap';

import { suggestFrames, suggestFramesInSlices } from './suggest-frames';

const NOTHING = { whole: false, frames: [] };
const page = twoColumnPage();
const suggest = async (picture) => suggestFrames(await loadBitmap(await picture));
const drawn = (questions) => questions.map(({ svg }) => svg).join('');

function expectFrames({ whole, frames }, questions, move = (corner) => corner) {
  expect(whole).toBe(false);
  expect(frames).toHaveLength(questions.length);
  questions.forEach(({ corners }, i) => {
    expect(overlap(frames[i], corners.map(move))).toBeGreaterThan(0.8);
  });
}

describe('a whole page', () => {
  test.each([true, false])('is framed in reading order (divider: %s)', async (divided) => {
    const { svg, questions } = twoColumnPage({ divided });
    expectFrames(await suggest(drawPage(svg)), questions);
  });

  test.each([-9, 3, 8])('may lie at %i degrees under a lamp', async (degrees) => {
    const turned = await drawPage(`<g transform="rotate(${degrees} 400 550)">${page.svg}</g>`);
    const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
    expectFrames(await suggest(underLamp(turned)), page.questions, ({ x, y }) => ({
      x: 400 + (x - 400) * cos - (y - 550) * sin,
      y: 550 + (x - 400) * sin + (y - 550) * cos,
    }));
  });

  test('may narrow towards the top, and its frames then lean with it', async () => {
    const flat = await loadBitmap(await drawPage(page.svg));
    const widthAt = (y) => 1 + (y - 550) * 0.0002;
    const data = flat.data.map((_, i) => {
      const y = Math.floor(i / 3200);
      const x = Math.round(400 + (((i >> 2) % 800) - 400) / widthAt(y));
      return x >= 0 && x < 800 ? flat.data[(y * 800 + x) * 4 + (i % 4)] : 255;
    });
    const found = suggestFrames({ ...flat, data });
    expectFrames(found, page.questions, ({ x, y }) => ({ x: 400 + (x - 400) * widthAt(y), y }));
    const [topLeft, , , bottomLeft] = found.frames[1];
    expect((topLeft.x - bottomLeft.x) / (bottomLeft.y - topLeft.y)).toBeCloseTo(0.065, 2);
  });

  test('has no frame on its centred title', async () => {
    const questions = [0, 1, 2].map((i) => question(100, 400 + i * 105, 5, { width: 560 }));
    const title = [400, 160, 280, 120, 320, 200].map((width, i) =>
      textLine(380 - width / 2, 200 + i * 26, width),
    );
    expectFrames(await suggest(drawPage(title.join('') + drawn(questions))), questions);
  });

  test('keeps its frames under a red circle and leaves out blue working', async () => {
    const questions = [question(80, 150, 4), question(80, 420, 5), question(80, 700, 4)];
    const circle = penStroke('M60 425a24 24 0 1 0 0 -1', '#f33');
    const working = `<g color="#23c">${textLine(80, 300, 200)}${textLine(80, 325, 160)}</g>`;
    expectFrames(await suggest(drawPage(circle + drawn(questions) + working)), questions);
  });
});

describe('questions are told apart', () => {
  test('by hanging numbers where no blank parts them', async () => {
    const questions = [0, 1, 2, 3].map((i) => question(100, 200 + i * 68, 4, { width: 560 }));
    expectFrames(await suggest(drawPage(drawn(questions))), questions);
  });

  test('by blanks where nothing is indented', async () => {
    const flush = { width: 560, indent: 0 };
    const questions = [0, 1, 2].map((i) => question(100, 200 + i * 105, 5, flush));
    expectFrames(await suggest(drawPage(drawn(questions))), questions);
  });
});

describe('part of a page', () => {
  test.each([true, false])('leaves out the next column (divider: %s)', async (divided) => {
    const { svg, questions } = twoColumnPage({ divided });
    const closeUp = drawPage(`<g transform="scale(2) translate(-300 -495)">${svg}</g>`, {
      size: { width: 900, height: 320 },
    });
    expectFrames(await suggest(closeUp), [questions[4]], ({ x, y }) => ({
      x: 2 * (x - 300),
      y: 2 * (y - 495),
    }));
  });

  test.each([
    ['white', '#222'],
    ['#181818', '#eee'],
  ])('that is one question on %s is taken whole', async (paper, ink) => {
    const crop = `<g transform="scale(2)">${question(12, 12, 6).svg}</g>`;
    const picture = drawPage(crop, { size: { width: 650, height: 250 }, paper, ink });
    expect(await suggest(picture)).toEqual({ whole: true, frames: [] });
  });
});

describe('nothing is suggested for', () => {
  test('a blank sheet', async () => {
    expect(await suggest(underLamp(await drawPage('')))).toEqual(NOTHING);
  });

  test('a page on its side', async () => {
    expect(
      await suggest(
        sharp(await drawPage(page.svg))
          .rotate(90)
          .toBuffer(),
      ),
    ).toEqual(NOTHING);
  });

  test('an upside-down page that only its full stops give away', async () => {
    const justified = Array.from({ length: 12 }, (_, i) => 196 + 19 * (i + Math.floor(i / 4)))
      .map((y) => textLine(100, y, 448) + penStroke(`M548 ${y - 1}h2`, '#222'))
      .join('');
    expect((await suggest(drawPage(justified))).frames).toHaveLength(3);
    const turned = drawPage(`<g transform="rotate(180 400 550)">${justified}</g>`);
    expect(await suggest(turned)).toEqual(NOTHING);
  });

  test('noise', () => {
    const levels = fc.sample(fc.noBias(fc.nat(255)), 100_003);
    const data = new Uint8Array(600 * 800 * 4).map((_, i) => levels[(i >> 2) % levels.length]);
    expect(suggestFrames({ width: 600, height: 800, data })).toEqual(NOTHING);
  });
});

test('any cut of a page gives frames that lie inside it', async () => {
  const picture = await drawPage(page.svg);
  const side = fc.integer({ min: 1, max: 400 });
  const cuts = fc.record({ left: fc.nat(400), top: fc.nat(700), width: side, height: side });
  await fc.assert(
    fc.asyncProperty(cuts, async (cut) => {
      const { frames } = await suggest(
        sharp(picture)
          .extract({ ...cut })
          .toBuffer(),
      );
      return frames
        .flat()
        .every(({ x, y }) => x >= 0 && x <= cut.width && y >= 0 && y <= cut.height);
    }),
    { numRuns: 30 },
  );
});

test('in slices it gives the same frames, and stops when a pause throws', async () => {
  const bitmap = await loadBitmap(await drawPage(page.svg));
  const pause = jest.fn(async () => {});
  expect(await suggestFramesInSlices(bitmap, pause)).toEqual(suggestFrames(bitmap));
  expect(pause.mock.calls.length).toBeGreaterThan(20);

  const cancel = jest.fn().mockRejectedValue(new Error('closed'));
  await expect(suggestFramesInSlices(bitmap, cancel)).rejects.toThrow('closed');
  expect(cancel).toHaveBeenCalledTimes(1);
});
