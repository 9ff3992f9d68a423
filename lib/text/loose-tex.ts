import { isTexFunction, TEX_SYMBOLS } from './tex-symbols';

const group = (inner: string) => `\\{(?:[^{}\\n\\uFDD0]${inner && `|${inner}`})*\\}`;
const BRACES = group(group(group(group(''))));
const COMMAND = '(?<!\\\\)\\\\(?!begin|end|item|[hc]line|multi|text[bi]|emph)[a-zA-Z]+';
const LONE_LETTER = '(?<![a-zA-Z])[a-zA-Z](?![a-zA-Z])';
const ATOM = `(?:${COMMAND}|[\\^_])(?:\\[\\d\\])?(?:${BRACES})*|${LONE_LETTER}|\\d+(?:\\.\\d+)?|[-+=<>/()]`;
const RUN = new RegExp(`(?:${ATOM})(?: ?(?:${ATOM}))*`, 'g');
/** The `(A)`, `1)` or bullet before a choice is no part of its formula. */
const LABEL = /^(?:\(?\w\) ?|[-+>] )/;

const isMaths = (name: string) =>
  TEX_SYMBOLS.has(name) || isTexFunction(name) || /^([dt]?frac|binom|overline|vec)$/.test(name);

/** Replaces formulas that were written without delimiters, such as the choice `5 \sqrt{2}`. */
export function replaceLooseTex(prose: string, replace: (tex: string) => string): string {
  if (!prose.includes('\\')) return prose;
  return prose.replace(RUN, (run) => {
    if (!run.match(/\\[a-zA-Z]+/g)?.some((command) => isMaths(command.slice(1)))) return run;
    const label = LABEL.exec(run)?.[0] ?? '';
    return label + replace(run.slice(label.length));
  });
}
