import { rankTags, reportStart } from './weakness';

const tag = (name, wrong, total) => ({ key: name, name, wrong, total });
const names = (tags) => tags.map(({ name }) => name);

test('the report covers today and the 29 days before', () => {
  expect(reportStart('2027-03-30')).toBe('2027-03-01');
});

test('ranks by wrong rate, then by more sessions, then by name', () => {
  const tags = [tag('b', 2, 4), tag('a', 2, 4), tag('busy', 5, 10), tag('worst', 4, 5)];
  expect(names(rankTags(tags).weaknesses)).toEqual(['worst', 'busy', 'a', 'b']);
});

test('a tag needs three sessions to rank and a Wrong to be a weakness', () => {
  const ranking = rankTags([tag('few', 2, 2), tag('clean', 0, 9), tag('weak', 1, 3)]);
  expect(names(ranking.weaknesses)).toEqual(['weak']);
  expect(names(ranking.others)).toEqual(['clean']);
  expect(names(ranking.unranked)).toEqual(['few']);
});

test('only five tags are weaknesses', () => {
  const ranking = rankTags([1, 2, 3, 4, 5, 6, 7].map((wrong) => tag(`t${wrong}`, wrong, 10)));
  expect(names(ranking.weaknesses)).toEqual(['t7', 't6', 't5', 't4', 't3']);
  expect(names(ranking.others)).toEqual(['t2', 't1']);
});
