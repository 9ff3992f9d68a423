import { button, openTab, shown } from './support/app';
import { PORTRAIT_TABLET } from './support/browser';
import { boxOf, inkOn, lineOn, pickUpPen } from './support/pen';
import { asFile, drawn } from './support/pictures';
import { addDueQuestions } from './support/review';
import { expect, test } from './support/test';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const expectInk = (element, ink = 'black') => expect.poll(() => inkOn(element, ink));
const level = (from, to, y) => ({
  left: expect.closeTo(from),
  right: expect.closeTo(to),
  top: expect.closeTo(y),
  bottom: expect.closeTo(y),
});

async function openSheet(page, entry = { title: 'Limit', text: 'Find the limit.' }) {
  await addDueQuestions(page, entry);
  await button(page, 'Start review').click();
  const [paper, question] = [shown(page, 'ink-paper'), shown(page, 'ink-question')];
  return { paper, question, pen: await pickUpPen(page) };
}

async function swipe({ hand }, [start, ...rest]) {
  await hand.land(start);
  for (const point of rest) await hand.move(point);
}

test('a palm before or during a stroke leaves no mark and does not break it', async ({ page }) => {
  const { paper, pen } = await openSheet(page);
  const stroke = await lineOn(paper, [0.1, 0.2], [0.7, 0.2]);
  const palm = await lineOn(paper, [0.6, 0.6], [0.66, 0.64], 3);
  const expectOneWholeStroke = async () => {
    await expectInk(paper).toMatchObject(level(0.1, 0.7, 0.2));
    await button(page, 'Undo').click();
    await expectInk(paper).toMatchObject({ pixels: 0 });
  };

  await swipe(pen, palm);
  await pen.stroke(stroke);
  await pen.hand.lift();
  await expectOneWholeStroke();

  await pen.drag(stroke.slice(0, 3));
  await swipe(pen, palm);
  await pen.drag(stroke.slice(3, 6));
  await pen.hand.lift();
  await pen.stroke(stroke.slice(6));
  await expectOneWholeStroke();
});

test('a finger writes until a stylus is seen, and again when switched on', async ({ page }) => {
  const { paper, pen } = await openSheet(page);
  const fingerSwitch = page.getByRole('switch', { name: 'Write with a finger' });
  const lineAt = (y) => lineOn(paper, [0.1, y], [0.5, y], 4);
  const withFinger = async (y) => swipe(pen, await lineAt(y)).then(pen.hand.lift);

  await withFinger(0.1);
  await expectInk(paper).toMatchObject(level(0.1, 0.5, 0.1));
  await pen.stroke(await lineAt(0.2));
  await expect(fingerSwitch).not.toBeChecked();
  await withFinger(0.8);
  await fingerSwitch.click();
  await withFinger(0.4);
  await expectInk(paper).toMatchObject({ bottom: expect.closeTo(0.4) });
});

test('pressure, colours, highlighter, eraser, undo and clear; the tool is kept', async ({
  page,
}) => {
  const { paper, pen } = await openSheet(page);
  await choose(page, 'Bold');
  await choose(page, 'Red');
  await pen.stroke(await lineOn(paper, [0.1, 0.1], [0.5, 0.1], 4), 0.1);
  await choose(page, 'Blue');
  await pen.stroke(await lineOn(paper, [0.1, 0.3], [0.5, 0.3], 4), 1);
  await choose(page, 'Highlighter');
  await pen.stroke(await lineOn(paper, [0.1, 0.5], [0.5, 0.5], 4));
  await expectInk(paper, 'yellow').not.toMatchObject({ pixels: 0 });
  const [light, firm] = [await inkOn(paper, 'red'), await inkOn(paper, 'blue')];
  expect(light.pixels).toBeGreaterThan(100);
  expect(firm.pixels).toBeGreaterThan(1.5 * light.pixels);

  await choose(page, 'Eraser');
  await pen.stroke(await lineOn(paper, [0.3, 0.2], [0.3, 0.4], 1));
  await expectInk(paper, 'blue').toMatchObject({ pixels: 0 });
  await button(page, 'Undo').click();
  await expectInk(paper, 'blue').toEqual(firm);
  await button(page, 'Redo').click();
  await expectInk(paper, 'blue').toMatchObject({ pixels: 0 });
  await button(page, 'Clear').click();
  await expectInk(paper, 'red').toMatchObject({ pixels: 0 });
  await button(page, 'Undo').click();
  await expectInk(paper, 'red').toEqual(light);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Eraser' })).toBeChecked();
});

test('ink stays on the question through scrolling, zoom, rotation and split view', async ({
  page,
}) => {
  const passage = '<rect width="600" height="1800" fill="#fff"/>';
  const target = '<rect x="240" y="150" width="120" height="30" fill="#00f"/>';
  const photo = await asFile(drawn(600, 1800, passage + target).png());
  const { paper, question, pen } = await openSheet(page, { title: 'Passage', photo });
  await choose(page, 'Red');
  await pen.stroke(await lineOn(shown(page, 'question-image'), [0.4, 0.35], [0.6, 0.35], 4));
  await pen.stroke(await lineOn(paper, [0.1, 0.2], [0.5, 0.2], 4));

  /** Waits until the target has moved, and finds the line still under it and the paper unmoved. */
  let before = {};
  const expectUnderlined = () =>
    expect(async () => {
      const [box, line] = [await inkOn(question, 'blue'), await inkOn(question, 'red')];
      const gap = (box.right - box.left) / 4;
      const slips = [line.left - box.left, line.right - box.right, line.top - box.bottom - gap];
      expect(Math.max(...slips.map(Math.abs))).toBeLessThan(gap / 6);
      expect(box).not.toEqual(before);
      expect(await inkOn(paper, 'red')).toMatchObject(level(0.1, 0.5, 0.2));
      before = box;
    }).toPass({ timeout: 20_000 });

  await expectUnderlined();
  await swipe(pen, await lineOn(question, [0.5, 0.7], [0.5, 0.6], 3));
  await pen.hand.lift();
  await expectUnderlined();

  const [thumb, finger, further] = await lineOn(question, [0.5, 0.2], [0.9, 0.2], 2);
  await pen.hand.land(thumb, finger);
  await pen.hand.move(thumb, further);
  await pen.hand.lift();
  await expectUnderlined();
  expect(before.right - before.left).toBeCloseTo(0.38, 1);

  for (const size of [PORTRAIT_TABLET, { width: 500, height: 820 }]) {
    await page.setViewportSize(size);
    await expectUnderlined();
  }
});

test('the left-handed setting puts the paper on the left', async ({ page }) => {
  const { paper, question } = await openSheet(page);
  const paperOffset = async () => (await boxOf(paper)).x - (await boxOf(question)).x;
  expect(await paperOffset()).toBeGreaterThan(0);
  await button(page, 'Close review').click();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Left-handed' }).click();
  await openTab(page, 'Today');
  await button(page, 'Start review').click();
  expect(await paperOffset()).toBeLessThan(0);
});
