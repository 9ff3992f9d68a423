import sharp from 'sharp';

import { drawPage, penStroke, question, underLamp } from '@/dev/layout/draw-page';
import { placePicture, WHOLE_PICTURE } from '@/lib/retouch/zoom';

import { addQuestion } from './support/add-question';
import { answerDialog, button, shown } from './support/app';
import { asFile } from './support/pictures';
import { expect, expectAccessible, test } from './support/test';

const size = { width: 600, height: 300 };
const MARKS = { red: [100, 150], pencil: [300, 150], answer: [500, 150] };

const toggle = (page, name) => page.getByRole('switch', { name });

/** Where a point of the photo is on the screen, before any zooming. */
async function onScreen(page, [x, y]) {
  const stage = await page.getByTestId('retouch-stage').boundingBox();
  const place = placePicture(size, stage, WHOLE_PICTURE);
  const scale = place.width / size.width;
  return { x: stage.x + place.x + x * scale, y: stage.y + place.y + y * scale };
}

async function marksInView(page) {
  const spots = await Promise.all(Object.values(MARKS).map((spot) => onScreen(page, spot)));
  const green = sharp(await page.screenshot()).extractChannel('green');
  const { data, info } = await green.raw().toBuffer({ resolveWithObject: true });
  const levels = spots.map(({ x, y }) => data[Math.round(y) * info.width + Math.round(x)]);
  return Object.keys(MARKS).filter((_, i) => levels[i] < 230);
}

const expectMarks = (page, names) => expect.poll(() => marksInView(page)).toEqual(names);

async function drag(page, ...spots) {
  const [from, to] = await Promise.all(spots.map((spot) => onScreen(page, spot)));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  const marks = Object.entries(MARKS).map(([name, [x, y]]) =>
    penStroke(`M${x - 20} ${y}h40`, name === 'red' ? '#d33' : '#666'),
  );
  const sheet = await drawPage(question(20, 20, 5, { width: 560 }).svg + marks.join(''), { size });
  await page.goto('/');
  await addQuestion(page, { title: 'Marked', photo: await asFile(sharp(await underLamp(sheet))) });
  await shown(page, 'question-card').click();
  await button(page, 'Hide marks').click();
  await expectMarks(page, ['red', 'pencil', 'answer']);
});

test('an old answer is hidden, and every step can be changed later', async ({ page }) => {
  await expect(toggle(page, 'Clean-up')).toBeChecked();
  await expectAccessible(page);

  await toggle(page, 'Fade red and blue pen').click();
  await expectMarks(page, ['pencil', 'answer']);
  await drag(page, [270, 150], [330, 150]);
  await page.getByRole('radio', { name: 'Box' }).click();
  await drag(page, [540, 170], [460, 130]);
  await expectMarks(page, []);
  await button(page, 'Undo').click();
  await expectMarks(page, ['answer']);
  await toggle(page, 'Show original').click();
  await expectMarks(page, ['red', 'pencil', 'answer']);
  await button(page, 'Redo').click();
  await button(page, 'Done').click();

  await button(page, 'Hide marks').click();
  await expectMarks(page, []);
  await toggle(page, 'Fade red and blue pen').click();
  await button(page, 'Undo').click();
  await expectMarks(page, ['red', 'answer']);
  await button(page, 'Cancel').click();
  await answerDialog(page, 'Discard');
  await button(page, 'Hide marks').click();
  await expectMarks(page, []);
});

test('two fingers zoom without painting, and a tap then lands where it is made', async ({
  page,
}) => {
  const { x, y } = await onScreen(page, MARKS.pencil);
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ x: x + offset, y, id })),
    });
  await touch('touchStart', -60);
  await touch('touchStart', -60, 60);
  for (let reach = 65; reach <= 160; reach += 5) await touch('touchMove', -reach, reach);
  await touch('touchEnd');
  await expectMarks(page, ['pencil']);
  await expect(button(page, 'Undo')).toBeDisabled();

  await touch('touchStart', 0);
  await touch('touchEnd');
  await expectMarks(page, []);
});

test('closing while a redraw is waiting raises no error', async ({ page }) => {
  // Slow frames keep the redraw waiting.
  await page.addInitScript(() => {
    window.requestAnimationFrame = (draw) => setTimeout(() => draw(performance.now()), 400);
    window.cancelAnimationFrame = clearTimeout;
  });
  await page.reload();
  await expectMarks(page, ['red', 'pencil', 'answer']);

  await toggle(page, 'Show original').dispatchEvent('click');
  await button(page, 'Cancel').dispatchEvent('click');
  await expect(page.getByTestId('retouch-stage')).toBeHidden();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  expect(await page.pageErrors()).toEqual([]);
});
