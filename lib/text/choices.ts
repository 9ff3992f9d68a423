import type { Block, Line } from './blocks';
import { plainFormula } from './plain-preview';

const FEWEST_CHOICES = 3;
const LONGEST_CHOICE = 16;
const LABEL = /^(?:[①-⑨]|\([A-E]\)|[A-E][.)] )/;

const startsChoice = ([first]: Line) => first?.kind === 'text' && LABEL.test(first.text);

function isShortChoice(line: Line): boolean {
  const plain = line.map((span) => (span.kind === 'text' ? span.text : plainFormula(span.tex)));
  return startsChoice(line) && plain.join('').length <= LONGEST_CHOICE;
}

/** Lines as a paragraph. Short answer choices at its end stand side by side, as in an exam. */
export function paragraphOf(lines: Line[]): Block[] {
  const from = lines.findIndex(startsChoice);
  const choices = from < 0 ? [] : lines.slice(from);
  if (choices.length >= FEWEST_CHOICES && choices.every(isShortChoice)) {
    return [...paragraphOf(lines.slice(0, from)), { kind: 'choices', choices }];
  }
  return lines.length > 0 ? [{ kind: 'paragraph', lines }] : [];
}
