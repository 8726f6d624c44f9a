import { TownCalendar } from './dates';

const DAY_NAMES = { today: 'Today', yesterday: 'Yesterday', tomorrow: 'Tomorrow' };
const calendar = new TownCalendar('Europe/Kyiv', 'en', DAY_NAMES);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-27T22:30:00Z') });
});

test.each([
  ['2027-03-27', '2027-03-27T16:00:00.000Z'],
  ['2027-03-28', '2027-03-28T15:00:00.000Z'],
  ['2027-10-30', '2027-10-30T15:00:00.000Z'],
  ['2027-10-31', '2027-10-31T16:00:00.000Z'],
])('18:00 on %s in Kyiv is %s', (day, instant) => {
  expect(calendar.getInstant(day, '18:00')).toBe(instant);
  expect(calendar.formatTime(instant)).toBe('18:00');
});

test("today is the town's day, not the phone's", () => {
  expect(calendar.getDay()).toBe('2027-03-28');
});

test('the day after a clock change is tomorrow', () => {
  expect(calendar.formatDay('2027-03-29')).toBe('Tomorrow');
});

test('a date in another year shows its year', () => {
  expect(calendar.formatDate('2026-12-20')).toBe('20 December 2026');
});

test('Ukrainian months are declined in a date and not on their own', () => {
  const ukrainianCalendar = new TownCalendar('Europe/Kyiv', 'uk', DAY_NAMES);

  expect(ukrainianCalendar.formatDate('2027-05-20')).toBe('20 травня');
  expect(ukrainianCalendar.formatMonth('2027-05')).toBe('Травень 2027');
});
