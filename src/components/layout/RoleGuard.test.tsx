import { act, screen } from '@testing-library/react-native';
import { router, Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import * as signedInLayout from '@/app/(app)/_layout';
import { Text } from '@/components/ui/content/Text';
import { ServicesContext } from '@/hooks/useServices';
import type { Role } from '@/http/generated/api.schemas';
import { createFakeServices } from '@/testing/fakeServices';
import { launchApp } from '@/testing/session';

import { AppProviders } from './AppProviders';
import { TabsLayout } from './TabsLayout';
import { UserProvider } from './UserProvider';

const REFUSAL = 'This screen isn’t for your role';
const TAB_NAMES = [
  'index',
  'services',
  'security',
  'bookings',
  'gate',
  'alarms',
  'surveillance',
  'more',
];

async function launchAs(role: Role) {
  const services = createFakeServices();
  const sessionManager = await launchApp(services, role);
  renderRouter({
    _layout: () => (
      <ServicesContext value={services}>
        <AppProviders sessionManager={sessionManager}>
          <UserProvider>
            <Slot />
          </UserProvider>
        </AppProviders>
      </ServicesContext>
    ),
    '(app)/_layout': signedInLayout,
    '(app)/(tabs)/_layout': TabsLayout,
    ...Object.fromEntries(
      TAB_NAMES.map((name) => [`(app)/(tabs)/${name}`, () => <Text>{`The ${name} tab`}</Text>]),
    ),
    '(app)/(stack)/bills/new': () => <Text>The bill form</Text>,
  });
}

test.each([
  ['manager', '/bills/new', 'The bill form'],
  ['resident', '/bills/new', REFUSAL],
  ['owner', '/gate', REFUSAL],
  ['guard', '/bookings', REFUSAL],
] as const)('for the %s, a link to %s shows "%s"', async (role, path, expectedText) => {
  await launchAs(role);

  await act(async () => router.push(path));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a role without Home starts on its first tab', async () => {
  await launchAs('guard');

  expect(await screen.findByText('The gate tab')).toBeOnTheScreen();
});
