import { defineScreenshots, openFirstItem, type SceneContext } from '../support/screenshots';

const buildPassPath = (id: string) => `/passes/${id}`;
const activePassPath = openFirstItem('owner', '/passes?state=active', buildPassPath);

function searchFor(text: string) {
  return ({ phone, texts }: SceneContext) => phone.getInput(texts.passes.gate.search).fill(text);
}

defineScreenshots('passes', [
  {
    name: 'list',
    login: 'owner',
    path: '/passes',
    states: ['empty', 'loading', 'offline', 'error'],
  },
  {
    name: 'past',
    login: 'owner',
    path: '/passes',
    prepare: ({ phone, texts }) => phone.selectTab(texts.passes.tabs.past),
  },
  {
    name: 'form',
    login: 'owner',
    path: '/passes/new',
    prepare: ({ phone, texts }) => phone.selectChoice(texts.passes.form.validityOptions.range),
  },
  { name: 'pass', login: 'owner', path: activePassPath, states: ['offline', 'loading'] },
  {
    name: 'used-pass',
    login: 'owner',
    path: openFirstItem('owner', '/passes?state=past', buildPassPath),
  },
  {
    name: 'revoke',
    login: 'owner',
    path: activePassPath,
    prepare: ({ phone, texts }) => phone.pressButton(texts.passes.revoke.action),
  },
  {
    name: 'gate',
    login: 'guard',
    path: '/gate',
    prepare: searchFor('4821'),
    states: ['empty', 'offline', 'error', 'loading'],
  },
  { name: 'gate-refusal', login: 'guard', path: '/gate', prepare: searchFor('604118') },
  { name: 'gate-no-match', login: 'guard', path: '/gate', prepare: searchFor('ZZ 0000') },
  {
    name: 'gate-queue',
    login: 'guard',
    path: '/gate',
    async prepare(context) {
      await context.phone.setOffline(true);
      await searchFor('4821')(context);
      await context.phone.pressButton(context.texts.passes.gate.markUsed);
    },
  },
  {
    name: 'scanner',
    login: 'guard',
    path: '/passes/scan',
    async prepare({ phone, town }) {
      const [pass] = await town.listItems<{ token: string }>('guard', '/passes');
      await phone.getInput('QR text').fill(String(pass?.token));
      await phone.getInput('QR text').press('Enter');
      await phone.getInput('QR text').clear();
    },
  },
  { name: 'guard-pass', login: 'guard', path: activePassPath },
  { name: 'entry-log', login: 'guard', path: '/passes?tab=entries' },
  { name: 'list-guard', login: 'guard', path: '/passes' },
  { name: 'entry-log-household', login: 'owner', path: '/passes?tab=entries' },
]);
