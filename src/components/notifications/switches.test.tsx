import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

test('two quick switches both stay off when the first request is the slower', async () => {
  const delaysMs = [2000, 100];
  mockApi({
    'GET /me/notification-settings': { mutedCategories: [] },
    'PUT /me/notification-settings': async ({ body }) => {
      await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
      return body;
    },
  });
  await renderScreen(NotificationSettingsScreen);

  await pressButton(/^Polls/);
  await advanceTime(10);
  await pressButton(/^Events/);
  await advanceTime(5000);

  expect(screen.getAllByRole('switch').filter(({ props }) => !props.value)).toHaveLength(2);
});
