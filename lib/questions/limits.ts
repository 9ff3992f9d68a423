/** Lengths count code points of tidied text. */
export const LIMITS = {
  title: 80,
  scope: 60,
  tag: 30,
  tagsPerQuestion: 20,
  answer: 80,
  note: 200,
  text: 20_000,
} as const;

export const codePointCount = (text: string): number => Array.from(text).length;

const LINE_ENDS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Control codes, and the soft hyphens and marks that come along from PDFs and web pages. */
const UNSEEN = /[^\P{Cc}\n\t]|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/gu;

/** Text as it is stored: composed, with plain line ends and no unseen codes or outer space. */
export const tidyText = (text: string): string =>
  text.replace(LINE_ENDS, '\n').replace(UNSEEN, '').normalize('NFC').trim();

/** Pasted text can bring line breaks and tabs into a one-line field. */
export const tidyLine = (text: string): string => tidyText(text).replace(/\s+/g, ' ');
