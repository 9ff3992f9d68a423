export const RESULTS = ['correct', 'wrong', 'unsure'] as const;
export type Result = (typeof RESULTS)[number];

/** `review` is the due queue, `paper` is grading, and `manual` is every other way in. */
export const ORIGINS = ['review', 'paper', 'manual'] as const;
export type Origin = (typeof ORIGINS)[number];

/** Why the marks were lost. */
export const CAUSES = ['concept', 'calculation', 'misread', 'time', 'guessed'] as const;
export type Cause = (typeof CAUSES)[number];
