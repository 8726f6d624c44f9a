import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/useSessionStore';
import { pressButton } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';

const CURRENT_DEVICE = {
  id: 'current',
  deviceName: 'iPhone',
  isCurrent: true,
  createdAt: '2027-05-01T09:00:00Z',
  lastUsedAt: '2027-05-09T09:00:00Z',
};
const OTHER_DEVICE = { ...CURRENT_DEVICE, id: 'other', deviceName: 'Pixel', isCurrent: false };

describe('devices', () => {
  beforeEach(() => mockApi({ 'GET /me/sessions': createPage([CURRENT_DEVICE, OTHER_DEVICE]) }));

  test.each([
    ['Sign out Pixel', 'DELETE /me/sessions/other'],
    ['Sign out other devices', 'POST /me/sessions/sign-out-others'],
  ])('“%s” calls %s', async (label, route) => {
    mockApi({ [route]: null });
    await renderScreen(DevicesScreen);

    await pressButton(label);
    await pressButton('Sign out');

    expect(listCalls(route)).toHaveLength(1);
  });

  test('the current device has no sign-out button', async () => {
    mockApi({ 'GET /me/sessions': createPage([CURRENT_DEVICE]) });
    await renderScreen(DevicesScreen);
    await screen.findByText('This device');

    expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    await advanceTime(100);
  }

  test('ends the session', async () => {
    mockApi({ 'DELETE /me': null });
    await renderScreen(DeleteAccountScreen);

    await confirmDeletion();

    expect(useSessionStore.getState().session).toBeNull();
  });

  test.each([
    ['owner_has_members', 'owner', '/household'],
    ['last_manager', 'manager', '/staff'],
  ] as const)('409 %s links the %s to %s', async (code, role, expectedPath) => {
    mockApi({ 'DELETE /me': createErrorReply(409, code, 'Hand over first.') });
    const { getPathname } = await renderScreen(DeleteAccountScreen, { role });

    await confirmDeletion();
    await pressButton('Hand over first.');

    expect(getPathname()).toBe(expectedPath);
  });
});
