import { screen } from '@testing-library/react-native';

import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { PrivacyScreen } from './PrivacyScreen';
import { RulesScreen } from './RulesScreen';

test('the community rules open signed out', async () => {
  await renderScreen(RulesScreen, { role: null });

  expect(await screen.findByText('Be respectful')).toBeVisible();
});

test('the server’s privacy notice opens signed out', async () => {
  mockApi({
    'GET /privacy-notice': {
      introduction: 'We keep your data to run the town.',
      sections: [{ name: 'contact', title: 'Your rights', paragraphs: ['Contact: Bir LLC'] }],
    },
  });

  await renderScreen(PrivacyScreen, { role: null });

  expect(await screen.findByText('Contact: Bir LLC')).toBeVisible();
});
