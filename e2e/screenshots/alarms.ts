import { expect } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';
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

defineScreenshots('alarms', [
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
  { name: 'incident-manager', login: 'manager', path: openAcknowledgedPanic },
  { name: 'offline-hubs-manager', login: 'manager', path: '/incidents/offline-hubs' },
]);
