import { defineScreenshots, type SceneContext } from '../support/screenshots';
import { readSignInCode } from '../support/town';

async function requestCode({ phone, town, texts }: SceneContext): Promise<string> {
  const email = `taras@${town.emailDomain}`;
  await phone.getInput(texts.accounts.email.label).fill(email);
  await phone.pressButton(texts.accounts.email.submit);
  return readSignInCode(phone.page.request, email);
}

defineScreenshots('accounts', [
  { name: 'welcome', login: null, path: '/' },
  { name: 'email', login: null, path: '/sign-in' },
  {
    name: 'code',
    login: null,
    path: '/sign-in',
    async prepare(context) {
      await requestCode(context);
      await context.phone.getInput(context.texts.accounts.code.label).fill('4829');
    },
  },
  {
    name: 'invite-code',
    login: null,
    path: '/join?code=K7MQ2XHD',
    async prepare(context) {
      const code = await requestCode(context);
      await context.phone.getInput(context.texts.accounts.code.label).fill(code);
      await context.phone.getInput(context.texts.accounts.join.code).waitFor();
    },
  },
  { name: 'more', login: 'owner', path: '/more' },
  {
    name: 'more-account',
    login: 'manager',
    path: '/more',
    prepare: ({ phone }) => phone.getText(/^Sadyba \d/).scrollIntoViewIfNeeded(),
  },
  { name: 'more-guard', login: 'guard', path: '/more' },
  { name: 'profile', login: 'owner', path: '/profile' },
  { name: 'inbox', login: 'owner', path: '/notifications', states: ['empty', 'loading', 'error'] },
  { name: 'notification-settings', login: 'owner', path: '/notification-settings' },
  { name: 'more-manager', login: 'manager', path: '/more' },
  { name: 'more-member', login: 'resident', path: '/more' },
  { name: 'profile-manager', login: 'manager', path: '/profile' },
  { name: 'profile-guard', login: 'guard', path: '/profile' },
  { name: 'inbox-manager', login: 'manager', path: '/notifications' },
  { name: 'inbox-guard', login: 'guard', path: '/notifications' },
  { name: 'notification-settings-manager', login: 'manager', path: '/notification-settings' },
  { name: 'notification-settings-guard', login: 'guard', path: '/notification-settings' },
  { name: 'not-found', login: 'owner', path: '/no-such-screen' },
]);
