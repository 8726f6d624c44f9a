import { expect, test } from './support/fixtures';

const SERVICE = { category: 'Garden', name: 'Lawn mowing', price: 18_000, unit: 'per hour' };

test.use({ townOptions: { language: 'en', features: [] } });

test('a resident orders a service and a manager completes it', async ({ openApp, town }) => {
  await town.callApi('manager', 'POST', '/service-items', SERVICE);
  const manager = await openApp('manager', '/orders');
  const owner = await openApp('owner', '/services');

  await owner.pressButton(/Lawn mowing/);
  await owner.page.getByRole('combobox').selectOption({ label: '14:00' });
  await owner.getInput('Comment').fill('Behind the house');
  await owner.pressButton('Place order');

  await manager.pressButton(/Lawn mowing 14:00 · House 12/);
  await expect(manager.getText('Behind the house')).toBeVisible();
  await manager.pressButton('Confirm');
  await expect(owner.getText('Confirmed')).toBeVisible();
  await manager.pressButton('Mark as done');
  await manager.pressButton('Charge the house’s account');

  await expect(owner.getText('Done')).toBeVisible();
  await expect(owner.getText('Charged to the house’s account')).toBeVisible();
});

test('a cancelled order moves to Past', async ({ openApp, town }) => {
  const service = await town.callApi('manager', 'POST', '/service-items', SERVICE);
  const slotStart = new Date(Date.now() + 48 * 60 * 60 * 1000).toISOString();
  await town.callApi('owner', 'POST', '/service-orders', { serviceId: service.id, slotStart });
  const phone = await openApp('resident', '/orders');

  await phone.pressButton(/Lawn mowing/);
  await phone.pressButton('Cancel order');
  await phone.pressButton('Yes, cancel it');
  await expect(phone.getText('Cancelled')).toBeVisible();
  await phone.pressButton('Back');
  await phone.selectTab('Past');

  await expect(phone.getButton(/Lawn mowing.*Cancelled/)).toBeVisible();
});

test('a service that a manager adds is offered to residents', async ({ openApp }) => {
  const manager = await openApp('manager', '/catalogue');

  await manager.pressButton('Add a service');
  await manager.getInput('Name').fill('Snow clearing');
  await manager.getInput('Category').fill('Yard');
  await manager.getInput('Price').fill('250,5');
  await manager.pressButton('Save');
  await expect(manager.getButton(/Snow clearing/)).toBeVisible();

  const owner = await openApp('owner', '/services');
  await expect(owner.getButton(/Snow clearing 250,50/)).toBeVisible();
});
