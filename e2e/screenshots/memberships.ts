import { defineScreenshots, type SceneContext } from '../support/screenshots';

async function openSwitcher({ phone, texts }: SceneContext): Promise<void> {
  await phone.pressButton(new RegExp(`^${texts.accounts.memberships.switch}`));
}

defineScreenshots('memberships', [
  { name: 'home', login: 'twohouses', path: '/' },
  { name: 'switcher', login: 'twohouses', path: '/', prepare: openSwitcher },
  { name: 'panic', login: 'liveinguard', path: '/security' },
  { name: 'list', login: 'twotowns', path: '/memberships', states: ['error'] },
  { name: 'add', login: 'owner', path: '/join?code=K7MQ2XHD' },
  { name: 'change-email', login: 'owner', path: '/change-email' },
  {
    name: 'tenant-invite',
    login: 'owner',
    path: '/household',
    prepare: ({ phone, texts }) => phone.pressButton(texts.accounts.tenant.invite),
  },
  {
    name: 'access-ended',
    login: 'resident',
    path: '/more',
    async prepare({ phone, town, texts }) {
      await town.callApi('owner', 'DELETE', `/members/${town.logins.resident.id}`);
      await phone.getText(texts.accounts.accessEnded.title).waitFor();
    },
  },
]);
