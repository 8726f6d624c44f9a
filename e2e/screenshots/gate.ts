import { defineScreenshots, type SceneContext } from '../support/screenshots';

function searchFor(text: string) {
  return ({ phone, texts }: SceneContext) => phone.getInput(texts.passes.gate.search).fill(text);
}

defineScreenshots('gate', [
  { name: 'start', login: 'guard', path: '/gate' },
  { name: 'house', login: 'guard', path: '/gate', prepare: searchFor('12') },
  { name: 'car', login: 'guard', path: '/gate', prepare: searchFor('7015') },
  {
    name: 'emergency',
    login: 'guard',
    path: '/gate',
    async prepare({ phone, texts }) {
      await phone.page.getByRole('button', { name: texts.gate.emergency.action }).click();
      await phone.getInput(texts.gate.houses.search).fill('1');
    },
  },
  { name: 'entry', login: 'guard', path: '/pass-entries/new' },
  { name: 'inside', login: 'guard', path: '/pass-entries/inside', states: ['empty', 'offline'] },
  { name: 'exit', login: 'guard', path: '/pass-entries/exit' },
  { name: 'handover', login: 'guard', path: '/handover', states: ['empty'] },
  { name: 'log', login: 'manager', path: '/pass-entries', states: ['empty', 'loading', 'error'] },
  { name: 'cars', login: 'owner', path: '/cars', states: ['empty'] },
  { name: 'town-cars', login: 'manager', path: '/cars' },
  { name: 'car-import', login: 'manager', path: '/cars/import' },
  {
    name: 'taxi',
    login: 'owner',
    path: '/',
    prepare: ({ phone, texts }) => phone.pressButton(texts.passes.quick.taxi.name),
  },
  {
    name: 'schedule',
    login: 'owner',
    path: '/passes/new',
    async prepare({ phone, texts }) {
      await phone.selectChoice(texts.passes.types.permanent);
      await phone.selectChoice(texts.passes.schedule.weekly);
    },
  },
]);
