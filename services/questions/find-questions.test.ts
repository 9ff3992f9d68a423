import { addQuestion, createTestApp, mark } from '@/dev/testing/test-app';

import { findCards } from './find-questions';
import { setArchived, updateQuestion } from './update-question';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

const find = (filter, sort = 'newest', slice = { offset: 0, limit: 50 }) =>
  findCards(app, { filter, sort, ...slice });
const titles = async (...query) => (await find(...query)).cards.map(({ title }) => title);

describe('search', () => {
  test.each([
    ['integral', { title: 'INTEGRAL Q3' }],
    ['calc', { scope: 'Calculus' }],
    ['bayes', { tags: ['Bayes'] }],
    ['dice two', { text: 'Two fair dice' }],
    ['limit mock', { title: 'Mock 3', tags: ['limits'] }],
    ['hopital', { text: 'L’Hôpital' }],
    ["l'hôpital", { text: 'L’Hopital' }],
    ['ΔΈΛΤΑ', { text: 'δελτα' }],
    ['ｑ７', { title: 'Q7' }],
    ['q7', { title: 'Ｑ７' }],
    ['적분', { text: '부정적분을 구하시오' }],
    ['적분'.normalize('NFD'), { title: '적분' }],
    ['적분', { title: '적분'.normalize('NFD') }],
    ['조건부 확률', { title: '조건부확률' }],
    ['조건부확률', { title: '조건부 확률' }],
    ['ㅈㅂ', { title: '부정적분' }],
    ['ㅎㄹ', { tags: ['확률'] }],
    ['x-3', { text: 'x − 3' }],
    ['1–5', { text: 'pages 1-5' }],
    ["f'(x)", { text: 'f′(x)' }],
    ['probability', { text: 'proba\u00ADbility' }],
    ['50%', { text: 'a 50% rise' }],
    ['a_n', { text: '$a_n$' }],
    ['\\frac', { text: '$\\frac12$' }],
    [`"it's"`, { text: `say "it's"` }],
  ])('%s finds %j', async (search, fields) => {
    await addQuestion(app, { title: 'Other', text: '500 ann frac its' });
    await addQuestion(app, { title: 'Wanted', ...fields });
    const found = await titles({ search });
    expect(found).toHaveLength(1);
    expect(found).not.toContain('Other');
  });

  test.each(['%', '_', '\\', "'", 'question missing', 'questionmaths'])(
    '%s finds nothing',
    async (search) => {
      await addQuestion(app, { title: 'Question', scope: 'Maths' });
      expect(await titles({ search })).toEqual([]);
    },
  );

  test.each([
    ['적분', 'ㅈ,저,적,적ㅂ,적부,적분'],
    ['미분', 'ㅁ,미,밉,미부,미분'],
    ['확률', 'ㅎ,호,화,확,확ㄹ,확류,확률'],
    ['결과', 'ㄱ,겨,결,겱,결고,결과'],
    ['최댓값', '초,최,쵣,최대,최댓,최댓ㄱ,최댓가,최댓갑,최댓값'],
    ['[3점] 넓이', '[3저,[3점] 너,[3점] 널,[3점] 넓'],
  ])('every keystroke on the way to %s finds it', async (text, keystrokes) => {
    await addQuestion(app, { title: 'Other', text: '수열 3' });
    await addQuestion(app, { title: 'Wanted', text });
    for (const search of keystrokes.split(','))
      expect([search, await titles({ search })]).toEqual([search, ['Wanted']]);
  });

  test('a syllable counts as half typed only while nothing holds it whole', async () => {
    await addQuestion(app, { title: '가격' });
    expect(await titles({ search: '각' })).toEqual(['가격']);
    expect(await titles({ search: '각 ' })).toEqual([]);
    await addQuestion(app, { title: '삼각형' });
    expect(await titles({ search: '각' })).toEqual(['삼각형']);
  });

  test('follows an edit', async () => {
    const id = await addQuestion(app, { text: 'parabola' });
    await updateQuestion(app, { id, changes: { text: 'ellipse' } });
    expect(await titles({ search: 'parabola' })).toEqual([]);
    expect(await titles({ search: 'ellipse' })).toEqual(['Question']);
  });
});

describe('filters and sorting', () => {
  beforeEach(async () => {
    const a = await addQuestion(app, { title: 'a', scope: 'Maths', level: 5, tags: ['Limits'] });
    const b = await addQuestion(app, { title: 'b', scope: 'Maths', category: 'memorise' });
    await addQuestion(app, { title: 'c', scope: 'Law', level: 5, tags: ['limits'] });
    await setArchived(app, { ids: [await addQuestion(app, { title: 'd' })], archived: true });
    app.clock.advanceDays(1);
    for (let n = 0; n < 3; n++) await mark(app, b, 'wrong');
    await mark(app, a, 'correct');
  });

  test.each([
    [{}, 'cba'],
    [{ scope: 'Maths' }, 'ba'],
    [{ tag: '#LIMITS' }, 'ca'],
    [{ category: 'memorise' }, 'b'],
    [{ chronic: true }, 'b'],
    [{ archived: true }, 'd'],
    [{ scope: 'Maths', level: 5, search: 'lim' }, 'a'],
  ])('%j keeps %s', async (filter, kept) => {
    expect(await titles(filter)).toEqual([...kept]);
  });

  test('sorts by due date and by misses', async () => {
    expect(await titles({}, 'due')).toEqual([...'cba']);
    expect(await titles({}, 'missed')).toEqual([...'bca']);
  });

  test.each([{}, { search: 'l' }, { level: 5 }])(
    'a page of %j knows the size of the whole',
    async (filter) => {
      const whole = await find(filter);
      expect(await find(filter, 'newest', { offset: 1, limit: 1 })).toEqual({
        total: whole.cards.length,
        offset: 1,
        cards: [whole.cards[1]],
      });
    },
  );
});

test('an empty result says why it is empty', async () => {
  expect(await find({})).toMatchObject({ whyEmpty: 'noQuestions' });
  const id = await addQuestion(app, { level: 1 });
  expect(await find({ level: 5 })).toMatchObject({ whyEmpty: 'noMatch' });
  await setArchived(app, { ids: [id], archived: true });
  expect(await find({})).toMatchObject({ whyEmpty: 'allArchived' });
});
