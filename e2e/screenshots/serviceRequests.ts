import { createPhoto } from '../support/fixtures';
import { defineScreenshots, openFirstItem, type SceneContext } from '../support/screenshots';
import type { Login, Town } from '../support/town';

function openRequest(login: Login, status: string) {
  return openFirstItem(login, `/requests?status=${status}`, (id) => `/requests/${id}`);
}

async function closeWaitingRequest(town: Town): Promise<void> {
  const path = await openRequest('owner', 'waiting_resident')(town);
  await town.callApi('manager', 'PUT', `${path}/status`, { status: 'closed' });
}

async function selectMenuItem({ phone, texts }: SceneContext, label: string): Promise<void> {
  await phone.pressButton(texts.common.actions);
  await phone.pressButton(label);
}

defineScreenshots('serviceRequests', [
  { name: 'list', login: 'owner', path: '/requests', states: ['loading', 'error', 'empty'] },
  { name: 'queue', login: 'manager', path: '/requests', states: ['empty'] },
  {
    name: 'new',
    login: 'owner',
    path: '/requests/new',
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.files.attach);
      await phone.pickFiles(texts.files.choosePhotos, [createPhoto('gate.png')]);
    },
  },
  {
    name: 'chat',
    login: 'owner',
    path: openRequest('owner', 'in_progress'),
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'chat-failed',
    login: 'owner',
    path: openRequest('owner', 'waiting_resident'),
    async prepare({ phone, town, texts }) {
      const { chat } = texts.serviceRequests;
      await phone.setOffline(true);
      await phone.getInput(chat.message).fill(texts.common.tomorrow);
      await phone.pressButton(texts.common.send);
      await closeWaitingRequest(town);
      await phone.setOffline(false);
      await phone.getButton(chat.discard).waitFor();
      await phone.getText(chat.closed).waitFor();
    },
  },
  {
    name: 'chat-closed-draft',
    login: 'owner',
    path: openRequest('owner', 'waiting_resident'),
    async prepare({ phone, town, texts }) {
      await phone.getInput(texts.serviceRequests.chat.message).fill(texts.common.tomorrow);
      await closeWaitingRequest(town);
      await phone.getText(texts.serviceRequests.chat.closed).waitFor();
    },
  },
  { name: 'chat-resolved', login: 'owner', path: openRequest('owner', 'resolved') },
  {
    name: 'history',
    login: 'owner',
    path: openRequest('owner', 'closed'),
    prepare: (context) => selectMenuItem(context, context.texts.serviceRequests.details),
  },
  {
    name: 'manager-menu',
    login: 'manager',
    path: openRequest('manager', 'new'),
    prepare: ({ phone, texts }) => phone.pressButton(texts.common.actions),
  },
  {
    name: 'assignee',
    login: 'manager',
    path: openRequest('manager', 'in_progress'),
    prepare: (context) => selectMenuItem(context, context.texts.serviceRequests.actions.assign),
  },
]);
