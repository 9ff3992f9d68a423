import type { Block, Cell, Line, ListItem } from './blocks';
import { paragraphOf } from './choices';
import { readMarkdown } from './markdown';
import type { Shelf } from './shelf';

const DEEPEST_NESTING = 4;
const CIRCLED = '⓪①②③④⑤⑥⑦⑧⑨';

/** One that holds no other, so that nested ones are read from the inside out. */
const ENVIRONMENT = /\\begin\{(itemize|enumerate|tabular)\}((?:(?!\\begin\{)[\s\S])*?)\\end\{\1\}/g;
const ARGUMENT = '\\s*\\{((?:[^{}]|\\{[^{}]*\\})*)\\}';
const COLUMN_SPEC = new RegExp(`^${ARGUMENT}`);
const MULTICOLUMN = new RegExp(`\\\\multicolumn${ARGUMENT.repeat(3)}`);
const MULTIROW = new RegExp(`\\\\multirow${ARGUMENT.repeat(3)}`);

/** The item as one line with its label, or an empty line when there is more to it than that. */
function asLine({ label, blocks }: ListItem): Line {
  const [block] = blocks;
  if (blocks.length > 1 || block?.kind !== 'paragraph' || block.lines.length > 1) return [];
  return [{ kind: 'text', text: `${label} ` }, ...block.lines.flat()];
}

function readItems(body: string, numbered: boolean, shelf: Shelf): Block {
  const items = body
    .split(/\\item(?![a-z])/)
    .filter((source) => source.trim())
    .map((source, index) => {
      const [marker = '', given] = /^\s*\[([^\]\uFDD0]{1,8})\]/.exec(source) ?? [];
      const label = given ?? (numbered ? `${index + 1}.` : '•');
      return {
        // A bare digit would run into a choice that is a number itself.
        label: label.replace(/^\d$/, (digit) => CIRCLED.charAt(Number(digit))),
        blocks: readMarkdown(source.slice(marker.length).trim(), shelf),
      };
    });
  const [compact] = paragraphOf(items.map(asLine));
  return compact?.kind === 'choices' ? compact : { kind: 'list', items };
}

function readTabular(body: string, shelf: Shelf): Block {
  const readCell = (source: string): Cell => ({
    columns: Number(/\\multicolumn\s*\{\s*([1-9]\d?)\s*\}/.exec(source)?.[1] ?? 1),
    blocks: readMarkdown(source.replace(MULTIROW, '$3').replace(MULTICOLUMN, '$3').trim(), shelf),
  });
  const rows = body
    .replace(COLUMN_SPEC, '')
    .replace(/\\hline|\\cline\s*\{[^}]*\}/g, '')
    .split('\\\\')
    .filter((row) => row.trim())
    .map((row) => row.split(/(?<!\\)&/).map(readCell));
  return { kind: 'table', rows };
}

/** Shelves the LaTeX lists and tables of published exams, and turns their styling to Markdown. */
export function shelveLatexProse(prose: string, shelf: Shelf): string {
  let text = prose
    .replace(/\\(?:begin|end)\{(?:center|table)\}(?:\[[a-zH!]+\])?|\\centering\b/g, '\n')
    .replace(/\\(?:textbf|section\*?)\{([^{}]+)\}/g, (_, words: string) => `**${words.trim()}**`)
    .replace(/\\(?:textit|emph)\{([^{}]+)\}/g, (_, words: string) => `*${words.trim()}*`)
    .replace(/\\text\{([^{}]*)\}/g, '$1')
    .replace(/\\(?:q?quad|hfill)\b/g, '\u2003');
  for (let depth = 0; depth < DEEPEST_NESTING; depth++) {
    text = text.replace(ENVIRONMENT, (_, name: string, body: string) =>
      shelf.put(
        name === 'tabular'
          ? readTabular(body, shelf)
          : readItems(body, name === 'enumerate', shelf),
      ),
    );
  }
  return text.replace(/\\\\ *$/gm, '').replace(/ \\\\ /g, '\n');
}
