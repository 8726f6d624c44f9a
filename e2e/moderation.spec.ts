import { expect, test } from './support/fixtures';

const POST = { title: 'Fences, 20% off', body: 'This month only.' };

test.use({ townOptions: { language: 'en', features: [] } });

test('a reported comment is hidden from the queue', async ({ openApp, town }) => {
  const post = await town.callApi('manager', 'POST', '/posts', { title: 'Fair', body: 'Sunday.' });
  await town.callApi('neighbour', 'POST', `/posts/${post.id}/comments`, { text: 'Buy my fences' });
  const manager = await openApp('manager', '/reports');
  const reporter = await openApp('owner', `/posts/${post.id}`);

  await reporter.pressButton('Actions for the comment by Mariana Savchuk');
  await reporter.pressButton('Report');
  await reporter.getInput('Details (optional)').fill('An advert');
  await reporter.pressButton('Send report');

  await expect(manager.getText('An advert')).toBeVisible();
  await manager.pressButton('Hide');
  await manager.pressButton('Hide from residents');

  await expect(manager.getText('Nothing to review')).toBeVisible();
  await expect(reporter.getText('Buy my fences')).toBeHidden();
});

test('a blocked author leaves the feed until they are unblocked', async ({ openApp, town }) => {
  await town.callApi('neighbour', 'POST', '/posts', POST);
  const phone = await openApp('owner');

  await phone.pressButton(/Fences, 20% off/);
  await phone.pressButton('Actions');
  await phone.pressButton('Block author');
  await phone.pressButton('Block');
  await expect(phone.getText('No news yet')).toBeVisible();

  await phone.selectTab('More');
  await phone.pressButton('Blocked authors');
  await phone.pressButton('Unblock');
  await expect(phone.getText('Nobody is blocked')).toBeVisible();
  await phone.pressButton('Back');
  await phone.selectTab('Feed');

  await expect(phone.getText(POST.title)).toBeVisible();
});
