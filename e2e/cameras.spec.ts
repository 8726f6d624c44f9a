import { expect, test } from './support/fixtures';
import { controlStandIn } from './support/standIns';

// The stand-in encodes a scene on first use, and a stall takes 15 s to detect.
const STREAM_TIMEOUT = { timeout: 45_000 };

test.use({ townOptions: { language: 'en', features: ['cameras'] } });

test('a resident plays a stream from the Security tab', async ({ openApp }) => {
  const phone = await openApp('resident', '/security');

  await phone.pressButton(/6 online/);
  await phone.pressButton(/Main gate/);

  await expect(phone.getText('Live')).toBeVisible(STREAM_TIMEOUT);
});

test('a broken stream shows Retry and plays once repaired', async ({ openApp, town }) => {
  const behaviourPath = `/camera-gateway/${town.id}/main-gate/behaviour`;
  await controlStandIn(behaviourPath, { behaviour: 'broken' });
  const phone = await openApp('guard', '/surveillance');

  await phone.pressButton(/No signal.*Main gate/);
  await expect(phone.getButton('Retry')).toBeVisible(STREAM_TIMEOUT);
  await controlStandIn(behaviourPath, { behaviour: 'live' });
  await phone.pressButton('Retry');

  await expect(phone.getText('Live')).toBeVisible(STREAM_TIMEOUT);
});

test('a manager adds a camera and deletes it', async ({ openApp }) => {
  const phone = await openApp('manager', '/cameras');

  await phone.pressButton('Add camera');
  await phone.getInput('Name').fill('Boat pier');
  await phone.getInput('Stream name').fill('lake');
  await phone.pressButton('Save');
  await phone.pressButton(/Boat pier/);
  await phone.pressButton('Actions');
  await phone.pressButton('Delete');
  await phone.pressButton('Delete');

  await expect(phone.getButton(/Main gate/)).toBeVisible();
  await expect(phone.getButton(/Boat pier/)).toBeHidden();
});
