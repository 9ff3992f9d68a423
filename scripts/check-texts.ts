/**
 * Runs real questions through the text pipeline: `npx tsx scripts/check-texts.ts FOLDER`.
 * The folder holds `.jsonl` files whose lines have `id`, `text` and perhaps `explanation`.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Block, Line } from '@/lib/text/blocks';
import { findFormulas } from '@/lib/text/find-formulas';
import { parseText } from '@/lib/text/parse-text';
import { plainPreview } from '@/lib/text/plain-preview';
import { blocksToHtml } from '@/lib/text/to-html';

const REQUIRED_SHARE = 0.99;
/** LaTeX that gives a text its shape, and is not among its words. */
const MARKUP =
  /\\begin\{tabular\}\{[^}]*\}|\\multi(?:column|row)\{[^}]*\}\{[^}]*\}|\\(?:begin|end|cline) ?\{[^}]*\}(?:\[h!?\])?|\\hline|\\[a-zA-Z]+/g;

const lineSource = (line: Line) =>
  line.map((span) => (span.kind === 'text' ? span.text : ` ${span.tex} `)).join('');

function shown(block: Block): string[] {
  switch (block.kind) {
    case 'paragraph':
      return block.lines.map(lineSource);
    case 'choices':
      return block.choices.map(lineSource);
    case 'list':
      return block.items.flatMap(({ label, blocks }) => [label, ...blocks.flatMap(shown)]);
    case 'table':
      return block.rows.flat().flatMap(({ blocks }) => blocks.flatMap(shown));
    case 'box':
      return block.blocks.flatMap(shown);
    case 'formula':
      return [block.tex];
    case 'code':
      return [block.text];
    case 'rule':
      return [];
  }
}

const lettersOf = (text: string) =>
  text
    .replace(MARKUP, ' ')
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Whether every letter and digit of the source is shown, in the same order. */
function keepsWords(text: string, blocks: Block[]): boolean {
  const kept = lettersOf(blocks.flatMap(shown).join(' '));
  let next = 0;
  return Array.from(lettersOf(text)).every((letter) => (next = kept.indexOf(letter, next) + 1) > 0);
}

function renders(source: string): boolean {
  const html = blocksToHtml(parseText(source), Infinity);
  return html.includes('<svg') && !html.includes('<code');
}

function checkFile(path: string) {
  const counts = { texts: 0, crashed: 0, lostWords: 0, formulas: 0, rendered: 0 };
  for (const line of readFileSync(path, 'utf8').split('\n').filter(Boolean)) {
    const { id, text, explanation } = JSON.parse(line);
    for (const source of [text, explanation].filter(Boolean)) {
      counts.texts++;
      try {
        const blocks = parseText(source);
        blocksToHtml(blocks, Infinity);
        plainPreview(source);
        if (!keepsWords(source, blocks)) {
          counts.lostWords++;
          console.log(`${id}: loses words`);
        }
        for (const formula of findFormulas(source).filter((piece) => 'tex' in piece)) {
          counts.formulas++;
          if (renders(formula.source)) counts.rendered++;
          else
            console.log(`${id}: shown as source: ${JSON.stringify(formula.source.slice(0, 90))}`);
        }
      } catch (error) {
        counts.crashed++;
        console.log(`${id}: crashes`, error);
      }
    }
  }
  return counts;
}

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npx tsx scripts/check-texts.ts FOLDER');

const results = readdirSync(folder)
  .filter((file) => file.endsWith('.jsonl'))
  .map((file) => ({ file, ...checkFile(join(folder, file)) }));
const total = (column: keyof ReturnType<typeof checkFile>) =>
  results.reduce((sum, counts) => sum + counts[column], 0);
const share = total('rendered') / total('formulas');

console.table(results);
console.log(`${total('rendered')} of ${total('formulas')} render: ${(share * 100).toFixed(2)}%`);
process.exitCode = share >= REQUIRED_SHARE && total('crashed') + total('lostWords') === 0 ? 0 : 1;
