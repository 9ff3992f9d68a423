import { nextTitle } from './next-title';

test.each([
  ['Mock 3 Q7', 'Mock 3 Q8'],
  ['Q09', 'Q10'],
  ['p. 12 no. 007', 'p. 12 no. 008'],
  ['Q7 (2026)', 'Q8 (2026)'],
  ['29번 6월 모평', '30번 6월 모평'],
  ['第９题', '第１０题'],
  ['Exercise 2.9', 'Exercise 2.10'],
  ['Limits', 'Limits 2'],
  ['가'.repeat(80), '가'.repeat(80)],
])('%s is followed by %s', (title, next) => {
  expect(nextTitle(title)).toBe(next);
});
