import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { SecurityScreen } from '@/components/security/SecurityScreen';
import { httpClient } from '@/http/client';
import type { AlarmStateResponse } from '@/http/generated/api.schemas';
import { pressButton } from '@/testing/interactions';
import {
  createErrorReply,
  createPage,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';
import { createIncident } from '@/testing/securityEvents';

import { ActiveIncidentBanner } from './ActiveIncidentBanner';

const ARMED_STATE: AlarmStateResponse = {
  houseId: 'house-12',
  mode: 'armed',
  updatedAt: '2027-05-10T05:12:00Z',
  hasHub: true,
  canCommand: true,
  isOffline: false,
  activeIncident: null,
};

async function renderSecurity(state: Partial<AlarmStateResponse> = {}) {
  mockApi({
    'GET /alarm': { ...ARMED_STATE, ...state },
    'GET /security/events': createPage([]),
    'GET /town': { guardPhone: '+380 44 000 00 01' },
  });
  const result = await renderScreen(SecurityScreen);
  await advanceTime(100);
  return result;
}

async function holdPanicButton(durationMs: number) {
  const button = screen.getByRole('button', { name: 'Panic' });
  await act(async () => fireEvent(button, 'pressIn'));
  await advanceTime(durationMs);
  await act(async () => fireEvent(button, 'pressOut'));
  await advanceTime(3000);
}

describe('alarm state', () => {
  test('shows the confirmed mode with its time', async () => {
    await renderSecurity();

    expect(screen.getByText('Armed')).toBeOnTheScreen();
    expect(screen.getByText('Confirmed by the hub · Today, 08:12')).toBeOnTheScreen();
  });

  test('is unknown while the phone is offline', async () => {
    await renderSecurity();

    await setOffline(true);

    expect(screen.getByText('State unknown')).toBeOnTheScreen();
    expect(screen.getByText('Last known: Armed')).toBeOnTheScreen();
  });

  test('is unknown after a failed poll', async () => {
    await renderSecurity();

    mockApi({ 'GET /alarm': createErrorReply(503, 'unavailable', 'Unavailable') });
    await advanceTime(15_000);

    expect(screen.getByText('State unknown')).toBeOnTheScreen();
  });

  test('is withheld once polls have hung for 25 seconds', async () => {
    await renderSecurity();

    mockApi({ 'GET /alarm': () => new Promise(() => undefined) });
    await advanceTime(28_000);

    expect(screen.queryByText('Armed')).toBeNull();
  });

  test('names an offline hub', async () => {
    await renderSecurity({ mode: 'unknown', isOffline: true });

    expect(screen.getByText('Hub is offline')).toBeOnTheScreen();
  });

  test('offers no command without a hub', async () => {
    await renderSecurity({ mode: 'unknown', hasHub: false });

    expect(screen.getByText('No alarm connected')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Arm' })).toBeNull();
  });
});

describe('alarm command', () => {
  test('is not sent when authentication is cancelled', async () => {
    const { services } = await renderSecurity();
    services.authenticateUser.mockResolvedValue('cancelled');

    await pressButton('Disarm');

    expect(listCalls('POST /alarm/command')).toEqual([]);
  });

  test('explains that the phone needs a passcode', async () => {
    const { services } = await renderSecurity();
    services.authenticateUser.mockResolvedValue('unavailable');

    await pressButton('Disarm');

    expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  });

  test('has a 20-second timeout', async () => {
    await renderSecurity();
    const requestSpy = jest.spyOn(httpClient, 'request');

    await pressButton('Disarm');

    expect(requestSpy).toHaveBeenCalledWith(
      expect.objectContaining({ url: '/alarm/command', timeout: 20_000 }),
    );
  });

  test('shows the hub’s refusal and keeps the mode', async () => {
    await renderSecurity();
    mockApi({ 'POST /alarm/command': createErrorReply(409, 'hub_refused', 'A window is open') });

    await pressButton('Night');

    expect(await screen.findByText('A window is open')).toBeOnTheScreen();
    expect(await screen.findByText('Armed')).toBeOnTheScreen();
  });

  test('shows its timeout on the screen that the user has moved to', async () => {
    await renderSecurity();
    mockApi({
      'POST /alarm/command': async () => {
        await new Promise((resolve) => setTimeout(resolve, 15_000));
        return createErrorReply(504, 'hub_timeout', 'Hub did not respond');
      },
    });
    await pressButton('Night');

    await act(async () => router.push('/posts/post-1'));
    await advanceTime(15_100);

    expect(screen.getByText('Hub did not respond')).toBeOnTheScreen();
  });

  test('drops its timeout message when the hub reports late', async () => {
    await renderSecurity();
    mockApi({ 'POST /alarm/command': createErrorReply(504, 'hub_timeout', 'Hub did not respond') });
    await pressButton('Night');
    await screen.findByText('Hub did not respond');

    mockApi({ 'GET /alarm': { ...ARMED_STATE, mode: 'night', updatedAt: '2027-05-10T09:00:05Z' } });
    await advanceTime(11_000);

    expect(screen.queryByText('Hub did not respond')).toBeNull();
  });
});

describe('panic', () => {
  test('is not sent after a hold of less than 2 seconds', async () => {
    await renderSecurity();

    await holdPanicButton(1900);

    expect(listCalls('POST /security/panic')).toEqual([]);
  });

  test('can be sent without a hold, through a confirmation', async () => {
    await renderSecurity();
    mockApi({ 'POST /security/panic': createIncident() });

    await pressButton('Panic');
    await pressButton('Send panic alert');

    expect(listCalls('POST /security/panic')).toHaveLength(1);
  });

  test('is shown as not sent while the server is unreachable', async () => {
    await renderSecurity();
    mockApi({ 'POST /security/panic': NETWORK_FAILURE });

    await holdPanicButton(2000);

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  test('can be marked false before it is sent', async () => {
    await renderSecurity();
    mockApi({ 'POST /security/panic': NETWORK_FAILURE });
    await holdPanicButton(2000);

    await pressButton('It’s a false alarm');
    await pressButton('Report false alarm');

    expect(await screen.findByText(/Marked as a false alarm/)).toBeOnTheScreen();
  });

  test('stays received when the connection drops right after delivery', async () => {
    await renderSecurity();
    mockApi({ 'POST /security/panic': createIncident(), 'GET /alarm': NETWORK_FAILURE });

    await holdPanicButton(2000);

    expect(screen.getByText('Received')).toBeOnTheScreen();
  });

  test('gives feedback before it is stored', async () => {
    const { sessionManager } = await renderSecurity();
    Object.assign(sessionManager.queue ?? {}, { enqueueItem: () => new Promise(() => undefined) });

    await pressButton('Panic');
    await pressButton('Send panic alert');

    expect(screen.getByText('Sending your panic alert…')).toBeOnTheScreen();
  });

  describe('that the phone cannot store', () => {
    async function renderWithFullDisk() {
      const { sessionManager, services } = await renderSecurity();
      Object.assign(sessionManager.queue ?? {}, {
        enqueueItem: () => Promise.reject(new Error('Disk is full')),
      });
      return services;
    }

    test('is sent directly', async () => {
      await renderWithFullDisk();
      mockApi({ 'POST /security/panic': createIncident() });

      await holdPanicButton(2000);

      expect(listCalls('POST /security/panic')).toHaveLength(1);
    });

    test('keeps the screen on while it is retried', async () => {
      const { deviceControl } = await renderWithFullDisk();
      const releaseWakeLock = jest.fn();
      deviceControl.keepScreenAwake.mockReturnValue(releaseWakeLock);
      mockApi({ 'POST /security/panic': NETWORK_FAILURE });

      await holdPanicButton(2000);

      expect(deviceControl.keepScreenAwake).toHaveBeenCalledTimes(1);
      expect(releaseWakeLock).not.toHaveBeenCalled();
    });

    test('is retried until the server receives it', async () => {
      await renderWithFullDisk();
      mockApi({ 'POST /security/panic': NETWORK_FAILURE });
      await holdPanicButton(2000);

      const incident = createIncident();
      mockApi({ 'POST /security/panic': incident, 'GET /alarm': NETWORK_FAILURE });
      await advanceTime(4000);

      expect(screen.getByText('Received')).toBeOnTheScreen();
    });
  });

  test('calls the guard desk', async () => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderSecurity({ activeIncident: createIncident() });

    await pressButton('Guard desk');

    expect(openUrlSpy).toHaveBeenCalledWith('tel:+380440000001');
  });
});

test('the Home banner marks its incident as last known while offline', async () => {
  await renderScreen(() => <ActiveIncidentBanner incident={createIncident()} />);

  await setOffline(true);

  expect(screen.getByText(/last known status/)).toBeOnTheScreen();
});

it('shows the mode without buttons for a hub that takes no commands', async () => {
  await renderSecurity({ canCommand: false });

  expect(screen.getByText('Armed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Disarm' })).toBeNull();
});

it('has no camera tile in a town without cameras', async () => {
  mockApi({ 'GET /cameras/availability': { cameraCount: 0, onlineCount: 0, zones: [] } });
  await renderSecurity({ hasHub: false, canCommand: false });

  expect(screen.getByText('Passes')).toBeOnTheScreen();
  expect(screen.queryByText('Cameras')).toBeNull();
});
