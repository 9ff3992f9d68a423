export const CATEGORIES = ['wrong', 'resolve', 'memorise'] as const;
export type Category = (typeof CATEGORIES)[number];

export const LEVELS = [1, 2, 3, 4, 5] as const;

/** Who last wrote a text. */
export const TEXT_SOURCES = ['learner', 'ai'] as const;
export type TextSource = (typeof TEXT_SOURCES)[number];

export const PHOTO_ROLES = ['question', 'explanation'] as const;
export type PhotoRole = (typeof PHOTO_ROLES)[number];
