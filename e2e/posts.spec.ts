import { createPhoto, expect, test } from './support/fixtures';

test.use({ townOptions: { language: 'en', features: [] } });

test(
  "a resident's post with photos appears in the feed until a manager hides it",
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const author = await openApp('resident');
    const neighbour = await openApp('neighbour');
    await neighbour.selectChoice('Residents');

    await author.pressButton('New post');
    await author.getInput('Title').fill('Apples to give away');
    await author.getInput('Text').fill('Two crates by our gate.');
    await author.pressButton('Attach');
    await author.pickFiles('Choose from gallery', [createPhoto('one.png'), createPhoto('two.png')]);
    await author.pressButton('Publish');
    await expect(neighbour.getText('Apples to give away')).toBeVisible();

    const manager = await openApp('manager');
    await manager.pressButton(/Apples to give away/);
    await expect(manager.getText('1 / 2')).toBeVisible();
    await manager.pressButton('Actions');
    await manager.pressButton('Hide from residents');

    await expect(neighbour.getText('No news yet')).toBeVisible();
    await expect(author.getButton(/Hidden.*Apples to give away/)).toBeVisible();
  },
);

test('an edit after a lost reply is offered as a second post', async ({ openApp, town }) => {
  const phone = await openApp('owner', '/posts/new');
  await phone.getInput('Title').fill('Apples');
  await phone.getInput('Text').fill('Two crates by our gate.');
  await phone.pressButton('Attach');
  await phone.pickFiles('Choose from gallery', [createPhoto('crates.png')]);
  await phone.dropNextReply('/posts');
  await phone.pressButton('Publish');
  await expect(phone.getText('No connection. Try again when you’re online.')).toBeVisible();

  await phone.getInput('Title').fill('Apples and pears');
  await phone.pressButton('Publish');
  await phone.pressButton('Send the changed version too, as a new entry');

  await expect
    .poll(() => town.listItems('owner', '/posts'))
    .toMatchObject([
      { title: 'Apples and pears', images: [{ name: expect.stringContaining('crates') }] },
      { title: 'Apples', images: [{ name: expect.stringContaining('crates') }] },
    ]);
});

test('the feed and a post open offline after a cold start', async ({ openApp, town }) => {
  await town.callApi('manager', 'POST', '/posts', { title: 'Water is off', body: 'Until noon.' });
  const phone = await openApp('owner');
  await expect(phone.getText('Water is off')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.pressButton(/Water is off/);

  await expect(phone.page.getByRole('heading', { name: 'Water is off' })).toBeVisible();
  await expect(phone.getText(/You’re offline/).last()).toBeVisible();
});

test('a comment reaches another open screen live', async ({ openApp, town }) => {
  const post = await town.callApi('manager', 'POST', '/posts', { title: 'Fair', body: 'Sunday.' });
  const reader = await openApp('neighbour', `/posts/${post.id}`);
  const writer = await openApp('owner', `/posts/${post.id}`);

  await writer.getInput('Write a comment').fill('We will bring pies');
  await writer.pressButton('Send');

  await expect(reader.getText('We will bring pies')).toBeVisible();
});
