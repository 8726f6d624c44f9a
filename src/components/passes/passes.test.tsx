import { screen } from '@testing-library/react-native';

import type { PassResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { buildPass } from '@/testing/passes';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { PassesScreen } from './PassesScreen';
import { PassFormScreen } from './PassFormScreen';
import { PassScreen } from './PassScreen';

const PASS = buildPass();

describe('list', () => {
  test('loads every page of the active passes', async () => {
    const lastPage = createPage([buildPass({ id: 'pass-2', guestName: 'Nanny' })]);
    mockApi({
      'GET /passes': ({ params }) => (params.cursor ? lastPage : createPage([PASS], 'c')),
    });
    await renderScreen(PassesScreen);

    expect(await screen.findByText('Nanny')).toBeVisible();
  });

  test('labels a guest whose name was erased', async () => {
    mockApi({ 'GET /passes': createPage([buildPass({ guestName: '' })]) });
    await renderScreen(PassesScreen);

    expect(await screen.findByText('Guest')).toBeVisible();
  });
});

describe('form', () => {
  async function submitForm(...choices: string[]) {
    mockApi({ 'POST /passes': PASS });
    await renderScreen(PassFormScreen);
    await typeText('Guest’s name', 'Taras');
    for (const choice of choices) {
      await pressButton(choice);
    }
    await pressButton('Create pass');
    return listCalls('POST /passes')[0]?.body;
  }

  test('leaves the default validity to the server', async () => {
    expect(await submitForm()).toEqual({
      clientId: expect.any(String),
      type: 'one_time',
      guestName: 'Taras',
      plate: null,
    });
  });

  test('sends a chosen day from its midnight in the town', async () => {
    expect(await submitForm('A chosen day')).toMatchObject({
      validFrom: '2027-05-10T21:00:00.000Z',
      validThrough: '2027-05-11',
    });
  });

  test('sends the last day of a permanent pass as validThrough', async () => {
    expect(await submitForm('Permanent', 'Until a date')).toMatchObject({
      type: 'permanent',
      validThrough: '2027-05-11',
    });
  });

  test('sends the weekdays and hours of a permanent pass', async () => {
    expect(await submitForm('Permanent', 'On a schedule')).toMatchObject({
      schedule: { weekdays: [1, 2, 3, 4, 5], startTime: '08:00', endTime: '19:00' },
    });
  });

  test('invites a recent guest again in one tap', async () => {
    const pastPass = buildPass({ status: 'used' });
    mockApi({
      'GET /passes': ({ params }) => createPage(params.state === 'past' ? [pastPass] : []),
      'POST /passes': PASS,
    });
    await renderScreen(PassFormScreen);
    await pressButton(/Taras Melnyk/);

    expect(listCalls('POST /passes')[0]?.body).toMatchObject({ plate: pastPass.plate });
  });

  test('drops the validity of a type that is no longer selected', async () => {
    expect(await submitForm('Exact hours', 'Permanent')).not.toHaveProperty('validTo');
  });
});

describe('pass', () => {
  async function renderPass(pass: PassResponse, now?: string) {
    mockApi({ 'GET /passes/pass-1': pass, 'GET /pass-entries': createPage([]) });
    const result = await renderScreen(PassScreen, { params: { id: pass.id }, now });
    await screen.findByText(pass.guestName);
    return result;
  }

  test('shows an exclusive midnight as 23:59', async () => {
    await renderPass(PASS);

    expect(screen.getByText('10 May, 23:59')).toBeVisible();
  });

  test('carries the town’s address and directions', async () => {
    mockApi({ 'GET /town': { address: '1 Sosnova St', directions: 'Turn right' } });
    await renderPass(PASS);

    expect(await screen.findByText('1 Sosnova St')).toBeVisible();
    expect(screen.getByText('Turn right')).toBeVisible();
  });

  test('is shared as a picture, also offline', async () => {
    const { services } = await renderPass(PASS);
    await setOffline(true);
    await pressButton('Share with guest');

    expect(services.sharing.shareViewAsImage).toHaveBeenCalledTimes(1);
  });

  test('hides the QR code when the pass expires offline', async () => {
    await renderPass(PASS, '2027-05-10T20:59:50Z');
    await setOffline(true);
    await advanceTime(11_000);

    expect(screen.queryByLabelText('QR code of the pass')).toBeNull();
  });

  test('is not revoked before the confirmation', async () => {
    await renderPass(PASS);
    await pressButton('Revoke');

    expect(listCalls('POST /passes/pass-1/revoke')).toEqual([]);
  });
});
