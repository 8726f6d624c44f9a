import { defineScreenshots } from '../support/screenshots';
import type { Town } from '../support/town';

async function createRequestPath(town: Town): Promise<string> {
  const fields = { houseId: town.houseIds['12'], guestName: 'Nova Poshta', plate: 'AA 0935 TX' };
  return `/entry-requests/${(await town.callApi('guard', 'POST', '/entry-requests', fields)).id}`;
}

defineScreenshots('entryRequests', [
  { name: 'form', login: 'guard', path: '/entry-requests/new' },
  {
    name: 'unanswered',
    login: 'guard',
    path: createRequestPath,
    // Offline, the call is offered at once.
    async prepare({ phone, texts }) {
      await phone.getButton(texts.entryRequests.cancel.action).waitFor();
      await phone.setOffline(true);
    },
  },
  {
    name: 'approved',
    login: 'guard',
    async path(town) {
      const path = await createRequestPath(town);
      await town.callApi('owner', 'PUT', `${path}/decision`, { approved: true });
      return path;
    },
  },
  { name: 'household', login: 'owner', path: createRequestPath },
  {
    name: 'prompt',
    login: 'owner',
    async path(town) {
      await createRequestPath(town);
      return '/';
    },
    // A trial click waits until the button is enabled.
    prepare: ({ phone, texts }) =>
      phone.getButton(texts.entryRequests.approve).click({ trial: true }),
  },
]);
