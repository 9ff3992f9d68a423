import type { Category } from './kinds';

/** Every part that is set must hold. */
export interface QuestionFilter {
  search?: string;
  category?: Category;
  /** Any spelling of a tag. */
  tag?: string;
  level?: number;
  scope?: string;
  chronic?: boolean;
  /** Archived questions instead of the active ones. */
  archived?: boolean;
}

export const SORTS = ['newest', 'due', 'missed'] as const;
export type QuestionSort = (typeof SORTS)[number];

export const CHRONIC_LIST = { filter: { chronic: true }, sort: 'missed' } as const;

export const isFiltering = (filter: QuestionFilter): boolean => Object.values(filter).some(Boolean);
