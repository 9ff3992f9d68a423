import { BLANK_DETAILS } from '@/lib/questions/details';

import { changedDetails, formSchema, formValues } from './form';
import { offers } from './offers';

const parse = (values) => formSchema.safeParse(formValues({ title: 'Q1', ...values }));

test('a tag that was not entered is saved too, under the same rules', () => {
  expect(parse({ tags: ['limits'], newTag: ' #series' }).data.tags).toEqual(['limits', 'series']);
  expect(parse({ tags: ['limits'], newTag: 'LIMITS' }).data.tags).toEqual(['limits']);

  const full = Array.from({ length: 20 }, (_, index) => `tag ${index}`);
  expect(parse({ tags: full, newTag: 'more' }).error.issues).toMatchObject([
    { path: ['newTag'], message: 'common.rules.tagCount' },
  ]);
});

test('an edit holds only the fields that changed', () => {
  const before = { ...BLANK_DETAILS, title: 'Q1', tags: ['limits'] };
  const after = { ...before, tags: ['limits'], level: 5 };
  expect(changedDetails(before, after)).toEqual({ level: 5 });
});

test('offers narrow as the learner types, through half-made syllables too', () => {
  const earlier = ['확률', '조건부확률', '적분', 'Limits'];
  expect(offers(earlier, '', ['limits'])).toEqual(['확률', '조건부확률', '적분']);
  expect(offers(earlier, '확ㄹ')).toEqual(['확률', '조건부확률']);
  expect(offers(earlier, '#LIM')).toEqual(['Limits']);
});

test.each([
  ['limits, series,', ['limits', 'series']],
  ['#확률 #조건부 확률#C#', ['확률', '조건부 확률', 'C#']],
  ['1,000 words', ['1,000 words']],
  ['Mock #3', ['Mock #3']],
])('%s is typed for the tags %j', (newTag, tags) => {
  expect(formSchema.parse(formValues({ title: 'Q', newTag })).tags).toEqual(tags);
});
