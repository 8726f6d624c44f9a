import { defineScreenshots, openFirstItem } from '../support/screenshots';

const nextEventPath = openFirstItem('owner', '/events?period=upcoming', (id) => `/events/${id}`);

defineScreenshots('events', [
  { name: 'events', login: 'manager', path: '/events', states: ['empty', 'loading', 'error'] },
  { name: 'event', login: 'owner', path: nextEventPath, states: ['loading', 'offline'] },
  {
    name: 'event-cancellation',
    login: 'manager',
    path: nextEventPath,
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.common.actions);
      await phone.pressButton(texts.events.cancel.label);
    },
  },
  { name: 'new-event', login: 'manager', path: '/events/new' },
  {
    name: 'edit-event',
    login: 'manager',
    path: async (town) => `${await nextEventPath(town)}/edit`,
  },
  { name: 'events-household', login: 'owner', path: '/events' },
  {
    name: 'event-cancellation-offline',
    login: 'manager',
    path: nextEventPath,
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.common.actions);
      await phone.pressButton(texts.events.cancel.label);
      await phone.setOffline(true);
    },
  },
  {
    name: 'start-day',
    login: 'manager',
    path: '/events/new',
    prepare: ({ phone, texts }) =>
      phone.pressButton(`${texts.events.form.start}: ${texts.common.tomorrow}`),
  },
]);
