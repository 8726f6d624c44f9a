import { buildPass } from '@/testing/passes';

import { getPassState } from './passValidity';

test.each([
  ['2027-06-11T20:59:59Z', 'not_yet_valid'],
  ['2027-06-11T21:00:00Z', 'active'],
  ['2027-06-12T20:59:59Z', 'active'],
  ['2027-06-12T21:00:00Z', 'expired'],
])('a pass for 12 June at %s is %s', (now, expectedState) => {
  const pass = buildPass({ validFrom: '2027-06-11T21:00:00Z', validTo: '2027-06-12T21:00:00Z' });

  expect(getPassState(pass, Date.parse(now))).toBe(expectedState);
});

test('a pass without validTo never expires', () => {
  expect(getPassState(buildPass({ validTo: null }), Date.parse('2037-01-01'))).toBe('active');
});

test('a new pass is active on a phone whose clock is behind', () => {
  const pass = buildPass();

  expect(getPassState(pass, Date.parse(pass.createdAt) - 60_000)).toBe('active');
});
