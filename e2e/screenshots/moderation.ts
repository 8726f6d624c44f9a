import { defineScreenshots, openFirstItem } from '../support/screenshots';
import type { Town } from '../support/town';

const residentPostPath = openFirstItem('owner', '/posts?source=residents', (id) => `/posts/${id}`);

async function hideFirstComment(town: Town): Promise<string> {
  const path = await residentPostPath(town);
  const [comment] = await town.listItems('manager', `${path}/comments`);
  await town.callApi('manager', 'PATCH', `${path}/comments/${comment?.id}`, { hidden: true });
  return path;
}

async function blockNeighbour(town: Town): Promise<string> {
  await town.callApi('owner', 'PUT', `/blocked-authors/${town.logins.neighbour.id}`);
  return '/blocked-authors';
}

defineScreenshots('moderation', [
  { name: 'reports', login: 'manager', path: '/reports', states: ['empty', 'loading'] },
  {
    name: 'report-sheet',
    login: 'owner',
    path: residentPostPath,
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.common.actions);
      await phone.pressButton(texts.moderation.report.label);
    },
  },
  { name: 'hidden-comment', login: 'manager', path: hideFirstComment },
  { name: 'blocked-authors', login: 'owner', path: blockNeighbour },
]);
