import { SOFT_BREAK, type Line, type Span } from './blocks';

const IDEOGRAPH = '\\u3040-\\u30FF\\u3400-\\u9FFF';
const CLOSING = '，。、；：？！）】》」』';
const OPENING = '（【《「『“‘(\\[';

/** After spaces, and around Chinese and Japanese characters unless punctuation holds on. */
const BREAK = new RegExp(
  `^(?:[\\s${SOFT_BREAK}]\\S|[${IDEOGRAPH}${CLOSING}][^\\s${CLOSING}”’,.;:?!)\\]]|[^${OPENING}][${IDEOGRAPH}])`,
  'u',
);

/**
 * Cuts a line into the pieces that it may wrap between. A formula keeps the comma or the Korean
 * particle that follows it.
 */
export function wordsOf(line: Line): Span[][] {
  const words: Span[][] = [];
  let previous = '';

  function wordFor(char: string): Span[] {
    const word = BREAK.test(previous + char) ? undefined : words.at(-1);
    previous = char;
    if (word) return word;
    const fresh: Span[] = [];
    words.push(fresh);
    return fresh;
  }

  for (const span of line) {
    if (span.kind === 'maths') {
      // A formula wraps as a Latin letter would.
      wordFor('x').push(span);
      continue;
    }
    Array.from(span.text).forEach((char, index) => {
      const word = wordFor(char);
      const last = word.at(-1);
      if (char === SOFT_BREAK) return;
      if (index > 0 && last?.kind === 'text') last.text += char;
      else word.push({ ...span, text: char });
    });
  }
  return words.filter((word) => word.length > 0);
}
