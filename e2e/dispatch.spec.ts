import { expect, test } from './support/fixtures';

const NOTE = 'The key is with the guard';

test.use({ townOptions: { language: 'en', features: [] } });

test('a call becomes a job that a technician finishes and the household rates', async ({
  openApp,
}) => {
  const manager = await openApp('manager', '/requests/new');
  await manager.pressButton(/^House/);
  await manager.page.getByRole('dialog').getByText('House 12', { exact: true }).click();
  await manager.getInput('Caller’s phone').fill('+380501234567');
  await manager.getInput('What happened?').fill('The tap is leaking');
  await manager.pressButton('Send request');
  await manager.pressButton('Assign');
  await manager.selectChoice(/Vasyl Melnyk/);
  await manager.selectTab('Staff note');
  await manager.getInput('Note for staff').fill(NOTE);
  await manager.pressButton('Send');

  const technician = await openApp('technician', '/work');
  await technician.pressButton(/The tap is leaking/);
  await expect(technician.getText(NOTE)).toBeVisible();
  await technician.setOffline(true);
  await technician.pressButton('Finish the job');
  await technician.pressButton('Mark as resolved');
  await technician.setOffline(false);

  const owner = await openApp('owner', '/requests');
  await owner.pressButton(/The tap is leaking/);
  await expect(owner.getText('The work is done.')).toBeVisible();
  await expect(owner.getText(NOTE)).toBeHidden();
  await owner.selectChoice('5 of 5');

  await expect(manager.getText('Residents’ rating')).toBeVisible();
});

test('a request filed from Home opens offline after a restart', async ({ openApp }) => {
  const phone = await openApp('owner', '/');
  await phone.pressButton('Request');
  await phone.getInput('What happened?').fill('The gate is stuck');
  await phone.pressButton('Send request');
  await phone.getInput('Message').waitFor();
  await phone.setOffline(true);
  await phone.getInput('Message').fill('It opened halfway');
  await phone.pressButton('Send');
  await phone.getText('Waiting for a connection').waitFor();

  await phone.restartApp('/requests');
  await phone.pressButton(/The gate is stuck/);

  await expect(phone.getText('It opened halfway')).toBeVisible();
});
