import { TownCalendar } from './dates';
import { getEndAfterStartChange, resolveEndChange } from './intervalEditing';

const calendar = new TownCalendar('Europe/Kyiv', 'en', { today: '', yesterday: '', tomorrow: '' });

/** Takes a day of May 2027 and a time, as in `12 08:00`. */
function parseInstant(text: string): string {
  return calendar.getInstant(`2027-05-${text.slice(0, 2)}`, text.slice(3));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(parseInstant('10 12:00')) }));

test.each([
  ['a later time keeps the end', '12 08:00', '12 22:00', '12 12:30', '12 22:00'],
  ['a later day moves the end', '12 08:00', '12 22:00', '14 08:00', '14 22:00'],
  ['an earlier day moves the end', '12 08:00', '12 22:00', '11 08:00', '11 22:00'],
  ['a time past the end keeps the duration', '12 10:00', '12 14:00', '12 22:00', '13 02:00'],
  ['a corrected past start keeps the end', '10 09:00', '10 18:00', '09 09:00', '10 18:00'],
])('%s', (_name, start, end, newStart, expectedEnd) => {
  const interval = { start: parseInstant(start), end: parseInstant(end) };

  expect(getEndAfterStartChange(calendar, interval, parseInstant(newStart))).toBe(
    parseInstant(expectedEnd),
  );
});

test.each([
  ['a time chosen after midnight means the same day', '13 00:00', false, '13 15:00', '12 15:00'],
  [
    'a time chosen after a derived end means the same day',
    '13 02:30',
    true,
    '13 15:00',
    '12 15:00',
  ],
  ['a time before the start means the next day', '13 00:00', false, '13 02:00', '13 02:00'],
  ['a next day that the user chose stays', '13 09:00', false, '13 15:00', '13 15:00'],
])('%s', (_name, end, isEndDerived, newEnd, expectedEnd) => {
  const interval = { start: parseInstant('12 12:30'), end: parseInstant(end) };

  expect(resolveEndChange(calendar, interval, parseInstant(newEnd), isEndDerived)).toBe(
    parseInstant(expectedEnd),
  );
});
