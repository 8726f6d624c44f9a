import { expect, test } from './support/fixtures';

test.use({ townOptions: { language: 'en', features: [] } });

test('an event is published, attended and cancelled', async ({ openApp }) => {
  const resident = await openApp('resident');
  const manager = await openApp('manager', '/events');

  await manager.pressButton('Create event');
  await manager.getInput('Title').fill('Autumn fair');
  await manager.selectChoice('Holiday');
  await manager.getInput('Place').fill('By the pier');
  await manager.pressButton('Publish');

  await resident.pressButton(/Autumn fair.*18:00/);
  await resident.pressButton('I’m going');
  await expect(resident.getText('1 going')).toBeVisible();

  await manager.pressButton(/Autumn fair/);
  await manager.pressButton('Actions');
  await manager.pressButton('Cancel event');
  await expect(manager.getText('Cancel this event?')).toBeVisible();
  await manager.pressButton('Cancel event');

  await expect(resident.getText('Cancelled')).toBeVisible();
  await expect(resident.getButton('Not going')).toBeHidden();
});
