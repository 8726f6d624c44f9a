import { TownCalendar } from '@/utils/dates';

import { getOrderDayRange, listSlots, moveSlotToDay } from './slots';

const calendar = new TownCalendar('Europe/Kyiv', 'en', { today: '', yesterday: '', tomorrow: '' });
const AFTERNOON = Date.parse('2027-05-10T14:30:00+03:00');

test('the first slot of today is at least an hour ahead', () => {
  expect(listSlots(calendar, '2027-05-10', AFTERNOON)[0]).toBe('2027-05-10T13:00:00.000Z');
});

test.each([
  ['2027-03-28', '2027-03-28T05:00:00.000Z'],
  ['2027-10-31', '2027-10-31T06:00:00.000Z'],
])('slots start at 08:00 town time on the clock change of %s', (day, expectedSlot) => {
  expect(listSlots(calendar, day, Date.parse('2027-01-01'))[0]).toBe(expectedSlot);
});

test('today is not offered after its last slot', () => {
  const evening = Date.parse('2027-05-10T18:30:00+03:00');

  expect(getOrderDayRange(calendar, evening).minDay).toBe('2027-05-11');
});

test.each([
  ['2027-05-12', '10:00'],
  ['2027-05-10', '16:00'],
])('moving a 10:00 slot to %s selects %s', (day, expectedTime) => {
  const slot = calendar.getInstant('2027-05-11', '10:00');

  expect(moveSlotToDay(calendar, slot, day, AFTERNOON)).toBe(
    calendar.getInstant(day, expectedTime),
  );
});
