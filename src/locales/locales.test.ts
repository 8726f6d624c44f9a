import { en } from './en';
import { uk } from './uk';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(value: unknown, key = ''): [string, string][] {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value as object).flatMap(([name, child]) =>
        listEntries(child, `${key}.${name}`),
      );
}

function mapPlaceholders(locale: object) {
  return Object.fromEntries(
    listEntries(locale).map(([key, text]) => [
      key.replace(PLURAL_SUFFIX, '_plural'),
      [...new Set(text.match(/{{\w+}}/g))].sort(),
    ]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(mapPlaceholders(uk)).toEqual(mapPlaceholders(en));
});

test.each([
  ['uk', uk, ['one', 'few', 'many', 'other']],
  ['en', en, ['one', 'other']],
])('every %s plural has all its forms', (_language, locale, forms) => {
  const keys = listEntries(locale).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
