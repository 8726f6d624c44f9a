import { screen } from '@testing-library/react-native';

import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

test('an accountant’s settings have only bills', async () => {
  mockApi({ 'GET /me/notification-settings': { mutedCategories: [] } });

  await renderScreen(NotificationSettingsScreen, { role: 'accountant' });

  expect(await screen.findByText('Bills and meters')).toBeVisible();
  expect(screen.queryByText(/Always on|Polls|Requests/)).toBeNull();
});
