import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';

import type { Block, Emphasis, Line } from './blocks';
import { paragraphOf } from './choices';
import type { Shelf } from './shelf';

const DEEPEST_NESTING = 5;
/* CommonMark's own rules leave `**확률(P)**은` plain, and take the stars out of `2*3*4`. */
const STRONG = /^\*\*(?=\*?[^\s*])([^\n]{0,500}?[^\s*]\*?)\*\*/;
const EMPHASIS = /^\*(?=[^\s*])([^\n*]{0,500}[^\s*])\*(?![\w(])/;

const off = () => undefined;

/** With these rules off, HTML, links, images, `60~75`, `a_1` and `____` stay as they were typed. */
const markdown = new Marked({
  tokenizer: {
    html: off,
    tag: off,
    link: off,
    reflink: off,
    def: off,
    autolink: off,
    url: off,
    del: off,
    code: off,
    lheading: off,
    emStrong(source, _masked, previous = '') {
      const strong = STRONG.exec(source);
      const [raw, text] = strong ?? EMPHASIS.exec(source) ?? [];
      if (!raw || !text) return undefined;
      const isArithmetic =
        /[\w)*]/.test(previous) && (!strong || /\d/.test(source.charAt(raw.length)));
      if (isArithmetic) return undefined;
      return { type: strong ? 'strong' : 'em', raw, text, tokens: this.lexer.inlineTokens(text) };
    },
  },
});

/** No extension is in use, so every token is one of marked's own. */
const known = (tokens: Token[]) => tokens as MarkedToken[];

function trimmed(line: Line): Line {
  return line.flatMap((span, index): Line => {
    if (span.kind !== 'text') return [span];
    const start = index === 0 ? span.text.trimStart() : span.text;
    const text = index === line.length - 1 ? start.trimEnd() : start;
    return text ? [{ ...span, text }] : [];
  });
}

/** A paragraph keeps its line breaks, and parts around any block that was shelved from it. */
function readParagraph(tokens: Token[], shelf: Shelf, outer: Emphasis = {}): Block[] {
  const blocks: Block[] = [];
  let lines: Line[] = [[]];

  function endParagraph() {
    blocks.push(...paragraphOf(lines.map(trimmed).filter((line) => line.length > 0)));
    lines = [[]];
  }

  function write(source: string, emphasis: Emphasis) {
    for (const part of shelf.redeem(source)) {
      if (typeof part === 'string') {
        part.split('\n').forEach((text, index) => {
          if (index > 0) lines.push([]);
          if (text) lines.at(-1)?.push({ kind: 'text', text, ...emphasis });
        });
      } else if (Array.isArray(part)) {
        lines.at(-1)?.push(...part);
      } else {
        endParagraph();
        blocks.push(part);
      }
    }
  }

  function read(inline: Token[], emphasis: Emphasis) {
    for (const token of known(inline)) {
      if (token.type === 'strong') read(token.tokens, { ...emphasis, bold: true });
      else if (token.type === 'em') read(token.tokens, { ...emphasis, italic: true });
      else if (token.type === 'codespan') write(token.text, { ...emphasis, code: true });
      else if (token.type === 'escape') write(token.text, emphasis);
      else write(token.type === 'br' ? '\n' : token.raw, emphasis);
    }
  }

  read(tokens, outer);
  endParagraph();
  return blocks;
}

const asTyped = (raw: string, shelf: Shelf) =>
  readParagraph([{ type: 'text', raw, text: raw }], shelf);

function readList(list: Tokens.List, shelf: Shelf, depth: number): Block[] {
  const items = list.items.map((item) => ({
    // Each keeps the number that it was written with, since the text may refer to it.
    label: /^\s*(\d+[.)])/.exec(item.raw)?.[1] ?? '•',
    blocks: readBlocks(item.tokens, shelf, depth + 1),
  }));
  const [only] = items;
  const [first, ...rest] = only?.blocks ?? [];
  if (!list.ordered || items.length > 1 || !only || first?.kind !== 'paragraph') {
    return [{ kind: 'list', items }];
  }
  // A lone number is the question's own, and starts no list.
  first.lines[0]?.unshift({ kind: 'text', text: `${only.label} ` });
  return [first, ...rest];
}

function readTable(table: Tokens.Table, shelf: Shelf): Block[] {
  const cellCount = (row: string) => row.replace(/^\s*\||\|\s*$|\\\|/g, '').split('|').length;
  const dropsCells = table.raw.split('\n').some((row) => cellCount(row) > table.header.length);
  if (dropsCells) return asTyped(table.raw, shelf);
  const rows = [table.header, ...table.rows].map((row) =>
    row.map(({ tokens, header }) => ({
      blocks: readParagraph(tokens, shelf, header ? { bold: true } : {}),
      columns: 1,
    })),
  );
  return [{ kind: 'table', rows }];
}

function readBlocks(tokens: Token[], shelf: Shelf, depth: number): Block[] {
  return known(tokens).flatMap((token): Block[] => {
    if (depth > DEEPEST_NESTING) return asTyped(token.raw, shelf);
    switch (token.type) {
      case 'paragraph':
      case 'text':
        return readParagraph(token.tokens ?? [token], shelf);
      case 'heading':
        return readParagraph(token.tokens, shelf, { bold: true });
      case 'list':
        return readList(token, shelf, depth);
      case 'table':
        return readTable(token, shelf);
      case 'blockquote':
        return [{ kind: 'box', blocks: readBlocks(token.tokens, shelf, depth + 1) }];
      case 'hr':
        return [{ kind: 'rule' }];
      case 'code':
        // Only a fence that was never closed can hold tickets.
        if (shelf.redeem(token.raw).length > 1) return asTyped(token.raw, shelf);
        return [{ kind: 'code', text: token.text }];
      default:
        return asTyped(token.raw, shelf);
    }
  });
}

/** The lexer calls itself for each marker, so thousands in a row would overflow the stack. */
const RUNAWAY_NESTING = /^(?: *(?:>|[-+*] |\d+[.)] )){20}/m;

export function readMarkdown(source: string, shelf: Shelf): Block[] {
  if (RUNAWAY_NESTING.test(source)) return asTyped(source, shelf);
  return readBlocks(markdown.lexer(source), shelf, 0);
}
