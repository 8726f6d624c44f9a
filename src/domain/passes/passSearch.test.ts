import { buildPass } from '@/testing/passes';

import { buildSearchIndex, parsePassCode, searchIndex } from './passSearch';

const PASS = buildPass({ guestName: 'Іван Мар’янчук', plate: 'ВС 1234 НІ', houseNumber: '7А' });

test.each(['bc1234hi', 'вс 1234', '1234', 'іван', "мар'ян ІВАН", '482 915', '482', '7a', '7-а'])(
  'finds the pass by "%s"',
  (text) => {
    expect(searchIndex(buildSearchIndex([PASS]), text)).toEqual([PASS]);
  },
);

test.each(['', ' - ', '9999', 'іван петренко', '.*'])('finds nothing by "%s"', (text) => {
  expect(searchIndex(buildSearchIndex([PASS]), text)).toEqual([]);
});

test('finds a Latin plate by Cyrillic letters', () => {
  const pass = buildPass({ plate: 'KA 4821 BI' });

  expect(searchIndex(buildSearchIndex([pass]), 'ка4821ві')).toEqual([pass]);
});

test('ranks an exact house number before partial matches', () => {
  const passes = ['121', '12/1', '12'].map((houseNumber) => buildPass({ houseNumber }));

  expect(searchIndex(buildSearchIndex(passes), '12')[0]?.houseNumber).toBe('12');
});

test('keeps house 12/1 distinct from house 121', () => {
  const index = buildSearchIndex([buildPass({ houseNumber: '121' })]);

  expect(searchIndex(index, '12/1')).toEqual([]);
});

test.each([
  [' 482 915 ', '482915'],
  ['48291', undefined],
  ['4829150', undefined],
])('parses "%s" as the code %s', (text, expectedCode) => {
  expect(parsePassCode(text)).toBe(expectedCode);
});

test.each(['липова 12', '12, лип', 'липова'])('finds a pass by its street with "%s"', (text) => {
  const passes = ['12, Соснова', '12, Липова'].map((houseNumber) => buildPass({ houseNumber }));

  expect(searchIndex(buildSearchIndex(passes), text)).toEqual([passes[1]]);
});

test('ranks an exact number on a street before partial matches', () => {
  const passes = ['121, Липова', '12, Липова'].map((houseNumber) => buildPass({ houseNumber }));

  expect(searchIndex(buildSearchIndex(passes), '12')[0]).toBe(passes[1]);
});

test.each(['aa1o05bo', 'АА 1О05', 'b0'])('reads the letter O as the digit 0 in "%s"', (text) => {
  const pass = buildPass({ plate: 'AA 1005 BO' });

  expect(searchIndex(buildSearchIndex([pass]), text)).toEqual([pass]);
});

test.each(['12', 'липова 12', 'лип'])('finds a house with a street by "%s"', (text) => {
  const house = { houseNumber: '12, Липова' };

  expect(searchIndex(buildSearchIndex([house]), text)).toEqual([house]);
});
