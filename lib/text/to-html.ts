import escapeHtml from 'escape-html';

import type { Block, Cell, Line, Span } from './blocks';
import { labelWidth, METRICS, tableScale } from './measure';
import { STROKE_WIDTH } from './outline';
import { typeset } from './typeset';
import { wordsOf } from './words';

const em = (length: number) => `${Number(length.toFixed(3))}em`;

/** The style sheet for what `blocksToHtml` writes. */
export const TEXT_CSS = `
.text { line-height: ${METRICS.line}; overflow-wrap: anywhere; }
.text > * { margin: 0; }
.text > * + * { margin-top: ${em(METRICS.blockGap)}; }
.text p { white-space: pre-wrap; }
.text svg { max-width: 100%; height: auto; margin: ${em(METRICS.formulaMargin)} 0; fill: currentColor; }
.text code, .text pre { font: ${em(METRICS.codeSize)}/${METRICS.line} Menlo, monospace; white-space: pre-wrap; }
.text table { border-collapse: collapse; margin-inline: auto; text-align: center; }
.text td { border: 0.5pt solid; padding: ${em(METRICS.padding / 2)} ${em(METRICS.padding)}; }
.text hr { border: 0; border-top: 0.5pt solid; }
.word { display: inline-block; max-width: 100%; }
.formula { text-align: center; line-height: 1; }
.item { display: flex; align-items: baseline; }
.item + .item { margin-top: ${em(METRICS.itemGap)}; }
.item > .text { flex: 1; min-width: 0; }
.choices { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: ${em(METRICS.choiceGap)}; }
.choices p { margin: 0; }
.box { border: 0.5pt solid; padding: ${em(METRICS.padding)} ${em(1.5 * METRICS.padding)}; }`;

function formulaHtml(tex: string, display: boolean): string {
  const formula = typeset(tex, display);
  if (!formula) return `<code>${escapeHtml(tex)}</code>`;
  const { viewBox, width, depth, glyphs, bars, strokes, lettering } = formula;
  const drop = display ? 'top' : em(-depth - METRICS.formulaMargin);
  return [
    `<svg viewBox="${viewBox}" style="width:${em(width)};vertical-align:${drop}">`,
    ...[glyphs, bars].map((path) => path && `<path d="${path}"/>`),
    strokes &&
      `<path d="${strokes}" fill="none" stroke="currentColor" stroke-width="${STROKE_WIDTH}"/>`,
    ...lettering.map(
      ({ text, x, y, size }) =>
        `<text x="${x}" y="${y}" font-size="${size}">${escapeHtml(text)}</text>`,
    ),
    '</svg>',
  ].join('');
}

function spanHtml(span: Span): string {
  if (span.kind === 'maths') return formulaHtml(span.tex, false);
  return [span.code && 'code', span.italic && 'i', span.bold && 'b'].reduce<string>(
    (html, tag) => (tag ? `<${tag}>${html}</${tag}>` : html),
    escapeHtml(span.text),
  );
}

/** A browser would wrap between a formula and the comma after it, unless they share a box. */
function wordHtml(word: Span[]): string {
  const html = word.map(spanHtml).join('');
  const holdsOn = word.length > 1 && word.some(({ kind }) => kind === 'maths');
  return holdsOn ? `<span class="word">${html}</span>` : html;
}

const lineHtml = (line: Line) => wordsOf(line).map(wordHtml).join('');

function blockHtml(block: Block, width: number): string {
  switch (block.kind) {
    case 'paragraph':
      return `<p>${block.lines.map(lineHtml).join('<br>')}</p>`;
    case 'choices':
      return `<div class="choices">${block.choices.map((line) => `<p>${lineHtml(line)}</p>`).join('')}</div>`;
    case 'formula':
      return `<div class="formula">${formulaHtml(block.tex, true)}</div>`;
    case 'list': {
      const indent = labelWidth(block.items);
      const items = block.items.map(
        ({ label, blocks }) =>
          `<div class="item"><span style="min-width:${em(indent)}">${escapeHtml(label)}</span>` +
          `${blocksToHtml(blocks, width - indent)}</div>`,
      );
      return `<div>${items.join('')}</div>`;
    }
    case 'table': {
      const cellHtml = ({ blocks, columns }: Cell) =>
        `<td colspan="${columns}">${blocksToHtml(blocks, width)}</td>`;
      const rows = block.rows.map((row) => `<tr>${row.map(cellHtml).join('')}</tr>`);
      return `<table style="font-size:${em(tableScale(block.rows, width))}">${rows.join('')}</table>`;
    }
    case 'box':
      return `<div class="box">${blocksToHtml(block.blocks, width - 3 * METRICS.padding)}</div>`;
    case 'code':
      return `<pre>${escapeHtml(block.text)}</pre>`;
    case 'rule':
      return '<hr>';
  }
}

/** A text for print, where `width` ems are free. Every character of the source is escaped. */
export const blocksToHtml = (blocks: readonly Block[], width: number): string =>
  `<div class="text">${blocks.map((block) => blockHtml(block, width)).join('')}</div>`;
