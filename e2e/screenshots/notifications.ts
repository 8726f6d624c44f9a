import { defineScreenshots } from '../support/screenshots';

defineScreenshots('notifications', [
  { name: 'siren-test', login: 'guard', path: '/siren-test', states: ['offline'] },
  {
    name: 'guard-push-refused',
    login: 'guard',
    path: '/alarms',
    async prepare({ phone, texts }) {
      await phone.page.evaluate(() => localStorage.setItem('dev.pushRefused', 'true'));
      await phone.restartApp('/alarms');
      await phone.getText(texts.notifications.refused.title).waitFor();
    },
  },
]);
