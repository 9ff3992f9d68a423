import { findColumns } from './columns';

test('a rule divides a page once, even where a heading reaches far across it', () => {
  const line = (left, right, top) => ({ left, right, top, bottom: top + 10 });
  const column = (left) => [1, 2, 3, 4, 5, 6, 7, 8].map((i) => line(left, left + 300, 20 * i));
  const page = {
    unit: 10,
    rules: [{ left: 400, right: 400, top: 0, bottom: 220 }],
    sentences: [...column(80), ...column(420), line(80, 600, 190)],
  };
  expect(findColumns({ left: 0, top: 0, right: 800, bottom: 300 }, page)).toMatchObject([
    { left: 0, right: 400 },
    { left: 400, right: 800 },
  ]);
});
