import { expect } from '../support/fixtures';
import { replaceHomeResponse, requireAppUpdate } from '../support/responses';
import { defineScreenshots, type SceneContext } from '../support/screenshots';
import { controlStandIn } from '../support/standIns';
import type { Town } from '../support/town';

function createPanic(town: Town) {
  return town.callApi('owner', 'POST', '/security/panic', {});
}

async function createAcknowledgedPanic(town: Town): Promise<string> {
  const { id } = await createPanic(town);
  await town.callApi('guard', 'POST', `/security/events/${id}/acknowledge`);
  return id;
}

/** Returns a `path` that runs `setUp` first. */
function openAfter(setUp: (town: Town) => Promise<unknown>, path: string) {
  return async (town: Town) => {
    await setUp(town);
    return path;
  };
}

async function openAcknowledgedPanic(town: Town): Promise<string> {
  return `/incidents/${await createAcknowledgedPanic(town)}`;
}

async function showUpdateScreen({ phone, texts }: SceneContext): Promise<void> {
  await requireAppUpdate(phone.page);
  await phone.restartApp();
  await phone.getText(texts.common.update.title).waitFor();
}

async function sendSiaCodes(town: Town, codes: string[]): Promise<void> {
  await town.callApi('manager', 'POST', `/houses/${town.houseIds['14']}/sia-account`);
  for (const code of codes) {
    await controlStandIn(`/sia-hub/${town.id}/frames`, { houseNumber: '14', code, zone: 3 });
  }
}

defineScreenshots('alarms', [
  {
    name: 'sia-key',
    login: 'manager',
    path: (town) => `/houses/${town.houseIds['14']}/hub`,
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.alarms.link.connect);
      await phone.getText(texts.alarms.link.keyShownOnce).waitFor();
    },
  },
  {
    name: 'sia-household',
    login: 'neighbour',
    path: openAfter((town) => sendSiaCodes(town, ['CL', 'WA']), '/security'),
  },
  {
    name: 'sia-guard',
    login: 'guard',
    path: openAfter((town) => sendSiaCodes(town, ['FA', 'HA']), '/alarms'),
  },
  {
    name: 'security',
    login: 'owner',
    path: '/security',
    states: ['loading', 'offline', 'error', 'empty'],
  },
  { name: 'no-hub', login: 'neighbour', path: '/security' },
  {
    name: 'hub-refusal',
    login: 'owner',
    path: '/security',
    async prepare({ phone, town, texts }) {
      await controlStandIn(`/hub-gateway/${town.id}/behaviour`, { behaviour: 'refusing' });
      await phone.pressButton(texts.alarms.commands.night);
      await phone.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'panic-queued',
    login: 'owner',
    path: '/security',
    async prepare({ phone, texts }) {
      await phone.setOffline(true);
      // The card is inserted above the button, so a scrolled list must return to its top.
      await phone
        .getButton(texts.alarms.panic.title)
        .evaluate((button) => button.scrollIntoView({ block: 'start' }));
      await phone.pressButton(texts.alarms.panic.title);
      await phone.pressButton(texts.alarms.panic.confirm);
      await expect(phone.getText(texts.alarms.progress.queued)).toBeInViewport();
      await phone.page.getByText(texts.alarms.panic.sending).waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'panic-acknowledged',
    login: 'owner',
    path: openAfter(createAcknowledgedPanic, '/security'),
  },
  { name: 'incident-household', login: 'owner', path: openAcknowledgedPanic },
  { name: 'incident-guard', login: 'guard', path: openAcknowledgedPanic },
  { name: 'manager', login: 'manager', path: openAfter(createPanic, '/security') },
  { name: 'guard', login: 'guard', path: '/alarms', states: ['loading', 'offline', 'error'] },
  { name: 'interruption', login: 'guard', path: openAfter(createPanic, '/more') },
  {
    name: 'resolution',
    login: 'guard',
    path: openAfter(createAcknowledgedPanic, '/alarms'),
    prepare: ({ phone, texts }) => phone.pressButton(texts.alarms.desk.resolve),
  },
  { name: 'offline-hubs', login: 'guard', path: '/incidents/offline-hubs', states: ['empty'] },
  {
    name: 'second-panic',
    login: 'guard',
    async path(town) {
      await createPanic(town);
      await createPanic(town);
      await town.callApi('neighbour', 'POST', '/security/panic', {});
      return '/more';
    },
    async prepare({ phone, texts }) {
      const name = new RegExp(`${texts.alarms.types.panic} .*\\s12`);
      await phone.page.getByRole('alertdialog').getByRole('button', { name }).click();
      await phone.getText(texts.alarms.desk.stillUnanswered).waitFor();
    },
  },
  {
    name: 'walk-in-during-panic',
    login: 'owner',
    path: openAfter(createPanic, '/security'),
    async prepare({ phone, town, texts }) {
      const houseId = town.houseIds['12'];
      await town.callApi('guard', 'POST', '/entry-requests', { houseId, guestName: 'Nova Poshta' });
      await phone.getText(texts.entryRequests.prompt).waitFor();
      await phone.getText(texts.alarms.progress.open).click({ trial: true });
    },
  },
  {
    name: 'offline-hubs-checked',
    login: 'guard',
    path: openAfter(
      (town) =>
        town.callApi('guard', 'POST', '/security/offline-hubs/resolve', { note: 'Power cut' }),
      '/incidents/offline-hubs',
    ),
  },
  { name: 'update-household', login: 'owner', path: '/more', prepare: showUpdateScreen },
  {
    name: 'update-guard',
    login: 'guard',
    path: openAfter(createAcknowledgedPanic, '/more'),
    prepare: showUpdateScreen,
  },
  {
    name: 'screen-crash',
    login: 'owner',
    path: '/more',
    async prepare({ phone, texts }) {
      await replaceHomeResponse(phone.page);
      await phone.restartApp();
      await phone.getText(texts.common.screenCrash.title).waitFor();
    },
  },
  { name: 'incident-manager', login: 'manager', path: openAcknowledgedPanic },
  { name: 'offline-hubs-manager', login: 'manager', path: '/incidents/offline-hubs' },
]);
