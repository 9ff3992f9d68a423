import { addQuestion } from './support/add-question';
import { answerDialog, button, field, openSample, shown } from './support/app';
import { asFile, examPage } from './support/pictures';
import { catchPrints, printToPdf } from './support/printing';
import { expect, expectAccessible, test } from './support/test';

const MARKUP = '<img src=x onerror=alert(1)></title><b>&amp;';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const pictures = (html) => html.match(/<img /g)?.length ?? 0;
const numbersOn = (text) =>
  [...text.matchAll(/(?:^|\s)(\d+)\.(?=\s|$)/g)].map(([, n]) => Number(n));

async function print(page, printed) {
  await button(page, 'Print').click();
  await expect.poll(() => printed.length).toBe(1);
  return printed.pop();
}

async function setUpAll(page) {
  await page.goto('/papers/new');
  await button(page, 'Select all').click();
  await button(page, 'Next').click();
}

test('typed text stays text, and only a question taller than a page is split', async ({ page }) => {
  const printed = await catchPrints(page);
  const lines = (name, count) => `${name}Top\n${'A line\n'.repeat(count)}${name}Foot`;
  await page.goto('/');
  // The newest comes first on the paper.
  await addQuestion(page, { title: 'Giveaway', text: lines('Long', 70), answer: MARKUP });
  await addQuestion(page, { title: 'Giveaway', photo: await asFile(examPage(8)) });
  await addQuestion(page, { title: 'Giveaway', text: lines('Whole', 41) });
  await addQuestion(page, {
    title: 'Giveaway',
    tags: ['Giveaway'],
    text: String.raw`${MARKUP} costs $5 and $10. 행렬 $$\begin{pmatrix}1&2\\3&4\end{pmatrix}$$`,
  });
  await setUpAll(page);
  await field(page, 'Title').fill(MARKUP);
  await page.getByRole('switch', { name: 'Answers at the end' }).click();
  await choose(page, 'A4');

  const html = await print(page, printed);
  const { pages, size } = await printToPdf(page, html);
  const pagesWith = (words) => pages.flatMap((text, at) => (text.includes(words) ? at + 1 : []));
  expect(size).toEqual([595, 842]);
  expect(pages).toHaveLength(6);
  expect(pages[0].split(MARKUP)).toHaveLength(3);
  expect(
    ['$5 and $10', 'WholeTop', 'WholeFoot', 'LongTop', 'LongFoot', 'Answers and'].map(pagesWith),
  ).toEqual([[1], [2], [2], [4], [5], [6]]);
  expect(pages[5]).toContain(MARKUP);
  expect(html).not.toMatch(/Giveaway|pmatrix/);
  expect(pictures(html)).toBe(1);
});

test('40 questions print in order, on the pages that the preview shows', async ({ page }) => {
  const printed = await catchPrints(page);
  await openSample(page, 40);
  await setUpAll(page);

  async function expectPreviewedPages() {
    const html = await print(page, printed);
    const { pages } = await printToPdf(page, html);
    await expect(shown(page, 'preview-page').first()).toHaveText(
      new RegExp(`1 / ${pages.length}$`),
    );
    // A sentence can end in a number too, so only the next one in turn counts.
    let reached = 0;
    for (const text of pages) {
      const before = reached;
      for (const number of numbersOn(text)) if (number === reached + 1) reached++;
      expect(reached).toBeGreaterThan(before);
    }
    expect(reached).toBe(40);
    expect(html.length).toBeLessThan(15e6);
    return pictures(html);
  }

  const atFirst = await expectPreviewedPages();
  await choose(page, 'Two');
  await choose(page, 'Small');
  await button(page, /AI text · Use photo/)
    .first()
    .click();
  expect(await expectPreviewedPages()).toBe(atFirst + 1);
  await page.getByRole('switch', { name: 'Photos instead of text' }).click();
  expect(await expectPreviewedPages()).toBeGreaterThan(atFirst + 1);
});

test('the most-missed questions make a paper in one tap, and a last-look sheet', async ({
  page,
}) => {
  const printed = await catchPrints(page);
  await openSample(page, 30);
  await page.goto('/papers');
  for (const start of ['From the chronic list', 'From your weakest tags']) {
    await button(page, start).click();
    await expect(shown(page, 'preview-page').first()).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Last-look sheet').click();
  await expectAccessible(page);
  await answerDialog(page, 'Save as PDF');
  await expect.poll(() => printed.length).toBe(1);
  const { pages, size } = await printToPdf(page, printed[0]);
  expect(size).toEqual([612, 792]);
  expect(pages[0]).toContain('Last-look sheet');
  for (const text of pages) expect(text).toContain('Answer');
  expect(pages.join()).toContain('Note to self');
});
