import { screen } from '@testing-library/react-native';

import { ProfileScreen } from '@/components/accounts/ProfileScreen';
import { UserContext } from '@/hooks/useSession';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { createFakeServices } from '@/testing/fakeServices';
import { pressButton, typeText } from '@/testing/interactions';
import { listCalls } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';
import { createUser } from '@/testing/session';

import { MoreScreen } from './MoreScreen';

test.each([
  ['owner', 1],
  ['resident', 0],
] as const)('%s has %i Household rows', async (role, expectedCount) => {
  await renderScreen(MoreScreen, { role });

  expect(screen.queryAllByText('Household')).toHaveLength(expectedCount);
});

test('a guard opens the inbox from More', async () => {
  const { getPathname } = await renderScreen(MoreScreen, { role: 'guard' });

  await pressButton('Recent notifications');

  expect(getPathname()).toBe('/notifications');
});

test('the appearance can be set to dark', async () => {
  await renderScreen(MoreScreen);

  await pressButton(/Appearance/);
  await pressButton('Dark');

  expect(usePreferencesStore.getState().appearance).toBe('dark');
});

test('a banner says when notifications are refused', async () => {
  const services = createFakeServices();
  services.push.isPermissionRefused.mockResolvedValue(true);
  await renderScreen(MoreScreen, { services });

  expect(await screen.findByText('Notifications are off')).toBeVisible();
});

test('signing out ends the session after a confirmation', async () => {
  await renderScreen(MoreScreen);

  await pressButton('Sign out');
  expect(useSessionStore.getState().session).not.toBeNull();
  await pressButton('Sign out');

  expect(useSessionStore.getState().session).toBeNull();
});

test('a cleared phone number is saved as null', async () => {
  const user = createUser('owner', { phone: '+380670000000' });
  await renderScreen(() => (
    <UserContext value={user}>
      <ProfileScreen />
    </UserContext>
  ));

  await typeText('Phone', ' ');
  await pressButton('Save');

  expect(listCalls('PATCH /me')[0]?.body).toEqual({ phone: null });
});
