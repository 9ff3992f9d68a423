import { clamp } from '@/lib/geometry/shapes';
import { sum } from '@/lib/layout/statistics';
import { estimateHeight } from '@/lib/text/measure';
import { parseText } from '@/lib/text/parse-text';

import { isCramped, questionContent, type Content, type Printable } from './content';
import type { PaperDraft } from './draft';
import { ANSWER_SPACES, bodyHeight, contentWidth, PAGE } from './page';

export interface Measured {
  id: string;
  content: Content;
  height: number;
  /** How many questions of its width fit side by side. */
  columns: number;
}

export interface Placed extends Measured {
  number: number;
  /** The room to answer in, under it. */
  space: number;
}

/** A stretch of a page with one number of columns. */
export interface Band {
  columns: Placed[][];
  height: number;
}

export interface Page {
  bands: Band[];
  /** What is left for questions under any header. */
  height: number;
  /** Its one question is too tall for it, and runs on. */
  runsOn: boolean;
}

export const questionsOn = (pages: readonly Page[]): Placed[] =>
  pages.flatMap(({ bands }) => bands.flatMap(({ columns }) => columns.flat()));

const SMALLER_TYPE = [9.5, 8.5];

type Setup = Pick<PaperDraft, 'title' | 'layout' | 'photoIds'>;

function firstPageHeight({ title, layout }: Setup): number {
  const width = contentWidth(layout.pageSize, 1) / PAGE.titleSize;
  const lines = estimateHeight(
    [{ kind: 'paragraph', lines: [[{ kind: 'text', text: title }]] }],
    width,
  );
  return bodyHeight(layout.pageSize) - lines * PAGE.titleSize - PAGE.fieldsHeight - PAGE.gap;
}

const heightOf = (content: Content): number =>
  content.kind === 'picture'
    ? content.height
    : estimateHeight(parseText(content.text), content.width / content.fontSize) * content.fontSize;

/**
 * A photo that is too small to read in its column is given the page's width. So is a text that is
 * too tall for it, and then smaller type.
 */
export function measureQuestion(question: Printable, setup: Setup): Measured {
  const { id } = question;
  const { layout, photoIds } = setup;
  const tallest = firstPageHeight(setup) - ANSWER_SPACES.small;
  function measure(columns: number, fontSize: number) {
    const room = { width: contentWidth(layout.pageSize, columns), height: tallest, fontSize };
    const content = questionContent(question, photoIds.includes(id), room);
    const height = heightOf(content);
    const fits = content.kind === 'picture' ? !isCramped(content, room) : height <= tallest;
    return { id, content, height, columns, fits };
  }

  const usual = measure(layout.columns, PAGE.fontSize);
  if (usual.fits) return usual;
  const wide = measure(1, PAGE.fontSize);
  const attempts = [wide, ...SMALLER_TYPE.map((fontSize) => measure(1, fontSize))];
  return attempts.find(({ fits }) => fits) ?? wide;
}

/** A question that has only full-width neighbours would stand beside an empty column. */
export function standsAlone(measured: readonly Measured[], index: number): boolean {
  const neighbours = [index - 1, index + 1].flatMap((at) => measured[at] ?? []);
  const isNarrow = measured[index]?.columns === 2;
  return isNarrow && neighbours.length > 0 && neighbours.every(({ columns }) => columns === 1);
}

const bandOf = (columns: Placed[][]): Band => ({
  columns,
  height: Math.max(
    ...columns.map((column) => sum(column.map(({ height, space }) => height + space))),
  ),
});

/** The questions in two columns that are as even as they can be, and fuller on the left in a tie. */
const evenColumns = (questions: Placed[]): Band =>
  questions
    .map((_, last) => bandOf([questions.slice(0, last + 1), questions.slice(last + 1)]))
    .reduce((best, band) => (band.height <= best.height ? band : best));

/** The bands with one more question at their end. */
function withQuestion(bands: readonly Band[], question: Placed): Band[] {
  const last = bands.at(-1);
  const joinsLast = last?.columns.length === question.columns;
  const together = joinsLast ? [...last.columns.flat(), question] : [question];
  const band = question.columns === 1 ? bandOf([together]) : evenColumns(together);
  return [...(joinsLast ? bands.slice(0, -1) : bands), band];
}

/**
 * Fills each page in turn, and splits no question. It is not left to the browser, because WebKit
 * prints no CSS columns, and because the preview is to show the same pages.
 */
export function paginate(questions: readonly Measured[], setup: Setup): Page[] {
  const wanted = ANSWER_SPACES[setup.layout.answerSpace];
  const pages: Page[] = [];

  questions.forEach((question, index) => {
    const placedOn = (pageHeight: number): Placed => ({
      ...question,
      number: index + 1,
      space: clamp(Math.floor(pageHeight - question.height), 0, wanted),
    });
    const page = pages.at(-1);
    const bands = page && withQuestion(page.bands, placedOn(page.height));
    if (bands && sum(bands.map(({ height }) => height)) <= page.height) {
      page.bands = bands;
      return;
    }
    const height = page ? bodyHeight(setup.layout.pageSize) : firstPageHeight(setup);
    pages.push({
      bands: withQuestion([], placedOn(height)),
      height,
      runsOn: question.height > height,
    });
  });
  return pages;
}
