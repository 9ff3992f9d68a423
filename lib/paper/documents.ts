import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import { partLabel, SOLUTION_PARTS, type Content, type Solution } from './content';
import type { PaperLayout } from './layout';
import { BLANKS, PAGE, SPACE_RANGE } from './page';
import { questionsOn, type Band, type Page, type Placed } from './paginate';
import { printCss } from './print-css';

/** What every printed document is set with. */
export interface Press {
  title: string;
  pageSize: PaperLayout['pageSize'];
  language: string;
  t: TFunction;
  /** A text or a picture as finished HTML. */
  draw(content: Content): string;
}

export interface LaidOutPaper {
  pages: Page[];
  /** Empty without the answer section. */
  solutions: Solution[];
}

export interface LastLookEntry {
  question: Content;
  solution: Solution;
  /** A photo of it needs the page's width, so the solution goes underneath. */
  isStacked: boolean;
}

/** Whatever a text holds, the page can load nothing and run nothing. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const pt = (length: number) => `${length.toFixed(1)}pt`;

const wholeDocument = ({ title, pageSize, language }: Press, body: string) =>
  `<!doctype html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">` +
  `<meta http-equiv="Content-Security-Policy" content="${POLICY}">` +
  `<title>${escapeHtml(title)}</title><style>${printCss(pageSize)}</style></head>` +
  `<body>${body}</body></html>`;

const numbered = (number: number, html: string, variant = '') =>
  `<div class="numbered ${variant}"><b>${number}.</b><div>${html}</div></div>`;

const column = (html: string) => `<div class="column">${html}</div>`;

const variantFor = ({ kind }: Content) => (kind === 'picture' ? 'pictured' : '');

function solutionHtml({ t, draw }: Press, solution: Solution): string {
  const parts = SOLUTION_PARTS.map((part) => {
    const content = solution[part];
    if (!content) return '';
    const label = escapeHtml(t(partLabel(part, content)));
    return `<div class="part ${part}"><small>${label}</small>${draw(content)}</div>`;
  });
  return parts.join('') || `<small>${escapeHtml(t('paper.sheet.noSolution'))}</small>`;
}

function headerHtml({ title, t }: Press, count: number): string {
  const fields = BLANKS.map(
    ({ name, width }) =>
      `<span>${escapeHtml(t(`paper.sheet.${name}`))}<span class="blank" style="width:${pt(width)}">` +
      `</span>${name === 'score' ? ` / ${count}` : ''}</span>`,
  );
  const size = `<span>${escapeHtml(t('common.questions', { count }))}</span>`;
  return `<header><h1>${escapeHtml(title)}</h1><div class="fields">${size}${fields.join('')}</div></header>`;
}

function questionHtml({ draw }: Press, { number, content, space }: Placed): string {
  const range = `min-height:${pt(space * SPACE_RANGE.least)};max-height:${pt(space * SPACE_RANGE.most)}`;
  return `${numbered(number, draw(content), variantFor(content))}<div class="space" style="${range}"></div>`;
}

function bandHtml(press: Press, { columns, height }: Band): string {
  const html = columns.map((placed) =>
    column(placed.map((one) => questionHtml(press, one)).join('')),
  );
  return `<div class="band" style="min-height:${pt(height - PAGE.gap)}">${html.join('')}</div>`;
}

function pageHtml(press: Press, page: Page): string {
  if (page.runsOn) {
    const html = questionsOn([page]).map((question) => questionHtml(press, question));
    return `<section class="page runs-on">${html.join('')}</section>`;
  }
  const html = page.bands.map((band) => bandHtml(press, band));
  return `<section class="page" style="min-height:${pt(page.height)}">${html.join('')}</section>`;
}

function solutionsHtml(press: Press, solutions: readonly Solution[]): string {
  if (solutions.length === 0) return '';
  const entries = solutions.map(
    (solution, index) =>
      `<div class="entry">${numbered(index + 1, solutionHtml(press, solution))}</div>`,
  );
  const heading = `<header><h2>${escapeHtml(press.t('paper.sheet.solutions'))}</h2></header>`;
  return `<section class="solutions">${heading}${entries.join('')}</section>`;
}

export function paperHtml(press: Press, { pages, solutions }: LaidOutPaper): string {
  const count = questionsOn(pages).length;
  const questions = pages.map((page) => pageHtml(press, page)).join('');
  return wholeDocument(
    press,
    headerHtml(press, count) + questions + solutionsHtml(press, solutions),
  );
}

/** Each question beside its solution, so that a fold down the middle hides the answers. */
export function lastLookHtml(press: Press, entries: readonly LastLookEntry[]): string {
  const rows = entries.map(({ question, solution, isStacked }, index) => {
    const asked = numbered(index + 1, press.draw(question), variantFor(question));
    const answered = solutionHtml(press, solution);
    return isStacked
      ? `<div class="entry">${asked}<div class="beneath">${answered}</div></div>`
      : `<div class="entry halves">${column(asked)}${column(answered)}</div>`;
  });
  const lead = escapeHtml(press.t('paper.lastLook.lead', { count: entries.length }));
  const header = `<header><h1>${escapeHtml(press.title)}</h1><p>${lead}</p></header>`;
  return wholeDocument(press, header + rows.join(''));
}
