import { defineScreenshots } from '../support/screenshots';

defineScreenshots('home', [
  { name: 'home', login: 'owner', path: '/', states: ['loading', 'offline', 'empty', 'error'] },
  {
    name: 'feed',
    login: 'owner',
    path: '/',
    async prepare({ phone, texts }) {
      await phone.selectChoice(texts.posts.residents);
      await phone.page.mouse.wheel(0, 500);
    },
  },
  { name: 'manager-home', login: 'manager', path: '/', states: ['empty'] },
]);
