import { expect, test } from './support/fixtures';

test.use({ townOptions: { language: 'en', features: ['town_documents', 'contacts'] } });

const PDF = {
  name: 'Parking.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

test('a document that a manager adds reaches residents', async ({ openApp }) => {
  const manager = await openApp('manager', '/documents');
  await manager.pressButton('Add a document');
  await manager.pressButton('Attach');
  await manager.pickFiles('Choose a PDF', [PDF]);
  await manager.getInput('Title').fill('Parking rules');
  await manager.pressButton('Save');
  await expect(manager.getButton(/^Parking rules/)).toBeVisible();

  const neighbour = await openApp('neighbour', '/services');
  await neighbour.pressButton('Documents');

  await expect(neighbour.getButton(/^Parking rules/)).toBeVisible();
  await expect(neighbour.getText('Service contract')).toBeHidden();
});

test('a document that was opened once opens offline', async ({ openApp }) => {
  const phone = await openApp('owner', '/documents');
  await phone.pressButton(/^Service contract/);
  await phone.pressButton('Open');
  await expect(phone.getButton('Share')).toBeVisible();
  await phone.pressButton('Back');

  await phone.setOffline(true);
  await phone.pressButton('Open');

  await expect(phone.getButton('Share')).toBeVisible();
});

test('contacts open offline after a cold start', async ({ openApp }) => {
  const phone = await openApp('guard', '/more');
  await phone.pressButton(/^Contacts/);
  await expect(phone.getText('Vasyl, plumber')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp('/contacts');

  await expect(phone.getButton(/^Vasyl, plumber/)).toBeEnabled();
});

test('opening an outage from the list reads its notification', async ({ openApp, town }) => {
  await town.callApi('manager', 'POST', '/outages', { kind: 'power' });
  const phone = await openApp('owner', '/outages');

  await phone.pressButton(/^Power outage/);

  await expect
    .poll(() => town.listItems('owner', '/notifications'))
    .toMatchObject([{ isRead: true }]);
});

test('a toast stands above the footer without covering its button', async ({ openApp }) => {
  const phone = await openApp('manager', '/documents/new');

  await phone.pressButton('Save');

  const button = await phone.getButton('Save').boundingBox();
  const toast = phone.page.getByRole('alert').filter({ hasText: /^Check/ });
  const getGap = async () => {
    const box = await toast.boundingBox();
    return box && button ? button.y - box.y - box.height : -1;
  };
  await expect.poll(getGap).toBeGreaterThan(0);
  expect(await getGap()).toBeLessThan(40);
});
