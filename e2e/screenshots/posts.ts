import { createPhoto } from '../support/fixtures';
import { defineScreenshots, openFirstItem } from '../support/screenshots';
import type { Town } from '../support/town';

const firstPostPath = openFirstItem('owner', '/posts', (id) => `/posts/${id}`);

async function createPostToEdit(town: Town): Promise<string> {
  const fields = { title: 'Віддам саджанці малини', body: 'Забрати можна в суботу зранку.' };
  return `/posts/${(await town.callApi('neighbour', 'POST', '/posts', fields)).id}/edit`;
}

defineScreenshots('posts', [
  { name: 'post', login: 'owner', path: firstPostPath, states: ['loading', 'error', 'offline'] },
  {
    name: 'post-menu',
    login: 'manager',
    path: firstPostPath,
    prepare: ({ phone, texts }) => phone.pressButton(texts.common.actions),
  },
  {
    name: 'photo-viewer',
    login: 'owner',
    path: firstPostPath,
    prepare: ({ phone }) => phone.pressButton(/ 1 .+ 2$/),
  },
  {
    name: 'new-post',
    login: 'owner',
    path: '/posts/new',
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.files.attach);
      await phone.pickFiles(texts.files.choosePhotos, [createPhoto('gate.png')]);
      await phone.getInput(texts.posts.form.title).fill(texts.posts.news);
      await phone.pressButton(texts.posts.publish);
    },
  },
  { name: 'new-post-manager', login: 'manager', path: '/posts/new' },
  { name: 'edit-post', login: 'neighbour', path: createPostToEdit },
  {
    name: 'edit-post-manager',
    login: 'manager',
    path: async (town) => `${await firstPostPath(town)}/edit`,
  },
  {
    name: 'photo-viewer-manager',
    login: 'manager',
    path: firstPostPath,
    prepare: ({ phone }) => phone.pressButton(/ 1 .+ 2$/),
  },
]);
