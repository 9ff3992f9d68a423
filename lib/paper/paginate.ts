import { estimateHeight } from '@/lib/text/measure';
import { parseText } from '@/lib/text/parse-text';

import { questionContent, type Content, type Printable } from './content';
import type { PaperDraft } from './draft';
import { ANSWER_SPACES, bodyHeight, contentWidth, PAGE } from './page';

export interface Measured {
  id: string;
  content: Content;
  height: number;
  /** Of the page that it needs. */
  columns: number;
}

export interface Placed extends Measured {
  number: number;
  /** The room to answer in, under it. */
  space: number;
}

export interface Page {
  columns: Placed[][];
  /** What is left for questions under any header. */
  height: number;
  /** Its one question is too tall for it, and runs on. */
  runsOn: boolean;
}

export const questionsOn = (pages: readonly Page[]): Placed[] =>
  pages.flatMap(({ columns }) => columns.flat());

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

/** A text that is too tall for its column is given the page's width, and then smaller type. */
export function measureQuestion(question: Printable, setup: Setup): Measured {
  const { id } = question;
  const tallest = firstPageHeight(setup) - ANSWER_SPACES.small;
  function measure(columns: number, fontSize: number): Measured {
    const room = { width: contentWidth(setup.layout.pageSize, columns), height: tallest, fontSize };
    const content = questionContent(question, setup.photoIds.includes(id), room);
    return { id, content, height: heightOf(content), columns };
  }

  const usual = measure(setup.layout.columns, PAGE.fontSize);
  if (usual.content.kind === 'picture' || usual.height <= tallest) return usual;
  const wide = measure(1, PAGE.fontSize);
  const attempts = [wide, ...SMALLER_TYPE.map((fontSize) => measure(1, fontSize))];
  return attempts.find(({ height }) => height <= tallest) ?? wide;
}

/**
 * Deals questions down each column in turn, and splits none. It is not left to the browser,
 * because WebKit prints no CSS columns, and because the preview is to show the same pages.
 */
export function paginate(questions: readonly Measured[], setup: Setup): Page[] {
  const wanted = ANSWER_SPACES[setup.layout.answerSpace];
  const pages: Page[] = [];
  let [column, free] = [0, 0];

  questions.forEach((question, index) => {
    let page = pages.at(-1);
    const fits = question.height + wanted <= free;
    if (page?.columns.length !== question.columns || (!fits && column + 1 === question.columns)) {
      const height = page ? bodyHeight(setup.layout.pageSize) : firstPageHeight(setup);
      const columns = Array.from({ length: question.columns }, (): Placed[] => []);
      pages.push((page = { columns, height, runsOn: question.height > height }));
      [column, free] = [0, height];
    } else if (!fits) {
      [column, free] = [column + 1, page.height];
    }
    const space = Math.max(0, Math.min(wanted, free - question.height));
    page.columns[column]?.push({ ...question, number: index + 1, space });
    free -= question.height + space;
  });
  return pages;
}
