import { TownCalendar } from '@/utils/dates';

import { i18n } from './i18n';
import { buildInviteSheetHtml } from './inviteSheet';

const CALENDAR = new TownCalendar('Europe/Kyiv', 'en', { today: '', yesterday: '', tomorrow: '' });

function buildHtml(townName: string, houseNumbers: string[]): Promise<string> {
  const invites = houseNumbers.map((houseNumber) => ({
    houseId: houseNumber,
    houseNumber,
    code: 'K7MQ2XHD',
    expiresAt: '2027-05-24T22:00:00Z',
  }));
  return buildInviteSheetHtml({ townName, invites }, i18n.t, CALENDAR);
}

beforeEach(() => jest.useRealTimers());

test('a slip has the house, the code, a QR code and the expiry day in the town', async () => {
  expect(await buildHtml('Sosnovyi Bir', ['12'])).toMatch(
    /House 12.*<svg.*K7MQ 2XHD.*Valid until 25 May/s,
  );
});

test('the town name and house numbers are escaped', async () => {
  const html = await buildHtml('<script>', ['<img src=x>']);

  expect(html).not.toMatch(/<script|<img/);
  expect(html).toContain('House &#60;img src=x&#62;');
});

test('3,000 houses give 3,000 slips on 375 pages', async () => {
  const houseNumbers = Array.from({ length: 3000 }, (_item, index) => String(index + 1));

  const html = await buildHtml('Sosnovyi Bir', houseNumbers);

  expect(html.match(/<article>/g)).toHaveLength(3000);
  expect(html.match(/<section>/g)).toHaveLength(375);
}, 120_000);
