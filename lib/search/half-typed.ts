import { canBeChoseong, combineCharacter, disassembleCompleteCharacter } from 'es-hangul';

import { fold } from './search-text';

/** The last compound, in Unicode's order, that a further key can make of a vowel or a final. */
const LAST_COMPOUND: Record<string, string> = {
  ㅗ: 'ㅗㅣ',
  ㅜ: 'ㅜㅣ',
  ㅡ: 'ㅡㅣ',
  ㄱ: 'ㄱㅅ',
  ㄴ: 'ㄴㅎ',
  ㄹ: 'ㄹㅎ',
  ㅂ: 'ㅂㅅ',
};
const lastCompound = (letter: string) => LAST_COMPOUND[letter] ?? letter;

const startingWith = (initial: string) =>
  `[${combineCharacter(initial, 'ㅏ')}-${combineCharacter(initial, 'ㅣ', 'ㅎ')}]`;

/** What further keys can turn a Hangul character into: 부 into 분, and 밉 into 미분. */
function completions(character: string): string[] {
  if (canBeChoseong(character)) return [startingWith(character)];
  const letters = disassembleCompleteCharacter(character);
  if (!letters) return [];

  const { choseong: initial, jungseong: vowel, jongseong: final } = letters;
  if (!final) return [`[${character}-${combineCharacter(initial, lastCompound(vowel), 'ㅎ')}]`];
  return [
    `[${character}-${combineCharacter(initial, vowel, lastCompound(final))}]`,
    combineCharacter(initial, vowel, final.slice(0, -1)) + startingWith(final.slice(-1)),
  ];
}

interface HalfTyped {
  /** The search without its last character. */
  settled: string;
  /** `GLOB` patterns for what the last word may become. */
  globs: string[];
}

/** Reads a search as one whose last syllable is still being typed. Null unless it ends in Hangul. */
export function asHalfTyped(search: string): HalfTyped | null {
  const typed = search.normalize('NFC');
  const settled = typed.slice(0, -1);
  const stem = fold(settled.split(/\s/).at(-1) ?? '').replace(/[*?[]/g, '[$&]');
  const globs = completions(typed.slice(-1)).map((ending) => `*${stem}${ending}*`);
  return globs.length > 0 ? { settled, globs } : null;
}
