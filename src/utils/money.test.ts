import { formatMoney, parseMoney } from './money';

test.each([
  [324050, '3 240,50 ₴'],
  [5, '0,05 ₴'],
  [1_000_000_000, '10 000 000,00 ₴'],
  [-12000, '−120,00 ₴'],
])('formats %i kopecks as %s', (kopecks, expected) => {
  expect(formatMoney(kopecks)).toBe(expected.replaceAll(' ', '\u00a0'));
});

test.each([
  ['1 382,40', 138240],
  ['19.99', 1999],
  ['7,5', 750],
  ['120 ₴', 12000],
])('parses %s as %i kopecks', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each(['1,234', '1.2.3', '-5', 'abc'])('refuses %s', (text) => {
  expect(parseMoney(text)).toBeNaN();
});
