import type { ParseKeys } from 'i18next';

/** What went wrong, as a text to show. It is plain data, so it can live in the store. */
export interface Problem {
  key: ParseKeys;
  values?: Record<string, string | number>;
}

/** A failure that the learner can be told about in their own language. */
export class AppError extends Error {
  readonly problem: Problem;

  constructor(key: ParseKeys, values?: Problem['values']) {
    super(key);
    this.name = 'AppError';
    this.problem = { key, values };
  }
}
