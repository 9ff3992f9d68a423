import { weeklyTrend } from './trend';

const today = '2027-03-28';

test('a week is seven days, and the last one ends today', () => {
  const { weeks } = weeklyTrend(today, [
    { day: '2027-03-21', wrong: 1, total: 2 },
    { day: '2027-03-22', wrong: 2, total: 3 },
    { day: today, wrong: 0, total: 4 },
  ]);
  expect(weeks).toHaveLength(8);
  expect(weeks.slice(-2)).toEqual([
    { day: '2027-03-15', wrong: 1, total: 2 },
    { day: '2027-03-22', wrong: 2, total: 7 },
  ]);
});

test.each([
  [20, 100, 'improving', 20],
  [55, 100, 'slipping', 15],
  [42, 100, 'steady', 2],
  [0, 4, 'unknown', 0],
])('%i wrong of %i after 40%% is %s', (wrong, total, verdict, points) => {
  const days = [
    { day: '2027-03-10', wrong: 4, total: 10 },
    { day: today, wrong, total },
  ];
  expect(weeklyTrend(today, days)).toMatchObject({ verdict, points });
});
