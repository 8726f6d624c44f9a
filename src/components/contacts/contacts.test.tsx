import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen, setOffline } from '@/testing/renderScreen';

import { ContactOrderScreen } from './ContactOrderScreen';
import { ContactsScreen } from './ContactsScreen';

const PLUMBER = { id: 'plumber', name: 'Plumber', phone: '+380 67 000 00 31', note: '' };
const VET = { id: 'vet', name: 'Vet', phone: '104', note: '' };

beforeEach(() => mockApi({ 'GET /contacts': createPage([PLUMBER, VET]) }));

test('one tap calls a contact, also offline', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(ContactsScreen, { role: 'guard' });
  await screen.findByText('Plumber');
  await setOffline(true);

  await pressButton(/^Plumber/);

  expect(openUrl).toHaveBeenCalledWith('tel:+380670000031');
});

test('a manager sends only the edited field', async () => {
  await renderScreen(ContactsScreen, { role: 'manager' });
  await pressButton('Actions for Vet');
  await pressButton('Edit');

  await typeText('Note (optional)', 'Weekdays');
  await pressButton('Save');

  expect(listCalls('PATCH /contacts/vet')[0]?.body).toEqual({ note: 'Weekdays' });
});

test('a manager changes the order', async () => {
  await renderScreen(ContactOrderScreen, { role: 'manager' });

  await pressButton('Move up: Vet');
  await pressButton('Save');

  expect(listCalls('PUT /contacts/order')[0]?.body).toEqual({ ids: ['vet', 'plumber'] });
});
