import { expect, test } from './support/fixtures';

test.use({ townOptions: { language: 'en', features: ['faq'] } });

test(
  'switching the language translates the screens and the FAQ',
  { tag: '@acceptance' },
  async ({ openApp, town }) => {
    await town.callApi('owner', 'PATCH', '/me', { language: 'uk' });
    const phone = await openApp('owner', '/more');
    await phone.pressButton('Питання й відповіді');
    await expect(phone.getText('Коли вивозять сміття?')).toBeVisible();
    await phone.pressButton('Назад');

    await phone.pressButton(/^Мова/);
    await phone.selectChoice('English');

    await phone.pressButton('Questions and answers');
    await phone.pressButton('When is waste collected?');
    await expect(phone.getText(/^On Tuesdays and Saturdays/)).toBeVisible();
    await phone.pressButton('Back');
    for (const tabName of ['Services', 'Security', 'Bookings', 'More', 'Feed']) {
      await phone.selectTab(tabName);
      await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      // The pattern needs 3 letters, since a house number such as 12А has one.
      await expect(phone.getText(/[а-яіїєґ]{3}/i)).toHaveCount(0);
    }
  },
);

test('the FAQ is searchable offline after a cold start', async ({ openApp }) => {
  const phone = await openApp('guard', '/faq');
  await expect(phone.getText('When is waste collected?')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp('/faq');
  await phone.getInput('Search questions').fill('DOG');

  await expect(phone.getText('Where can I walk my dog?')).toBeVisible();
  await expect(phone.getText('When is waste collected?')).toBeHidden();
});

test('a question written in one language is shown in the other', async ({ openApp }) => {
  const manager = await openApp('manager', '/faq');

  await manager.pressButton('New question');
  await manager.getInput('Question in Ukrainian').fill('Де купити дрова?');
  await manager.getInput('Answer in Ukrainian').fill('Біля воріт.');
  await manager.pressButton('Save');

  await expect(manager.getButton(/Де купити дрова\?.*Not translated/)).toBeVisible();
});

test('a manager changes the order of the questions', async ({ openApp }) => {
  const manager = await openApp('manager', '/faq');

  await manager.pressButton('Change order');
  await manager.pressButton('Move up: When is waste collected?');
  await manager.pressButton('Save');
  await expect(manager.getText('Saved')).toBeVisible();

  const guard = await openApp('guard', '/faq');
  await expect(guard.getButton(/\?$/).first()).toHaveText('When is waste collected?');
});
