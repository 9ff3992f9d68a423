import { BLANK_DETAILS, checked, detailsSchema } from './details';
import { tagKey } from './tags';

const check = (details) => checked(detailsSchema, { ...BLANK_DETAILS, title: 'Q', ...details });

test('80 syllables or emoji fit a title, however they were composed', () => {
  expect(check({ title: ` ${'한'.normalize('NFD').repeat(80)} ` }).title).toBe('한'.repeat(80));
  expect(check({ title: '🌲'.repeat(80) }).title).toBe('🌲'.repeat(80));
});

test.each([
  [{ title: ' \u200B ' }, 'titleRequired'],
  [{ title: 'a'.repeat(81) }, 'titleLength'],
  [{ scope: 'a'.repeat(61) }, 'scopeLength'],
  [{ level: 6 }, 'level'],
  [{ tags: ['a'.repeat(31)] }, 'tagLength'],
  [{ tags: Array.from({ length: 21 }, (_, n) => `t${n}`) }, 'tagCount'],
  [{ text: 'a'.repeat(20_001) }, 'textLength'],
])('rule %#: is refused', (details, rule) => {
  expect(() => check(details)).toThrow(`common.rules.${rule}`);
});

test('pasted text is tidied', () => {
  const details = check({ title: '\uFEFFMock 3\r\n\tQ7', text: 'a\r\nb\u0000\r\n' });
  expect(details).toMatchObject({ title: 'Mock 3 Q7', text: 'a\nb' });
  const fromDocuments = check({
    title: 'Mock\v3',
    tags: ['\u200Elim\u00ADits'],
    text: 'a\fb\u2028c',
  });
  expect(fromDocuments).toMatchObject({ title: 'Mock 3', tags: ['limits'], text: 'a\nb\nc' });
});

test('spellings of one tag collapse to the first', () => {
  const tags = [
    '#Calculus',
    ' calculus ',
    'ＣＡＬＣＵＬＵＳ',
    '적분',
    '적분'.normalize('NFD'),
    '#',
  ];
  expect(check({ tags }).tags).toEqual(['Calculus', '적분']);
  expect(tagKey('Straße')).toBe(tagKey('STRASSE'));
  expect(tagKey('C#')).not.toBe(tagKey('C'));
});
