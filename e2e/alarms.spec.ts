import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { replaceHomeResponse } from './support/responses';
import { controlStandIn } from './support/standIns';

test.use({ townOptions: { language: 'en', features: ['alarms'] } });

function getHeading(phone: Phone, name: string) {
  return phone.page.getByRole('heading', { name, exact: true });
}

test(
  'arming times out on a silent hub and leaves the mode unchanged',
  { tag: '@acceptance' },
  async ({ openApp, town }) => {
    await town.callApi('owner', 'POST', '/alarm/command', { mode: 'disarmed' });
    await controlStandIn(`/hub-gateway/${town.id}/behaviour`, { behaviour: 'silent' });
    const phone = await openApp('owner', '/security');
    await expect(getHeading(phone, 'Disarmed')).toBeVisible();

    const startedAt = Date.now();
    await phone.pressButton('Arm');
    await expect(getHeading(phone, 'Sending…')).toBeVisible();

    await expect(phone.getText('Hub did not respond')).toBeVisible({ timeout: 40_000 });
    expect(Date.now() - startedAt).toBeGreaterThanOrEqual(15_000);
    await expect(getHeading(phone, 'Disarmed')).toBeVisible();
  },
);

test('a confirmed command reaches another member’s phone', async ({ openApp }) => {
  const owner = await openApp('owner', '/security');
  const resident = await openApp('resident', '/security');

  await owner.pressButton('Night');

  await expect(getHeading(resident, 'Night mode')).toBeVisible();
});

test('a panic raised offline survives a restart and gets a response', async ({ openApp }) => {
  const guard = await openApp('guard', '/more');
  const resident = await openApp('owner', '/security');
  await expect(getHeading(resident, 'Armed')).toBeVisible();
  await resident.setOffline(true);
  await expect(getHeading(resident, 'State unknown')).toBeVisible();

  await resident.getButton('Panic').hover();
  await resident.page.mouse.down();
  await expect(resident.getText('Not sent yet')).toBeVisible();
  await resident.page.mouse.up();
  await resident.restartApp('/security');
  await expect(resident.getText('Not sent yet')).toBeVisible();
  await expect(resident.getButton('Guard desk')).toBeVisible();

  await resident.setOffline(false);
  await expect(resident.getText('Received')).toBeVisible();
  await expect(guard.page.getByRole('alertdialog')).toContainText('Panic · House 12');
  await expect.poll(() => guard.deviceCalls).toContain('siren on');

  await guard.pressButton('Responding');
  await expect(resident.getText('Guard is responding')).toBeVisible();
  await expect.poll(() => guard.deviceCalls).toContain('siren off');
});

test('a false alarm stays open until a guard resolves it', async ({ openApp, town }) => {
  await controlStandIn(`/hub-gateway/${town.id}/reports`, { houseNumber: '12', type: 'alarm' });
  const resident = await openApp('owner', '/security');
  await resident.pressButton('It’s a false alarm');
  await resident.pressButton('Report false alarm');
  await expect(resident.getText(/It stays open/)).toBeVisible();

  const guard = await openApp('guard', '/alarms');
  await guard.page.getByRole('alertdialog').getByRole('button', { name: 'Responding' }).click();
  await guard.pressButton('Resolve');
  await guard.getInput('What happened').fill('All doors are locked.');
  await guard.pressButton('Mark resolved');

  await expect(guard.getText('All quiet')).toBeVisible();
  await expect(resident.getText(/It stays open/)).toBeHidden();
});

test('three offline presses and a false alarm make one flagged incident', async ({
  openApp,
  town,
}) => {
  const resident = await openApp('owner', '/security');
  await expect(getHeading(resident, 'Armed')).toBeVisible();
  await resident.setOffline(true);
  for (let pressCount = 0; pressCount < 3; pressCount += 1) {
    await resident.pressButton('Panic');
    await resident.pressButton('Send panic alert');
  }
  await resident.pressButton('It’s a false alarm');
  await resident.pressButton('Report false alarm');

  await resident.setOffline(false);

  await expect(resident.getText(/It stays open/)).toBeVisible();
  expect(await town.listItems('guard', '/security/open-incidents')).toHaveLength(1);
});

test('a Home that crashed works again after a restart', async ({ openApp }) => {
  const resident = await openApp('owner', '/security');
  await replaceHomeResponse(resident.page);
  await resident.restartApp('/');
  await expect(getHeading(resident, 'This screen couldn’t open')).toBeVisible();
  await resident.selectTab('Bookings');
  await expect(getHeading(resident, 'Bookings')).toBeVisible();

  await resident.setOffline(true);
  await resident.restartApp('/');

  await expect(resident.getText(/offline/i).first()).toBeVisible();
  await expect(getHeading(resident, 'This screen couldn’t open')).toBeHidden();
});

test('a manager connects a hub, and its fire alarm reaches the guard', async ({
  openApp,
  town,
}) => {
  const manager = await openApp('manager', `/houses/${town.houseIds['14']}`);
  await manager.pressButton(/Alarm hub/);
  await manager.pressButton('Connect a hub');
  await expect(manager.page.getByText(/^[0-9A-F]{16}$/)).toBeVisible();
  const guard = await openApp('guard', '/more');

  await controlStandIn(`/sia-hub/${town.id}/frames`, { houseNumber: '14', code: 'FA', zone: 3 });

  await expect(getHeading(manager, 'Connected')).toBeVisible();
  const alert = guard.page.getByRole('alertdialog');
  await expect(alert).toContainText('Fire · House 14');
  await expect(alert).toContainText('Zone 3');
  await expect(alert).toContainText('The security company has it');
});
