import { defineScreenshots, openFirstItem } from '../support/screenshots';

function openFirstPoll(status: string) {
  return openFirstItem('manager', `/polls?status=${status}`, (id) => `/polls/${id}`);
}

defineScreenshots('polls', [
  { name: 'polls', login: 'owner', path: '/polls', states: ['loading', 'empty'] },
  { name: 'poll', login: 'owner', path: openFirstPoll('open'), states: ['offline'] },
  { name: 'poll-as-member', login: 'resident', path: openFirstPoll('open') },
  { name: 'closed-poll', login: 'owner', path: openFirstPoll('closed') },
  { name: 'draft', login: 'manager', path: openFirstPoll('draft') },
  {
    name: 'edit-poll',
    login: 'manager',
    path: async (town) => `${await openFirstPoll('draft')(town)}/edit`,
  },
  {
    name: 'closing-time',
    login: 'manager',
    path: openFirstPoll('open'),
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.common.actions);
      await phone.pressButton(texts.polls.reschedule);
    },
  },
  {
    name: 'new-poll',
    login: 'manager',
    path: '/polls/new',
    prepare: ({ phone, texts }) => phone.pressButton(texts.polls.form.addOption),
  },
  { name: 'polls-manager', login: 'manager', path: '/polls' },
  { name: 'poll-manager', login: 'manager', path: openFirstPoll('open') },
]);
