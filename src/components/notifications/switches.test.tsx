import { screen } from '@testing-library/react-native';

import type {
  NotificationCategory,
  NotificationSettingsUpdate,
} from '@/http/generated/api.schemas';
import { isSwitchOn, pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

test('two quick switches both stay off when the first request is the slower', async () => {
  const delaysMs = [2000, 100];
  const mutedCategories: NotificationCategory[] = [];
  mockApi({
    'GET /me/notification-settings': { mutedCategories: [] },
    'PATCH /me/notification-settings': async ({ body }) => {
      await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
      mutedCategories.push(...((body as NotificationSettingsUpdate).mute ?? []));
      return { mutedCategories: [...mutedCategories] };
    },
  });
  await renderScreen(NotificationSettingsScreen);

  await pressButton(/^Polls/);
  await advanceTime(10);
  await pressButton(/^Events/);
  await advanceTime(5000);

  expect(screen.getAllByRole('switch').filter((element) => !isSwitchOn(element))).toHaveLength(2);
});
