import en from './locales/en.json';
import ko from './locales/ko.json';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Korean has no singular forms. */
const valuesByKey = (locale) =>
  Object.fromEntries(
    flatten(locale)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/(?<=\{\{)\w+/g))].sort()]),
  );

test('Korean has every English text, with the same values filled in', () => {
  expect(valuesByKey(ko)).toEqual(valuesByKey(en));
});
