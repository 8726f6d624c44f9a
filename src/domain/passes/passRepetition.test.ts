import { buildPass } from '@/testing/passes';
import { TownCalendar } from '@/utils/dates';

import { listRecentGuests, repeatPeriod } from './passRepetition';

const CALENDAR = new TownCalendar('Europe/Kyiv', 'en', { today: '', yesterday: '', tomorrow: '' });
const NOW = Date.parse('2027-07-01T09:00:00Z');

test('a permanent pass is repeated for as many days', () => {
  const pass = buildPass({ type: 'permanent', validTo: '2027-05-17T21:00:00Z' });

  expect(repeatPeriod(pass, CALENDAR, NOW)).toEqual({ validThrough: '2027-07-08' });
});

test('a one-time pass is repeated for as many hours', () => {
  const pass = buildPass({ validTo: '2027-05-10T10:00:00Z' });

  expect(repeatPeriod(pass, CALENDAR, NOW).validTo).toBe('2027-07-01T12:00:00.000Z');
});

test.each([{ status: 'revoked' }, { kind: 'taxi' }, { guestName: '' }] as const)(
  'a guest with %o is not offered again',
  (fields) => {
    expect(listRecentGuests([buildPass({ status: 'used', ...fields })], [])).toEqual([]);
  },
);

test('a guest who has an active pass is not offered again', () => {
  expect(listRecentGuests([buildPass({ status: 'used' })], [buildPass()])).toEqual([]);
});
