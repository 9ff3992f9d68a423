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

/** Text as it is stored: composed, with plain line ends and no control codes or outer space. */
export const tidyText = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u200B\uFEFF]/gu, '')
    .normalize('NFC')
    .trim();

/** Pasted text can bring line breaks and tabs into a one-line field. */
export const tidyLine = (text: string): string => tidyText(text).replace(/\s+/g, ' ');
