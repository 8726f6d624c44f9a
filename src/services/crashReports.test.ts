import * as Sentry from '@sentry/react-native';

import { redactEvent, startCrashReports } from './crashReports';

test('crash reports stay off without a DSN', () => {
  startCrashReports();

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report keeps the user id and the error type, and no text', () => {
  const event = redactEvent({
    type: undefined,
    user: { id: 'u1', email: 'olena@sadyba.test' },
    exception: { values: [{ type: 'TypeError', value: 'Cannot send "the gate code"' }] },
    breadcrumbs: [{ message: 'POST /auth/verify 482915' }],
  });

  expect(JSON.parse(JSON.stringify(event))).toEqual({
    user: { id: 'u1' },
    exception: { values: [{ type: 'TypeError' }] },
  });
});
