import { getChoseong } from 'es-hangul';

import { tidyText } from '@/lib/questions/limits';

/** Latin, Greek and Cyrillic accents. Other scripts' marks change the letter, so they stay. */
const ACCENTS = /[\u0300-\u036F]/g;
const HANGUL_SYLLABLES = /[가-힣]+/g;

/** Spaces go too, because Korean is spaced in more than one correct way. */
export const fold = (text: string): string =>
  tidyText(text)
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/ς/g, 'σ')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .normalize('NFC')
    .replace(/\s+/g, '');

const initials = (text: string): string =>
  text.replace(HANGUL_SYLLABLES, (run) => getChoseong(run));

interface Searchable {
  title: string;
  scope: string;
  tags: readonly string[];
  text: string;
  explanationText: string;
}

/** The column that `LIKE` scans. A line break parts the fields, so no word matches across two. */
export function searchText({ title, scope, tags, text, explanationText }: Searchable): string {
  const names = [title, ...tags];
  const fields = new Set([...names, ...names.map(initials), scope, text, explanationText]);
  return [...fields].map(fold).join('\n');
}

/** One `LIKE` pattern for each word, with `\` as the escape character. */
export function likePatterns(query: string): string[] {
  const words = new Set(query.split(/\s+/).map(fold).filter(Boolean));
  return [...words].map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
