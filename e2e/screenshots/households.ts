import { defineScreenshots, type SceneContext } from '../support/screenshots';
import { API_URL } from '../support/stack';
import { readSignInCode, type Town } from '../support/town';

const HOUSES_CSV =
  'Будинок;Особовий рахунок;Примітка\n12;200012;\n50;200050;Кутовий\n51;200051;\n51;200052;\n';

function openHouse(number: string, suffix = '') {
  return async (town: Town) => `/houses/${town.houseIds[number]}${suffix}`;
}

async function signInOtherDevice({ phone, town }: SceneContext): Promise<void> {
  const { request } = phone.page;
  const { email } = town.logins.owner;
  await request.post(`${API_URL}/auth/request`, { data: { email } });
  const code = await readSignInCode(request, email);
  await request.post(`${API_URL}/auth/verify`, { data: { email, code, deviceName: 'Pixel 9' } });
  await phone.restartApp('/devices');
  await phone.getText(/^Pixel 9/).waitFor();
}

/** Every sample town has houses, so the empty list is a mocked response. */
async function reopenWithoutHouses({ phone, texts }: SceneContext): Promise<void> {
  await phone.page.route(`${API_URL}/houses?*`, (route) =>
    route.fulfill({
      json: { items: [], nextCursor: null },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await phone.restartApp('/houses');
  await phone.getText(texts.households.houses.emptyTitle).waitFor();
}

defineScreenshots('households', [
  { name: 'manage', login: 'manager', path: '/manage' },
  { name: 'houses', login: 'manager', path: '/houses', states: ['loading', 'error', 'offline'] },
  {
    name: 'houses-no-match',
    login: 'manager',
    path: '/houses',
    async prepare({ phone, texts }) {
      await phone.getInput(texts.households.houses.search).fill('999');
      await phone.getText(texts.households.houses.noMatchTitle).waitFor();
    },
  },
  { name: 'no-houses', login: 'manager', path: '/houses', prepare: reopenWithoutHouses },
  {
    name: 'house-picker',
    login: 'manager',
    path: '/bills/new',
    prepare: ({ phone, texts }) =>
      phone.pressButton(`${texts.bills.fields.house}: ${texts.common.choose}`),
  },
  { name: 'house-new', login: 'manager', path: '/houses/new' },
  { name: 'house', login: 'manager', path: openHouse('12'), states: ['loading', 'error'] },
  { name: 'house-unjoined', login: 'manager', path: openHouse('5') },
  { name: 'house-edit', login: 'manager', path: openHouse('12', '/edit') },
  {
    name: 'house-transfer',
    login: 'manager',
    path: openHouse('12'),
    prepare: ({ phone, texts }) => phone.pressButton(new RegExp(texts.households.transfer.label)),
  },
  { name: 'import', login: 'manager', path: '/houses/import' },
  {
    name: 'import-preview',
    login: 'manager',
    path: '/houses/import',
    async prepare({ phone, texts }) {
      const file = { name: 'Будинки.csv', mimeType: 'text/csv', buffer: Buffer.from(HOUSES_CSV) };
      await phone.pickFiles(texts.spreadsheets.chooseFile, [file]);
      await phone.getText(texts.households.import.new).waitFor();
    },
  },
  { name: 'invite-sheet', login: 'manager', path: '/houses/invites' },
  { name: 'staff', login: 'manager', path: '/staff', states: ['loading'] },
  { name: 'town', login: 'manager', path: '/town' },
  { name: 'household', login: 'owner', path: '/household', states: ['offline', 'error'] },
  {
    name: 'invite',
    login: 'owner',
    path: '/household',
    prepare: ({ phone, texts }) => phone.pressButton(texts.households.invites.inviteResident),
  },
  {
    name: 'member-menu',
    login: 'owner',
    path: '/household',
    prepare: ({ phone }) => phone.pressButton(/resident@/),
  },
  { name: 'devices', login: 'owner', path: '/devices', prepare: signInOtherDevice },
  { name: 'delete-account', login: 'owner', path: '/delete-account' },
  {
    name: 'delete-account-refused',
    login: 'manager',
    path: '/delete-account',
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.households.deleteAccount.submit);
      await phone.pressButton(texts.households.deleteAccount.confirm);
    },
  },
  { name: 'rules', login: null, path: '/rules' },
  { name: 'privacy', login: null, path: '/privacy' },
  { name: 'household-member', login: 'resident', path: '/household' },
  { name: 'devices-manager', login: 'manager', path: '/devices' },
  { name: 'devices-guard', login: 'guard', path: '/devices' },
  { name: 'delete-account-guard', login: 'guard', path: '/delete-account' },
]);
