import { monthGrid, shiftMonth } from './month-grid';

test.each([
  ['2026-02', 4, 0, 28],
  ['2027-01', 6, 5, 31],
  ['2028-02', 5, 2, 29],
])('%s has %i weeks', (month, weeks, firstWeekday, length) => {
  const grid = monthGrid(month);
  expect(grid).toHaveLength(weeks);
  expect(grid[0].indexOf(`${month}-01`)).toBe(firstWeekday);
  expect(grid.flat().filter(Boolean)).toHaveLength(length);
});

test('months shift across the new year', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
});
