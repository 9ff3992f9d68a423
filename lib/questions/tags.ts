import { tidyLine } from './limits';

/** A tag as it is shown. */
export const tagName = (typed: string): string => tidyLine(typed).replace(/^[#＃\s]+/, '');

/** Tags with the same key are one tag. Upper case first, so that ß and SS meet. */
export const tagKey = (typed: string): string =>
  tagName(typed).normalize('NFKC').toUpperCase().toLowerCase().normalize('NFC');

/** Parts a typed list: `limits, series` or `#limits #series`, but not `1,000` or `Mock #3`. */
export const splitTags = (typed: string): string[] =>
  typed
    .split(/[，、]|,(?!\d)/)
    .flatMap((part) => (/^\s*[#＃]/.test(part) ? part.split(/[#＃](?=\S)/) : part));

/** Drops blank tags and repeats, keeping the first spelling of each. */
export function uniqueTags(typed: readonly string[]): string[] {
  const names = new Map<string, string>();
  for (const tag of typed) {
    const key = tagKey(tag);
    if (key && !names.has(key)) names.set(key, tagName(tag));
  }
  return [...names.values()];
}
