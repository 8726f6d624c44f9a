import moment from 'moment-timezone';

import { createPhoto, expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import type { Town } from './support/town';

test.use({ townOptions: { language: 'en', features: [] } });

// The 10th of next month: the following days share its calendar page and have no clock change.
const START = moment.tz('Europe/Kyiv').add(1, 'month').date(10).hour(10).startOf('hour');

async function createVan(town: Town): Promise<string> {
  const item = { kind: 'car', name: 'Electric van' };
  return (await town.callApi('manager', 'POST', '/shared-items', item)).id;
}

async function openBorrowForm(phone: Phone): Promise<void> {
  await phone.pressButton(/Electric van/);
  await phone.pressButton(START.format('MMMM YYYY'));
  await phone.selectChoice(/^10 /);
  await phone.pressButton('Borrow');
}

test(
  'a borrow longer than 72 hours is rejected',
  { tag: '@acceptance' },
  async ({ openApp, town }) => {
    const itemId = await createVan(town);
    const end = START.clone().add(80, 'hours');
    const phone = await openApp('owner', '/sharing');

    await openBorrowForm(phone);
    await phone.pressButton(/^Until: /);
    await phone.page.getByRole('dialog').getByText(end.format('D'), { exact: true }).click();
    await phone.page.getByLabel('Until, time').selectOption(end.format('HH:mm'));
    await phone.pressButton('Send request');

    await expect(phone.getText('You can borrow for at most 72 hours.')).toBeVisible();
    const forcedBorrow = { itemId, start: START.toISOString(), end: end.toISOString() };
    const forcedResponse = await town.sendRequest('owner', 'POST', '/borrows', forcedBorrow);
    expect(await forcedResponse.json()).toMatchObject({ code: 'borrow_too_long' });
  },
);

test('a borrow is requested and approved', async ({ openApp, town }) => {
  await createVan(town);
  const owner = await openApp('owner', '/sharing');
  const manager = await openApp('manager', '/borrows');

  await openBorrowForm(owner);
  await owner.pressButton('Send request');
  await expect(owner.getText('Awaiting approval')).toBeVisible();

  await manager.pressButton(/Electric van.*Olena Koval/);
  await manager.pressButton('Approve');
  await expect(owner.getText('Approved')).toBeVisible();
});

test('a borrow that has begun is returned', async ({ openApp, town }) => {
  const itemId = await createVan(town);
  const interval = { start: moment().toISOString(), end: moment().add(2, 'hours').toISOString() };
  const borrow = await town.callApi('owner', 'POST', '/borrows', { itemId, ...interval });
  await town.callApi('manager', 'PUT', `/borrows/${borrow.id}/status`, { status: 'approved' });
  const owner = await openApp('owner', `/borrows/${borrow.id}`);
  const manager = await openApp('manager', `/borrows/${borrow.id}`);

  await manager.pressButton('Mark returned');
  await manager.pressDialogButton('Mark returned');
  await expect(owner.getButton(/Electric van.*Returned/)).toBeVisible();
});

test('a resident sees an item that a manager adds', async ({ openApp }) => {
  const owner = await openApp('owner', '/sharing');
  const manager = await openApp('manager', '/sharing/new');

  await manager.getInput('Name').fill('Hedge trimmer');
  await manager.pressButton('Attach');
  await manager.pickFiles('Choose from gallery', [createPhoto('trimmer.png')]);
  await manager.pressButton('Save');

  await expect(owner.getButton(/Hedge trimmer.*Free now/)).toBeVisible();
});
