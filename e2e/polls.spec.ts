import { expect, test } from './support/fixtures';
import type { Town } from './support/town';
import type { PollResponse } from '../src/http/generated/api.schemas';

const WEEK_MS = 7 * 24 * 3_600_000;

test.use({ townOptions: { language: 'en', features: [] } });

function createOpenPoll(town: Town, settings: { perHouse?: boolean; liveResults?: boolean }) {
  return town.callApi<PollResponse>('manager', 'POST', '/polls', {
    question: 'What should we build?',
    options: [{ label: 'A playground' }, { label: 'A pier' }],
    closesAt: new Date(Date.now() + WEEK_MS).toISOString(),
    status: 'open',
    ...settings,
  });
}

test(
  'only the owner votes in a per-house poll, and a changed vote counts once',
  { tag: '@acceptance' },
  async ({ openApp, town }) => {
    const poll = await createOpenPoll(town, { perHouse: true, liveResults: true });
    const member = await openApp('resident', `/polls/${poll.id}`);
    await expect(member.getButton('Vote')).toBeDisabled();
    await expect(member.getText('Only the owner votes for the house in this poll.')).toBeVisible();

    const owner = await openApp('owner', `/polls/${poll.id}`);
    await owner.selectChoice(/A playground/);
    await owner.pressButton('Vote');
    await owner.pressButton('Change vote');
    await owner.selectChoice(/A pier/);
    await owner.pressButton('Save new vote');
    await expect(owner.getButton('Change vote')).toBeVisible();

    expect(await town.callApi('manager', 'GET', `/polls/${poll.id}`)).toMatchObject({
      voteCount: 1,
      options: [{ voteCount: 0 }, { voteCount: 1 }],
    });
  },
);

test('a draft reaches residents once the manager opens it', async ({ openApp }) => {
  const resident = await openApp('resident', '/polls');
  const manager = await openApp('manager', '/polls');

  await manager.pressButton('Create poll');
  await manager.getInput('Question').fill('Which trees?');
  await manager.getInput('Option 1').fill('Lindens');
  await manager.getInput('Option 2').fill('Maples');
  await manager.pressButton('Save draft');
  await expect(manager.getButton('Open voting')).toBeVisible();
  await expect(resident.getText('No open polls')).toBeVisible();
  await manager.pressButton('Open voting');
  await manager.pressButton('Open and notify');

  await expect(resident.getButton(/Which trees\?.*Waiting for your vote/)).toBeVisible();
});

test('closing early reveals the hidden result', async ({ openApp, town }) => {
  const poll = await createOpenPoll(town, { liveResults: false });
  await town.callApi('owner', 'PUT', `/polls/${poll.id}/vote`, { optionId: poll.options[1]?.id });
  const owner = await openApp('owner', `/polls/${poll.id}`);
  await expect(owner.getText('Results appear when the poll closes')).toBeVisible();

  const manager = await openApp('manager', `/polls/${poll.id}`);
  await manager.pressButton('Actions');
  await manager.pressButton('Close early');
  await manager.pressButton('Close poll');

  await expect(owner.getText('Result: A pier')).toBeVisible();
  await expect(owner.getText('100%')).toBeVisible();
});
