import { buildPass } from '@/testing/passes';
import { TownCalendar } from '@/utils/dates';

import { getPassState } from './passValidity';

const CALENDAR = new TownCalendar('Europe/Kyiv', 'en', { today: '', yesterday: '', tomorrow: '' });

test.each([
  ['2027-06-11T20:59:59Z', 'not_yet_valid'],
  ['2027-06-11T21:00:00Z', 'active'],
  ['2027-06-12T20:59:59Z', 'active'],
  ['2027-06-12T21:00:00Z', 'expired'],
])('a pass for 12 June at %s is %s', (now, expectedState) => {
  const pass = buildPass({ validFrom: '2027-06-11T21:00:00Z', validTo: '2027-06-12T21:00:00Z' });

  expect(getPassState(pass, Date.parse(now), CALENDAR)).toBe(expectedState);
});

test('a pass without validTo never expires', () => {
  expect(getPassState(buildPass({ validTo: null }), Date.parse('2037-01-01'), CALENDAR)).toBe(
    'active',
  );
});

test('a new pass is active on a phone whose clock is behind', () => {
  const pass = buildPass();

  expect(getPassState(pass, Date.parse(pass.createdAt) - 60_000, CALENDAR)).toBe('active');
});

// 11 June 2027 is a Friday.
test.each([
  ['08:00', '18:00', '11T07:59', 'outside_schedule'],
  ['08:00', '18:00', '11T08:00', 'active'],
  ['08:00', '18:00', '11T18:00', 'outside_schedule'],
  ['08:00', '18:00', '12T09:00', 'outside_schedule'],
  ['22:00', '06:00', '11T05:00', 'outside_schedule'],
  ['22:00', '06:00', '12T05:59', 'active'],
  ['22:00', '06:00', '12T06:00', 'outside_schedule'],
])('a pass for Fridays from %s to %s is at %s %s', (startTime, endTime, time, expectedState) => {
  const pass = buildPass({ validTo: null, schedule: { weekdays: [5], startTime, endTime } });

  expect(getPassState(pass, Date.parse(`2027-06-${time}+03:00`), CALENDAR)).toBe(expectedState);
});
