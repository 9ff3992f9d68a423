import fc from 'fast-check';

import { questionContent, withoutOwnNumber } from './content';
import { moved, shuffled } from './draft';
import { defaultLayout } from './layout';
import { contentWidth } from './page';
import { measureQuestion, paginate, questionsOn } from './paginate';
import { pdfName } from './pdf-name';

const lines = (count) => ({ text: 'A line\n'.repeat(count).trim(), photo: null });

function pagesOf(questions, layout) {
  const setup = { title: 'Mock exam', photoIds: [], layout: { ...defaultLayout(), ...layout } };
  const measured = questions.map((question, id) => measureQuestion({ ...question, id }, setup));
  return paginate(measured, setup);
}

it('keeps the order, overfills no column and stretches no photo', () => {
  const side = fc.integer({ min: 30, max: 2000 });
  const typeSize = fc.constantFrom(null, 0.01, 0.02, 0.03, 0.2);
  const question = fc.oneof(
    fc.integer({ min: 1, max: 70 }).map(lines),
    fc.record({ text: fc.constant(''), photo: fc.record({ width: side, height: side, typeSize }) }),
  );
  const layout = fc.record({
    pageSize: fc.constantFrom('a4', 'letter'),
    columns: fc.constantFrom(1, 2),
    answerSpace: fc.constantFrom('small', 'medium', 'large'),
  });
  fc.assert(
    fc.property(
      fc.array(question, { minLength: 1, maxLength: 12 }),
      layout,
      (questions, chosen) => {
        const pages = pagesOf(questions, chosen);
        expect(questionsOn(pages).map(({ id }) => id)).toEqual(questions.map((_, id) => id));
        for (const page of pages) {
          const usedBy = (column) =>
            column.reduce((sum, { height, space }) => sum + height + space, 0);
          let used = 0;
          for (const { columns } of page.bands) {
            expect(columns[0].length).toBeGreaterThan(0);
            used += Math.max(...columns.map(usedBy));
          }
          expect(page.runsOn ? questionsOn([page]).length === 1 : used <= page.height + 0.01).toBe(
            true,
          );
        }
        for (const { content, columns } of questionsOn(pages).filter(
          (placed) => placed.content.photo,
        )) {
          expect(content.width).toBeLessThan(contentWidth(chosen.pageSize, columns) + 0.01);
          expect(content.width / content.height).toBeCloseTo(
            content.photo.width / content.photo.height,
          );
        }
      },
    ),
    { numRuns: 40 },
  );
});

it('tries the full width and smaller type before it lets a question run on', () => {
  const passage = { text: 'word '.repeat(500), photo: null };
  const pages = pagesOf([passage, lines(45), lines(60), lines(1)], { columns: 2 });
  expect(
    pages.map(({ bands: [{ columns }], runsOn }) => [
      columns.length,
      columns[0][0].content.fontSize,
      runsOn,
    ]),
  ).toEqual([
    [1, 10.5, false],
    [1, 8.5, false],
    [1, 10.5, true],
    [2, 10.5, false],
  ]);
});

it('prints each photo with letters of one size, across the columns if it has to', () => {
  const photo = (typeSize) => ({ text: '', photo: { width: 2000, height: 500, typeSize } });
  const questions = [photo(0.03), photo(0.025), photo(0.02), lines(1)];
  const widths = questionsOn(pagesOf(questions)).map(({ content }) => Math.round(content.width));
  expect(widths).toEqual([267, 320, 400, 489]);

  const [page, ...others] = pagesOf(questions, { columns: 2 });
  const numbers = page.bands.map(({ columns }) =>
    columns.map((all) => all.map(({ number }) => number)),
  );
  expect(numbers).toEqual([[[1], [2]], [[3]], [[4], []]]);
  expect(others).toEqual([]);
});

it.each([
  ['text', { text: 'Solve' }, false],
  ['text', { text: 'Solve', photo: null, needsFigure: true }, true],
  ['picture', { text: 'Solve' }, true],
  ['picture', { text: 'Solve', needsFigure: true }, false],
  ['picture', { text: '' }, false],
])('prints the %s of %j when asked for its photo is %s', (kind, fields, asPhoto) => {
  const question = { photo: { width: 800, height: 400 }, ...fields };
  expect(questionContent(question, asPhoto, { width: 400, height: 600 }).kind).toBe(kind);
});

it('drops the number that a question had in its own exam, and no other', () => {
  expect(withoutOwnNumber('25. Find x.')).toBe('Find x.');
  for (const text of ['1. First\n2. Second', '3.14 is close to what?', '3. 1. 운동의 영향은?']) {
    expect(withoutOwnNumber(text)).toBe(text);
  }
});

it('moves and shuffles', () => {
  expect(moved([1, 2, 3], 0, 1)).toEqual([2, 1, 3]);
  expect(moved([1, 2, 3], 2, -1)).toEqual([1, 3, 2]);
  expect(shuffled([1, 2, 3], () => 0.5)).toEqual([3, 2, 1]);
});

it('names a PDF safely', () => {
  expect(pdfName('../3/4 모의고사: "A"?')).toBe('3 4 모의고사 A.pdf');
  expect(pdfName('???')).toBe('Regrove.pdf');
});
