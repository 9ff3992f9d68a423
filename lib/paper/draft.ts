import { checked, detailsSchema } from '@/lib/questions/details';

import type { PaperLayout } from './layout';

export const PAPER_LIMIT = 40;

/** A paper as the learner has set it up. */
export interface PaperDraft {
  id: string;
  title: string;
  layout: PaperLayout;
  /** In the order in which they print. */
  questionIds: string[];
  /** Those that print their photo although they have text. */
  photoIds: string[];
}

/** The tidied title. It keeps the rules of a question's title, and throws if it breaks one. */
export const checkedTitle = ({ title }: PaperDraft): string =>
  checked(detailsSchema.shape.title, title);

/** The list with one entry moved a step up or down. */
export function moved<T>(list: readonly T[], from: number, step: 1 | -1): T[] {
  const result = [...list];
  result.splice(Math.max(0, from + step), 0, ...result.splice(from, 1));
  return result;
}

/** A random order. It differs from the old one, so that a shuffle always shows. */
export function shuffled<T>(list: readonly T[], random: () => number): T[] {
  const result = list
    .map((entry) => ({ entry, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
  return result.every((entry, index) => entry === list[index]) ? result.reverse() : result;
}

export const toggled = (ids: readonly string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
