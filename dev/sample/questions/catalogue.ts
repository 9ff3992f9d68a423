import { calculus } from './calculus';
import { chemistry } from './chemistry';
import { english } from './english';
import type { Exercise, Template } from './exercise';
import { koreanHistory, koreanLanguage } from './korean-humanities';
import { koreanMaths } from './korean-maths';
import { physics } from './physics';
import { statistics } from './statistics';

export interface Entry extends Exercise {
  scope: string;
  /** As printed beside it in the workbook. */
  number: number;
}

const VARIANTS = 6;

const SCOPES: Record<string, Template[]> = {
  Calculus: calculus,
  Physics: physics,
  수학: koreanMaths,
  Statistics: statistics,
  한국사: koreanHistory,
  Chemistry: chemistry,
  English: english,
  국어: koreanLanguage,
};

/** The subjects take turns, so that even a small notebook is varied. */
const templates = Object.entries(SCOPES)
  .flatMap(([scope, list]) => list.map((template, turn) => ({ scope, template, turn })))
  .sort((a, b) => a.turn - b.turn);

/** Every different question. A larger notebook repeats them. */
export const CATALOGUE: Entry[] = Array.from({ length: VARIANTS }, (_, n) =>
  templates.flatMap(({ scope, template }, place) => {
    const number = 1 + ((place * 7 + n * 11 + 13) % 30);
    if (typeof template === 'function') return { ...template(n), scope, number };
    return n === 0 ? { ...template, scope, number } : [];
  }),
).flat();
