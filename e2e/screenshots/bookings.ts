import { defineScreenshots, openFirstItem, type SceneContext } from '../support/screenshots';

function selectTomorrow({ phone, texts }: SceneContext): Promise<void> {
  return phone.selectChoice(texts.common.tomorrow);
}

defineScreenshots('bookings', [
  {
    name: 'book',
    login: 'owner',
    path: '/bookings',
    states: ['empty', 'loading', 'offline', 'error'],
    async prepare(context) {
      await selectTomorrow(context);
      await context.phone.selectChoice('12:00');
    },
  },
  {
    name: 'booking-toast',
    login: 'neighbour',
    path: '/bookings',
    async prepare(context) {
      await selectTomorrow(context);
      await context.phone.selectChoice('12:00');
      await context.phone.pressButton(/12:00–/);
      await context.phone.getText(context.texts.bookings.booked).waitFor();
    },
  },
  { name: 'my-bookings', login: 'owner', path: '/bookings?section=upcoming', states: ['empty'] },
  { name: 'past-bookings', login: 'owner', path: '/bookings?section=past' },
  {
    name: 'schedule',
    login: 'manager',
    path: '/bookings',
    states: ['empty'],
    prepare: selectTomorrow,
  },
  {
    name: 'cancel-with-reason',
    login: 'manager',
    path: '/bookings',
    async prepare(context) {
      await selectTomorrow(context);
      await context.phone.pressButton(/^17:00/);
    },
  },
  { name: 'maintenance-block', login: 'manager', path: '/maintenance-blocks/new' },
  { name: 'facilities', login: 'manager', path: '/facilities' },
  {
    name: 'edit-facility',
    login: 'manager',
    path: openFirstItem('manager', '/facilities', (id) => `/facilities/${id}`),
  },
  { name: 'new-facility', login: 'manager', path: '/facilities/new' },
]);
