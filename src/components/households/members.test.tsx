import { screen } from '@testing-library/react-native';

import { createMember, INVITE } from '@/testing/households';
import { pressButton } from '@/testing/interactions';
import { createPage, listCalls, mockApi, NETWORK_FAILURE } from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { HouseholdScreen } from './HouseholdScreen';
import { StaffScreen } from './StaffScreen';

beforeEach(() => {
  mockApi({
    'GET /members': createPage([
      createMember('owner', 'Olena Koval'),
      createMember('resident', 'Andrii Koval'),
    ]),
    'GET /invites': createPage([INVITE]),
  });
});

describe('members', () => {
  test('the owner removes a resident after a confirmation', async () => {
    mockApi({ 'DELETE /members/resident': null });
    await renderScreen(HouseholdScreen);

    await pressButton(/Andrii Koval/);
    await pressButton('Remove');
    expect(listCalls('DELETE /members/resident')).toHaveLength(0);
    await pressButton('Remove');

    expect(listCalls('DELETE /members/resident')).toHaveLength(1);
  });

  test('the handover says what the owner gives up', async () => {
    await renderScreen(HouseholdScreen);

    await pressButton(/Andrii Koval/);
    await pressButton('Make the owner');

    expect(await screen.findByText(/You stay as a resident/)).toBeVisible();
  });

  test('the user’s own row has no actions', async () => {
    await renderScreen(HouseholdScreen);
    await screen.findByText('Olena Koval');

    expect(screen.queryByRole('button', { name: /Olena Koval/ })).toBeNull();
  });

  test('a resident is referred to the owner', async () => {
    await renderScreen(HouseholdScreen, { role: 'resident' });

    expect(await screen.findByText('The owner manages the household')).toBeVisible();
  });
});

describe('invites', () => {
  test('the shared text has the code and the link', async () => {
    const { services } = await renderScreen(HouseholdScreen);

    await pressButton(/K7MQ 2XHD/);
    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/code K7MQ2XHD.*https:\/\/api\.sadyba\.test\/join\/K7MQ2XHD/s),
    );
  });

  test('a revoked invite leaves the list', async () => {
    await renderScreen(HouseholdScreen);
    await pressButton(/K7MQ 2XHD/);
    const revokedInvite = { ...INVITE, status: 'revoked' as const };
    mockApi({
      'POST /invites/invite-1/revoke': revokedInvite,
      'GET /invites': createPage([revokedInvite]),
    });

    await pressButton('Revoke');
    await pressButton('Revoke the invite');
    await advanceTime(100);

    expect(screen.queryByText('K7MQ 2XHD')).toBeNull();
  });

  test('a used invite names the member', async () => {
    mockApi({ 'GET /invites': createPage([{ ...INVITE, status: 'used', usedByName: 'Taras' }]) });
    await renderScreen(HouseholdScreen);

    expect(await screen.findByText('Resident · Used by Taras')).toBeVisible();
  });

  test('the button is disabled offline', async () => {
    await renderScreen(HouseholdScreen);

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Invite a resident' })).toBeDisabled();
  });

  test.each([
    ['the same role reuses', 'Guard', 1],
    ['another role changes', 'Manager', 2],
  ])('a retry with %s the client id', async (_description, roleLabel, expectedIdCount) => {
    mockApi({ 'GET /members': createPage([]), 'POST /invites': NETWORK_FAILURE });
    await renderScreen(StaffScreen, { role: 'manager' });

    for (const label of ['Guard', roleLabel]) {
      await pressButton('Invite a colleague');
      await pressButton(label);
      await advanceTime(100);
      await setOffline(false);
    }

    const clientIds = listCalls('POST /invites').map(({ body }) => body.clientId);
    expect(clientIds).toHaveLength(2);
    expect(new Set(clientIds).size).toBe(expectedIdCount);
  });
});
