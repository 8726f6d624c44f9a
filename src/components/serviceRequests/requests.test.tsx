import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { RequestDetailResponse, Role } from '@/http/generated/api.schemas';
import { PHOTO } from '@/testing/fakeServices';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';
import { REQUEST } from '@/testing/serviceRequests';
import { createUser } from '@/testing/session';

import { NewRequestScreen } from './NewRequestScreen';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';

describe('request list', () => {
  beforeEach(() => mockApi({ 'GET /requests': createPage([{ ...REQUEST, unreadCount: 2 }]) }));

  test('shows the unread count of a request', async () => {
    await renderScreen(RequestsScreen);

    expect(await screen.findByText('2 new messages')).toBeVisible();
  });

  test.each([
    [{}, { isOpen: true }],
    [{ filter: 'new' }, { status: 'new' }],
    [{ filter: 'unanswered' }, { isLongUnanswered: true }],
    [{ filter: 'unknown' }, { isOpen: true }],
    [{ houseId: 'house-12' }, { houseId: 'house-12' }],
  ])('opened by a manager with %j requests %j', async (params, expectedParams) => {
    await renderScreen(RequestsScreen, { role: 'manager', params });
    await screen.findByText(REQUEST.title);

    expect(listCalls('GET /requests')[0]?.params).toEqual(expectedParams);
  });

  test('is filtered by the category that a manager selects', async () => {
    await renderScreen(RequestsScreen, { role: 'manager' });

    await pressButton('Category');
    await pressButton('Roads');

    expect(listCalls('GET /requests').at(-1)?.params).toMatchObject({ category: 'roads' });
  });
});

describe('request form', () => {
  function firePickerEvent(name: string, nativeEvent = {}) {
    return act(async () => fireEvent(screen.getByLabelText('Category'), name, { nativeEvent }));
  }

  // The native events of choosing Roads: a row of the wheel, or the dialog and then its row.
  const CATEGORY_TAPS = {
    ios: [() => firePickerEvent('change', { newValue: 'roads', newIndex: 2 })],
    android: [() => firePickerEvent('focus'), () => firePickerEvent('select', { position: 2 })],
  };

  test('requires a description', async () => {
    await renderScreen(NewRequestScreen);

    await pressButton('Send request');

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
  });

  test('opens the request that it created', async () => {
    mockApi({ 'POST /requests': REQUEST });
    const { getPathname } = await renderScreen(NewRequestScreen);
    await typeText('What happened?', REQUEST.description);

    await pressButton('Send request');
    await advanceTime(100);

    expect(getPathname()).toBe('/requests/request-1');
  });

  test('sends a category and a photo within five taps, which is six from Home', async () => {
    mockApi({ 'POST /files': { ...PHOTO, id: 'file-1' }, 'POST /requests': REQUEST });
    await renderScreen(NewRequestScreen);
    await typeText('What happened?', REQUEST.description);
    const taps = [
      ...CATEGORY_TAPS[Platform.OS as 'ios' | 'android'],
      () => pressButton('Attach'),
      () => pressButton('Take a photo'),
      () => pressButton('Send request'),
    ];

    for (const tap of taps) {
      await tap();
    }

    expect(listCalls('POST /requests')[0]?.body).toMatchObject({
      category: 'roads',
      fileIds: ['file-1'],
    });
    expect(taps.length).toBeLessThanOrEqual(5);
  });
});

describe('request detail', () => {
  async function renderRequest(role: Role, overrides: Partial<RequestDetailResponse> = {}) {
    mockApi({
      'GET /requests/request-1': { ...REQUEST, ...overrides },
      'GET /requests/request-1/messages': createPage([]),
      'PUT /requests/request-1/status': REQUEST,
      'PUT /requests/request-1/assignee': REQUEST,
    });
    await renderScreen(RequestScreen, { role, params: { id: REQUEST.id } });
    await screen.findByText(REQUEST.title);
  }

  test('offers only the allowed statuses', async () => {
    await renderRequest('owner');

    await pressButton('Actions');

    expect(screen.getByRole('button', { name: 'Close request' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Mark as resolved' })).toBeNull();
  });

  test('asks for confirmation before closing', async () => {
    await renderRequest('owner');

    await pressButton('Actions');
    await pressButton('Close request');

    expect(await screen.findByText('Close this request?')).toBeVisible();
    expect(listCalls('PUT /requests/request-1/status')).toEqual([]);
  });

  test('lets the household reopen a resolved request', async () => {
    await renderRequest('owner', { status: 'resolved', closesAt: '2027-05-17T08:00:00Z' });

    await pressButton('Reopen');

    expect(listCalls('PUT /requests/request-1/status')[0]?.body).toEqual({ status: 'in_progress' });
  });

  test('has no message input once closed', async () => {
    await renderRequest('owner', { status: 'closed', allowedStatuses: [] });

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('offers managers and technicians, but not guards, as assignees', async () => {
    const staff = [
      createUser('manager', { displayName: 'Iryna' }),
      createUser('technician', { displayName: 'Vasyl' }),
      createUser('guard', { displayName: 'Petro' }),
    ];
    mockApi({ 'GET /members': createPage(staff) });
    await renderRequest('manager');

    await pressButton('Assign');

    expect(await screen.findByText('Iryna')).toBeVisible();
    expect(screen.getByText('Vasyl')).toBeVisible();
    expect(screen.queryByText('Petro')).toBeNull();
  });
});
