import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import type { Login, Town } from './support/town';

test.use({ townOptions: { language: 'en', features: [] } });

// Far enough ahead that neither midnight nor the cancellation deadline passes during a test.
const EVENING = moment.tz('Europe/Kyiv').add(5, 'days').hour(18).startOf('hour');

async function createCourt(town: Town): Promise<string> {
  const facility = { name: 'Tennis court', slotMinutes: 60, openFrom: '08:00', openTo: '20:00' };
  return (await town.callApi('manager', 'POST', '/facilities', facility)).id;
}

function requestEveningSlot(town: Town, login: Login, facilityId: string) {
  const booking = { facilityId, start: EVENING.toISOString(), clientId: randomUUID() };
  return town.sendRequest(login, 'POST', '/bookings', booking);
}

function selectBookingDay(phone: Phone): Promise<void> {
  return phone.selectChoice(new RegExp(`^${EVENING.format('D MMMM')}`));
}

test(
  'a booked slot is shown as taken and cannot be booked again',
  { tag: '@acceptance' },
  async ({ openApp, town }) => {
    const facilityId = await createCourt(town);
    const owner = await openApp('owner', '/bookings');
    const neighbour = await openApp('neighbour', '/bookings');
    await selectBookingDay(neighbour);

    await selectBookingDay(owner);
    await owner.selectChoice('18:00');
    await owner.pressButton(/^Book .+, 18:00–19:00$/);

    await expect(owner.page.getByRole('radio', { name: '18:00, Yours' })).toBeVisible();
    await expect(neighbour.page.getByRole('radio', { name: '18:00, Taken' })).toBeDisabled();
    const forcedResponse = await requestEveningSlot(town, 'neighbour', facilityId);
    expect(forcedResponse.status()).toBe(409);
    expect(await forcedResponse.json()).toMatchObject({ code: 'slot_taken' });
  },
);

test('a booking takes 3 taps from Home', async ({ openApp, town }) => {
  await createCourt(town);
  const phone = await openApp('owner');

  await phone.selectTab('Bookings');
  await phone.page
    .getByRole('radio', { name: /^\d\d:00$/ })
    .last()
    .click();
  await phone.pressButton(/^Book .+/);

  await expect(phone.page.getByRole('tab', { name: 'My bookings · 1' })).toBeVisible();
});

test('Book is visible and disabled after a cold start offline', async ({ openApp, town }) => {
  await createCourt(town);
  const phone = await openApp('owner', '/bookings');
  await expect(phone.getText('Tennis court')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp('/bookings');

  await expect(phone.getText(/You’re offline/)).toBeVisible();
  await expect(phone.getButton('Book')).toBeDisabled();
});

test('a resident cancels a booking', async ({ openApp, town }) => {
  await requestEveningSlot(town, 'owner', await createCourt(town));
  const phone = await openApp('owner', '/bookings');

  await phone.selectTab('My bookings · 1');
  await phone.pressButton('Cancel');
  await phone.pressButton('Cancel booking');

  await expect(phone.getText('No upcoming bookings')).toBeVisible();
});

test('a resident sees why a manager cancelled their booking', async ({ openApp, town }) => {
  await requestEveningSlot(town, 'owner', await createCourt(town));
  const manager = await openApp('manager', '/bookings');

  await selectBookingDay(manager);
  await manager.pressButton(/Olena Koval · House 12/);
  await manager.getInput('Reason').fill('The net is torn');
  await manager.pressButton('Cancel booking');
  await expect(manager.getText('Booking cancelled')).toBeVisible();

  const owner = await openApp('owner', '/bookings');
  await owner.selectTab('My bookings');
  await owner.selectChoice('Past');
  await expect(owner.getText('The net is torn')).toBeVisible();
});

test('a cancellation notification opens the cancelled booking', async ({ openApp, town }) => {
  const response = await requestEveningSlot(town, 'owner', await createCourt(town));
  const cancelPath = `/bookings/${(await response.json()).id}/cancel`;
  await town.callApi('manager', 'POST', cancelPath, { reason: 'The net is torn' });
  const phone = await openApp('owner', '/bookings');
  await phone.selectTab('Feed');

  await phone.pressButton(/^Notifications/);
  await phone.pressButton(/Your booking was cancelled/);

  await expect(phone.page.getByRole('radio', { name: 'Past' })).toBeChecked();
  await expect(phone.getText('The net is torn')).toBeVisible();
});

test('a maintenance block replaces a booking once confirmed', async ({ openApp, town }) => {
  await requestEveningSlot(town, 'owner', await createCourt(town));
  const manager = await openApp('manager', '/bookings');

  await selectBookingDay(manager);
  await manager.pressButton('Block time');
  await manager.getInput('Reason').fill('New surface');
  await manager.pressButton('Block time');
  await manager.pressButton('Cancel them and block');

  await expect(manager.getText('Maintenance · New surface')).toBeVisible();
  await expect(manager.getText(/Olena Koval/)).toHaveCount(0);
});

test('a manager adds a facility', async ({ openApp }) => {
  const manager = await openApp('manager', '/facilities');

  await manager.getButton('Add a place').first().click();
  await manager.getInput('Name').fill('Gazebo');
  await manager.selectChoice('3 h');
  await manager.pressButton('Save');

  await expect(manager.getButton(/Gazebo.*08:00–22:00 · 3 h/)).toBeVisible();
});
