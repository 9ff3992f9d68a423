import { findFormulas } from './find-formulas';
import { replaceLooseTex } from './loose-tex';
import { isTexFunction, TEX_SYMBOLS } from './tex-symbols';

const SCRIPTABLE = '0123456789+-()nix';
const SCRIPTS: Record<string, string> = { '^': '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿⁱˣ', _: '₀₁₂₃₄₅₆₇₈₉₊₋₍₎ₙᵢₓ' };
const ENVIRONMENT_MARK = /\\begin\{(?:array|tabular)\}\s*\{[^}]*\}|\\(?:begin|end)\{[^}]*\}/g;
const DEEPEST_GROUP = 6;

const bracketed = (term: string) => (/^[^\s+\-/=]*$/.test(term.trim()) ? term.trim() : `(${term})`);

function script(mark: string, term: string): string {
  if (term === '∘') return '°';
  if (term === '′') return term;
  const small = Array.from(term, (char) => SCRIPTS[mark]?.[SCRIPTABLE.indexOf(char)]);
  return small.every(Boolean) ? small.join('') : mark + bracketed(term);
}

/** A formula on one line of ordinary characters, such as `(x²+1)/2`. */
export function plainFormula(tex: string): string {
  let text = tex
    .replace(ENVIRONMENT_MARK, ' ')
    .replace(/\\\\/g, '; ')
    .replace(/\\(?:left|right)\.|\\[,;:! ]|\\q?quad|[&~]/g, ' ')
    .replace(/\\([a-zA-Z]+)/g, (_, name: string) => {
      if (name.endsWith('frac')) return '\\frac';
      if (name.endsWith('binom')) return '\\binom';
      return TEX_SYMBOLS.get(name) ?? (isTexFunction(name) ? ` ${name}` : '');
    });
  // Each round resolves the innermost braces. A group next to another may be half of a fraction.
  for (let depth = 0; depth < DEEPEST_GROUP; depth++) {
    text = text
      .replace(/([\^_])(?:\{([^{}]*)\}|([^\s{(\\]))/g, (_, mark, group, char) =>
        script(mark, group ?? char),
      )
      .replace(/\\frac\s*\{([^{}]*)\}\s*\{([^{}]*)\}/g, (_, a, b) =>
        [a, b].map(bracketed).join('/'),
      )
      .replace(/\\binom\s*\{([^{}]*)\}\s*\{([^{}]*)\}/g, 'C($1, $2)')
      .replace(/√\{([^{}]*)\}/g, (_, term) => `√${bracketed(term)}`)
      .replace(/(?<![\^_√}\\]|\\frac|\\binom)\{([^{}]*)\}/g, '$1');
  }
  return text
    .replace(/\\frac\s*(\w)(\w)/g, '$1/$2')
    .replace(/\\(?:frac|binom)|\\(.)|[{}]/g, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}

const plainProse = (prose: string): string =>
  replaceLooseTex(prose, plainFormula)
    .replace(/\\item\b(?:\[([^\]]*)\])?/g, ' $1 ')
    .replace(ENVIRONMENT_MARK, ' ')
    .replace(/\\hline|\\\\|\\q?quad/g, ' ')
    .replace(/\*\*|^(?:#{1,6}|>) /gm, '')
    .replace(/\\([$%&#_*])/g, '$1');

/** A text as one readable line, for cards and labels. It loads neither Markdown nor MathJax. */
export const plainPreview = (text: string): string =>
  findFormulas(text)
    .map((piece) => {
      if ('tex' in piece) return plainFormula(piece.tex);
      return piece.kind === 'code' ? piece.source.replaceAll('`', '') : plainProse(piece.source);
    })
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
