import { SOFT_BREAK, type Block, type Line } from './blocks';
import { breakFormula } from './break-formula';
import { findFormulas, type Piece } from './find-formulas';
import { shelveLatexProse } from './latex-prose';
import { replaceLooseTex } from './loose-tex';
import { readMarkdown } from './markdown';
import { createShelf, withoutTicketMarks, type Shelf } from './shelf';

const inlineFormula = (tex: string): Line =>
  breakFormula(tex)
    .flatMap((part): Line => [
      { kind: 'text', text: SOFT_BREAK },
      { kind: 'maths', tex: part },
    ])
    .slice(1);

function code(source: string): Line | Block {
  const text = source.replace(/^`+(?:[\w+#-]*\n)?|`+$/g, '');
  if (source.includes('\n')) return { kind: 'code', text: text.trimEnd() };
  return [text ? { kind: 'text', text, code: true } : { kind: 'text', text: source }];
}

function shelve(piece: Piece, shelf: Shelf): string {
  switch (piece.kind) {
    case 'display':
      return shelf.put({ kind: 'formula', tex: piece.tex });
    case 'inline':
      return shelf.put(inlineFormula(piece.tex));
    case 'code':
      return shelf.put(code(piece.source));
    case 'prose':
      return replaceLooseTex(piece.source, (tex) => shelf.put(inlineFormula(tex)));
  }
}

/** Reads light Markdown with TeX. Whatever it does not know stays as it was typed. */
export function parseText(text: string): Block[] {
  const shelf = createShelf();
  const prose = findFormulas(withoutTicketMarks(text))
    .map((piece) => shelve(piece, shelf))
    .join('');
  return readMarkdown(shelveLatexProse(prose, shelf), shelf);
}
