const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** In powers of 1,000, as the storage settings of both platforms count. */
export function byteSize(bytes: number): string {
  let amount = bytes / 1000;
  let unit = 0;
  for (; amount >= 999.5 && unit < UNITS.length - 1; unit++) amount /= 1000;
  return `${amount.toFixed(unit > 0 && amount < 99.95 ? 1 : 0)}\u00A0${UNITS[unit]}`;
}
