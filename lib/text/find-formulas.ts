export type Piece =
  | { kind: 'prose' | 'code'; source: string }
  | { kind: 'inline' | 'display'; source: string; tex: string };

const ENVIRONMENT =
  '(?:equation|align|alignat|aligned|gather|gathered|multline|eqnarray|array|cases|[pbBvV]?matrix)\\*?';

/** An escaped backslash or dollar matches too, so that the scan steps over it. */
const OPENER = `\\\\[\\\\$([]|\\$\\$?|\`\`\`|\`|\\\\begin\\{${ENVIRONMENT}\\}`;

const CLOSERS: Record<string, string> = { '\\(': '\\)', '\\[': '\\]' };

/** Where `closer` next stands without a backslash of its own before it, or -1. */
function findCloser(text: string, closer: string, from: number): number {
  for (let at = text.indexOf(closer, from); at >= 0; at = text.indexOf(closer, at + 1)) {
    let start = at;
    while (start > from && text[start - 1] === '\\') start--;
    if ((at - start) % 2 === 0) return at;
  }
  return -1;
}

/** Whether two dollar signs are currency, given what stands before, between and after them. */
function isMoney(before: string, between: string, after: string): boolean {
  const opensAmount = /^ ?\.?\d/.test(between);
  const endsLoose = /[\s(]$/.test(between) && !between.startsWith(' ');
  if (opensAmount && endsLoose && /\d/.test(after)) return true;
  if (/[\\^_{]/.test(between)) return false;
  if (opensAmount && (/\d/.test(after) || (endsLoose && !/[=<>+]/.test(between)))) return true;
  if (/\d/.test(before) && /^[\s,.][\s\S]*\d$/.test(between)) return true;
  return /[a-z]{3} [a-z]{3}/.test(between) && (endsLoose || !between.includes('='));
}

function pieceAt(text: string, start: number, opener: string): Piece | null {
  if (opener === '\\\\' || opener === '\\$') return null;
  const closer = CLOSERS[opener] ?? opener.replace('\\begin', '\\end');
  const from = start + opener.length;
  const to = findCloser(text, closer, from);
  if (to < 0) return null;

  const source = text.slice(start, to + closer.length);
  const between = text.slice(from, to);
  const tex = between.trim();
  if (opener === '```') return { kind: 'code', source };
  if (opener === '`') return between.includes('\n') ? null : { kind: 'code', source };
  if (opener.startsWith('\\begin')) return { kind: 'display', source, tex: source };
  if (!tex) return null;
  if (opener === '$$' || opener === '\\[') return { kind: 'display', source, tex };
  if (/\n\s*\n/.test(between)) return null;
  if (opener === '$' && isMoney(text.charAt(start - 1), between, text.charAt(to + 1))) return null;
  return { kind: 'inline', source, tex };
}

/** A text that was copied out of JSON is one long line, with its line breaks spelt `\n`. */
function withLineBreaks(text: string): string {
  if (/[\r\n`"]/.test(text) || !text.includes('\\n\\n')) return text.replace(/\r\n?/g, '\n');
  return text.replace(/\\\\|\\n(?!(?:eq?|eg|u|ot|otin|abla)(?![a-z]))/g, (escape) =>
    escape === '\\n' ? '\n' : escape,
  );
}

/** Cuts a text into prose, code and delimited formulas. */
export function findFormulas(typed: string): Piece[] {
  const text = withLineBreaks(typed);
  const pieces: Piece[] = [];
  const openers = new RegExp(OPENER, 'g');
  let done = 0;
  for (let match = openers.exec(text); match; match = openers.exec(text)) {
    const piece = pieceAt(text, match.index, match[0]);
    if (!piece) continue;
    pieces.push({ kind: 'prose', source: text.slice(done, match.index) }, piece);
    done = openers.lastIndex = match.index + piece.source.length;
  }
  pieces.push({ kind: 'prose', source: text.slice(done) });
  return pieces.filter(({ source }) => source);
}
