import type { Result } from './session';

/** How many of a question's latest results decide whether it is chronic. */
export const RECENT_RESULTS = 5;
const WRONGS_TO_ENTER = 3;
const CORRECTS_TO_LEAVE = 3;

/** How many more Correct in a row would clear a chronic question. Results run oldest first. */
export function correctsStillNeeded(recent: readonly Result[]): number {
  const run = recent.length - 1 - recent.findLastIndex((result) => result !== 'correct');
  return Math.max(0, CORRECTS_TO_LEAVE - run);
}

/** Once chronic, a question stays so until it has earned its way out. */
export function isChronic(wasChronic: boolean, recent: readonly Result[]): boolean {
  if (wasChronic) return correctsStillNeeded(recent) > 0;
  return recent.filter((result) => result === 'wrong').length >= WRONGS_TO_ENTER;
}
