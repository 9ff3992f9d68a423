import type { Result } from './session';

/** Days until a question returns, by box. */
export const INTERVALS = [1, 3, 7, 14, 30, 60] as const;
export const TOP_BOX = 5;

export const intervalOf = (box: number): number => INTERVALS[box] ?? INTERVALS[TOP_BOX];

export function nextBox(box: number, result: Result): number {
  if (result === 'wrong') return 0;
  return result === 'correct' ? Math.min(box + 1, TOP_BOX) : box;
}
