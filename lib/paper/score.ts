import type { Cause } from '@/lib/schedule/session';

export const GRADES = ['correct', 'wrong'] as const;
export type Grade = (typeof GRADES)[number];

export interface Mark {
  result: Grade;
  cause?: Cause | null;
}

/** By question id. */
export type Marks = Partial<Record<string, Mark>>;

export interface Score {
  correct: number;
  total: number;
}

interface Graded {
  result: Grade | null;
  question: { tags: string[] };
}

export const scoreOf = (items: readonly Graded[]): Score => ({
  correct: items.filter(({ result }) => result === 'correct').length,
  total: items.length,
});

/** The weakest first. */
export function scoresByTag(items: readonly Graded[]): (Score & { tag: string })[] {
  return [...new Set(items.flatMap(({ question }) => question.tags))]
    .map((tag) => ({
      tag,
      ...scoreOf(items.filter(({ question }) => question.tags.includes(tag))),
    }))
    .sort((a, b) => a.correct / a.total - b.correct / b.total || b.total - a.total);
}
