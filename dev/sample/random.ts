export interface Random {
  /** From `low` up to, but not including, `high`. */
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
}

/** A linear congruential generator: the same seed always gives the same notebook. */
export function seededRandom(seed: number): Random {
  let state = seed;
  function between(low: number, high: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  }
  return {
    between,
    chance: (probability) => between(0, 1) < probability,
    pick: (items) => cycle(items, Math.floor(between(0, items.length))),
  };
}

/** The item at `index` of a list that repeats for ever. */
export const cycle = <T>(items: readonly T[], index: number): T => items[index % items.length] as T;
