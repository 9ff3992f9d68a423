import type { Details } from '@/lib/questions/details';

/** A line drawing. Its shapes are SVG path data. */
export interface Figure {
  width: number;
  height: number;
  lines: string;
  shaded?: string;
  labels: [text: string, x: number, y: number][];
}

/** One exam question, with all that a learner would record about it. Texts hold TeX in `$…$`. */
export interface Exercise
  extends
    Pick<Details, 'title' | 'tags' | 'level' | 'answer'>,
    Partial<Pick<Details, 'category' | 'cause' | 'note' | 'explanationText'>> {
  prompt: string;
  passage?: string[];
  figure?: Figure;
  choices?: string[];
  /** Typed in, with no photo. */
  textOnly?: boolean;
  /** Lines of handwriting, in which `^` raises the next character and `_` lowers it. */
  working: { right: string[]; wrong: string[] };
}

/** A function makes several questions of one type, with different numbers for each `n` from 0. */
export type Template = Exercise | ((n: number) => Exercise);

export const tex = String.raw;

const NUMERALS = '①②③④⑤';

export function multipleChoice(options: (string | number)[], correct: number) {
  const choices = options.map((option, index) => `${NUMERALS.charAt(index)} ${option}`);
  return { choices, answer: choices[correct] ?? '' };
}

/** Five evenly spaced numbers, with the right one in a place that varies with `n`. */
export function numberChoice(value: number, step: number, n: number) {
  const correct = (n * 3 + 2) % 5;
  return multipleChoice(
    [0, 1, 2, 3, 4].map((index) => value + (index - correct) * step),
    correct,
  );
}

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** In lowest terms. */
export function fraction(top: number, bottom: number): string {
  const factor = gcd(top, bottom);
  return factor === bottom ? `${top / factor}` : `${top / factor}/${bottom / factor}`;
}
