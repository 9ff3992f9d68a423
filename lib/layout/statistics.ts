export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** The value below which `share` of the values lie, or 0 when there are none. */
export const quantile = (values: ArrayLike<number>, share: number): number =>
  new Float64Array(values).sort()[Math.floor(share * (values.length - 1) + 0.5)] ?? 0;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

/** At most `count` of the items, evenly spread. */
export function thinOut<T>(items: readonly T[], count: number): readonly T[] {
  if (items.length <= count) return items;
  return Array.from({ length: count }, (_, i) => items[Math.floor((i * items.length) / count)]!);
}

/** The share of the items that pass the test, or 0 when there are none. */
export const shareOf = <T>(items: readonly T[], test: (item: T) => boolean): number =>
  items.filter(test).length / Math.max(1, items.length);
