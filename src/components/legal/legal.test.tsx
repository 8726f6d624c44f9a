import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';

import { PrivacyScreen } from './PrivacyScreen';
import { RulesScreen } from './RulesScreen';

test('the community rules open signed out', async () => {
  await renderScreen(RulesScreen, { role: null });

  expect(await screen.findByText('Be respectful')).toBeVisible();
});

test('the privacy notice opens signed out', async () => {
  await renderScreen(PrivacyScreen, { role: null });

  expect(await screen.findByText('What is stored')).toBeVisible();
});
