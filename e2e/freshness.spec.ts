import { expect, test } from './support/fixtures';
import type { Town } from './support/town';
import type { PollResponse } from '../src/http/generated/api.schemas';

const HOUR_MS = 3_600_000;
// Longer than the delay of the refetch that follows a change.
const EXPIRY_DELAY_MS = 12_000;

test.use({ townOptions: { language: 'en', features: [] } });

function getInstantAfter(delayMs: number): string {
  return new Date(Date.now() + delayMs).toISOString();
}

function createEvent(town: Town) {
  return town.callApi('manager', 'POST', '/events', {
    title: 'Fair',
    category: 'holiday',
    place: 'Lake',
    startsAt: getInstantAfter(HOUR_MS),
    endsAt: getInstantAfter(2 * HOUR_MS),
  });
}

function createPoll(town: Town) {
  return town.callApi<PollResponse>('manager', 'POST', '/polls', {
    question: 'What should we build?',
    options: [{ label: 'A playground' }, { label: 'A pier' }],
    closesAt: getInstantAfter(HOUR_MS),
    status: 'open',
  });
}

test('Home follows the attendance of the next event', async ({ openApp, town }) => {
  const event = await createEvent(town);
  await town.callApi('owner', 'PUT', `/events/${event.id}/attendance`, { going: true });
  const owner = await openApp('owner');
  await expect(owner.getText(/1 going/)).toBeVisible();

  const neighbour = await openApp('neighbour', `/events/${event.id}`);
  await neighbour.pressButton('I’m going');

  await expect(owner.getText(/2 going/)).toBeVisible();
});

test('an event stops offering Going when it ends', async ({ openApp, town }) => {
  const event = await createEvent(town);
  const owner = await openApp('owner', `/events/${event.id}`, (page) => page.clock.install());
  await expect(owner.getButton('I’m going')).toBeVisible();

  await owner.page.clock.fastForward(3 * HOUR_MS);

  await expect(owner.getText('Ended')).toBeVisible();
  await expect(owner.getButton('I’m going')).toBeHidden();
});

test('the manager’s poll follows the votes', async ({ openApp, town }) => {
  const poll = await createPoll(town);
  const manager = await openApp('manager', `/polls/${poll.id}`);
  await expect(manager.getText(/^0 of \d+ residents/)).toBeVisible();

  const owner = await openApp('owner', `/polls/${poll.id}`);
  await owner.selectChoice(/A pier/);
  await owner.pressButton('Vote');

  await expect(manager.getText(/^1 of \d+ residents/)).toBeVisible();
});

test('a poll shows its result at its closing time', async ({ openApp, town }) => {
  const poll = await createPoll(town);
  await town.callApi('owner', 'PUT', `/polls/${poll.id}/vote`, { optionId: poll.options[1]?.id });
  const owner = await openApp('owner', `/polls/${poll.id}`);
  await expect(owner.getText('Results appear when the poll closes')).toBeVisible();

  const closesAt = getInstantAfter(EXPIRY_DELAY_MS);
  await town.callApi('manager', 'PATCH', `/polls/${poll.id}`, { closesAt });

  await expect(owner.getText('Result: A pier')).toBeVisible({ timeout: 3 * EXPIRY_DELAY_MS });
});

test('a new guard desk phone reaches an open app', async ({ openApp, town }) => {
  await town.callApi('manager', 'PATCH', '/town', { guardPhone: '+380 67 111 11 11' });
  const owner = await openApp('owner', '/contacts');
  await expect(owner.getText('+380 67 111 11 11')).toBeVisible();

  await town.callApi('manager', 'PATCH', '/town', { guardPhone: '+380 67 222 22 22' });

  await expect(owner.getText('+380 67 222 22 22')).toBeVisible();
});

test('a new house number reaches an open app', async ({ openApp, town }) => {
  const owner = await openApp('owner');
  await expect(owner.getText(/House 12/)).toBeVisible();

  await town.callApi('manager', 'PATCH', `/houses/${town.houseIds['12']}`, { number: '112' });

  await expect(owner.getText(/House 112/)).toBeVisible();
});

test('a new camera reaches an open app', async ({ openApp, town }) => {
  const camera = { zone: 'entrance', name: 'Main gate', streamName: 'main-gate' };
  await town.callApi('manager', 'POST', '/cameras', camera);
  const guard = await openApp('guard', '/surveillance');
  await expect(guard.getText('Main gate')).toBeVisible();

  await town.callApi('manager', 'POST', '/cameras', { ...camera, name: 'Pier', streamName: 'p' });

  await expect(guard.getText('Pier')).toBeVisible();
});

test('a changed question reaches an open FAQ', async ({ openApp, town }) => {
  const item = await town.callApi('manager', 'POST', '/faq', {
    question: { uk: 'Де паркуватися?', en: 'Where do I park?' },
    answer: { uk: 'Біля воріт.', en: 'By the gate.' },
  });
  const owner = await openApp('owner', '/faq');
  await expect(owner.getText('Where do I park?')).toBeVisible();

  await town.callApi('manager', 'PATCH', `/faq/${item.id}`, {
    question: { en: 'Where do guests park?' },
  });

  await expect(owner.getText('Where do guests park?')).toBeVisible();
});

test('a hidden post leaves an open inbox', async ({ openApp, town }) => {
  const post = await town.callApi('neighbour', 'POST', '/posts', { title: 'Fences', body: 'Buy.' });
  await town.callApi('owner', 'POST', `/posts/${post.id}/comments`, { text: 'No adverts' });
  const author = await openApp('neighbour', '/notifications');
  await expect(author.getText('New comment on your post')).toBeVisible();

  await town.callApi('manager', 'PATCH', `/posts/${post.id}`, { hidden: true });

  await expect(author.getText('New comment on your post')).toBeHidden();
});

test('the accountant’s register follows a house’s members', async ({ openApp, town }) => {
  const accountant = await openApp('accountant', '/register');
  await expect(accountant.getButton(/^House 12.*2 people/)).toBeVisible();

  await town.callApi('owner', 'DELETE', `/members/${town.logins.resident.id}`);

  await expect(accountant.getButton(/^House 12.*1 person/)).toBeVisible();
});
