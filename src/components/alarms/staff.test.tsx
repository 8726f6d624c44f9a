import { screen } from '@testing-library/react-native';

import { SecurityScreen } from '@/components/security/SecurityScreen';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { type ApiCall, createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';
import { createIncident } from '@/testing/securityEvents';

import { AlarmsScreen } from './AlarmsScreen';
import { GuardWatcher } from './GuardWatcher';
import { IncidentScreen } from './IncidentScreen';
import { OfflineHubsScreen } from './OfflineHubsScreen';
import { UrgentIncidentCards } from './UrgentIncidentCards';

function mockOpenIncidents(incidents: SecurityEventResponse[], offlineHubs: object | null = null) {
  mockApi({
    'GET /security/open-incidents': { ...createPage(incidents), offlineHubs },
    'GET /security/events': createPage([]),
  });
}

describe('guard watcher', () => {
  async function renderWatcher(incidents: SecurityEventResponse[]) {
    mockOpenIncidents(incidents);
    const { services } = await renderScreen(GuardWatcher, { role: 'guard' });
    await advanceTime(100);
    return services.deviceControl;
  }

  test('keeps the screen awake', async () => {
    const deviceControl = await renderWatcher([]);

    expect(deviceControl.keepScreenAwake).toHaveBeenCalledTimes(1);
  });

  test('finds a panic by polling when no socket event arrives', async () => {
    const deviceControl = await renderWatcher([]);

    mockOpenIncidents([createIncident()]);
    await advanceTime(10_000);

    expect(await screen.findByText('Panic · House 47')).toBeOnTheScreen();
    expect(deviceControl.startSiren).toHaveBeenCalledTimes(1);
  });

  test('finds an alarm beyond the first page', async () => {
    await renderWatcher([]);

    mockApi({
      'GET /security/open-incidents': ({ params }: ApiCall) =>
        params.cursor ? createPage([createIncident({ type: 'alarm' })]) : createPage([], 'page-2'),
    });
    await advanceTime(10_000);

    expect(await screen.findByText('Alarm · House 47')).toBeOnTheScreen();
  });

  test('sounds an incident of an unknown type as an alarm', async () => {
    const deviceControl = await renderWatcher([
      Object.assign(createIncident(), { type: String('meteor') }),
    ]);

    expect(screen.getByText('Alarm · House 47')).toBeOnTheScreen();
    expect(deviceControl.startSiren).toHaveBeenCalledTimes(1);
  });

  test('keeps sounding for the other house when the guard opens one', async () => {
    const deviceControl = await renderWatcher([
      createIncident(),
      createIncident({ id: 'incident-2', houseNumber: '8' }),
    ]);

    await pressButton(/Panic · House\s47/);

    // The watcher is this test's screen, so the incident's screen covers it.
    expect(screen.getByText('Panic · House 8', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(deviceControl.startSiren.mock.results[0]?.value).not.toHaveBeenCalled();
  });

  test('sounds again when a silenced panic is pressed again', async () => {
    const deviceControl = await renderWatcher([createIncident()]);
    await pressButton('Silence and close');

    mockOpenIncidents([
      createIncident({
        status: 'acknowledged',
        repeatedAt: '2027-05-10T09:00:05Z',
        isRepeatUnanswered: true,
      }),
    ]);
    await advanceTime(10_100);

    expect(deviceControl.startSiren).toHaveBeenCalledTimes(2);
  });

  test('sounds no siren for tampering', async () => {
    const deviceControl = await renderWatcher([createIncident({ type: 'tamper' })]);

    expect(deviceControl.startSiren).not.toHaveBeenCalled();
  });

  test('stops the siren once another guard responds', async () => {
    const deviceControl = await renderWatcher([createIncident()]);

    mockOpenIncidents([createIncident({ status: 'acknowledged' })]);
    await advanceTime(10_100);

    expect(deviceControl.startSiren.mock.results[0]?.value).toHaveBeenCalled();
  });

  test('sounds again for a new panic after one was silenced', async () => {
    const deviceControl = await renderWatcher([createIncident()]);
    await pressButton('Silence and close');

    mockOpenIncidents([createIncident(), createIncident({ id: 'incident-2' })]);
    await advanceTime(10_100);

    expect(deviceControl.startSiren).toHaveBeenCalledTimes(2);
  });
});

describe('Alarms tab', () => {
  test('replaces All quiet with a warning when offline', async () => {
    mockOpenIncidents([]);
    await renderScreen(AlarmsScreen, { role: 'guard' });
    await screen.findByText('All quiet');

    await setOffline(true);

    expect(screen.queryByText('All quiet')).toBeNull();
    expect(screen.getByText('Alarms can’t reach this phone')).toBeOnTheScreen();
  });

  test('shows Disconnected when the server answers with errors', async () => {
    mockApi({
      'GET /security/open-incidents': createErrorReply(503, 'unavailable', 'Unavailable'),
    });
    await renderScreen(AlarmsScreen, { role: 'guard' });

    await advanceTime(3000);

    expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  });

  test('shows offline hubs as one row', async () => {
    mockOpenIncidents([], { count: 300, since: '2027-05-10T08:00:00Z' });
    await renderScreen(AlarmsScreen, { role: 'guard' });

    expect(await screen.findByText('300 hubs offline')).toBeOnTheScreen();
  });
});

test('Gate shows a card for tampering', async () => {
  mockOpenIncidents([createIncident({ type: 'tamper' })]);
  await renderScreen(UrgentIncidentCards, { role: 'guard' });

  expect(await screen.findByText('Tampering · House 47')).toBeOnTheScreen();
});

test('a resolved hub that is still offline is listed without Resolve all', async () => {
  const incident = createIncident({ type: 'offline', status: 'resolved', resolved: true });
  mockApi({ 'GET /security/offline-hubs': createPage([incident]) });
  await renderScreen(OfflineHubsScreen, { role: 'guard' });

  expect(await screen.findByText(/Checked, still offline/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resolve all' })).toBeNull();
});

test('a manager sees an open incident without the guard’s actions', async () => {
  mockOpenIncidents([createIncident()]);
  await renderScreen(SecurityScreen, { role: 'manager' });

  expect(await screen.findByText('Panic · House 47')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Responding' })).toBeNull();
});

test('a guard resolves all offline hubs with one note', async () => {
  mockApi({
    'GET /security/offline-hubs': createPage([createIncident({ type: 'offline' })]),
    'POST /security/offline-hubs/resolve': null,
  });
  await renderScreen(OfflineHubsScreen, { role: 'guard' });

  await pressButton('Resolve all');
  await typeText('What happened', 'Power cut');
  await pressButton('Mark resolved');

  expect(listCalls('POST /security/offline-hubs/resolve')[0]?.body).toEqual({ note: 'Power cut' });
});

test('a resolved incident shows the guard’s note', async () => {
  mockApi({
    'GET /security/events/incident-1': createIncident({
      status: 'resolved',
      resolved: true,
      resolutionNote: 'All is locked.',
    }),
  });
  await renderScreen(IncidentScreen, { params: { id: 'incident-1' } });

  expect(await screen.findByText('All is locked.')).toBeOnTheScreen();
});

it('tells the guard the kind, the zone and whether the company has it', async () => {
  mockOpenIncidents([
    createIncident({ type: 'alarm', kind: 'gas', zone: 3, companyStatus: 'pending' }),
  ]);
  await renderScreen(UrgentIncidentCards, { role: 'guard' });
  await advanceTime(100);

  expect(screen.getByText(/Gas leak/)).toBeOnTheScreen();
  expect(screen.getByText(/Zone 3/)).toBeOnTheScreen();
  expect(screen.getByText('Not with the security company yet')).toBeOnTheScreen();
});
