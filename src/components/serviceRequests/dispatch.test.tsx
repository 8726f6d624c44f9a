import { fireEvent, screen } from '@testing-library/react-native';

import type { RequestDetailResponse, Role } from '@/http/generated/api.schemas';
import { PHOTO } from '@/testing/fakeServices';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';
import { MESSAGE, REQUEST } from '@/testing/serviceRequests';

import { NewRequestScreen } from './NewRequestScreen';
import { RefusedMessagesNotice } from './RefusedMessagesNotice';
import { RequestRow } from './RequestRow';
import { RequestScreen } from './RequestScreen';

const CREATE_ROUTE = 'POST /requests/request-1/messages';
const RESOLVED = { status: 'resolved', resolvedAt: '2027-05-10T08:00:00Z' } as const;

async function renderChat(
  role: Role,
  overrides: Partial<RequestDetailResponse> = {},
  Screen = RequestScreen,
) {
  mockApi({
    'GET /requests/request-1': { ...REQUEST, ...overrides },
    'GET /requests/request-1/messages': createPage([MESSAGE]),
    'POST /requests/request-1/read': null,
    [CREATE_ROUTE]: { ...MESSAGE, id: 'message-2', text: 'Stored' },
  });
  await renderScreen(Screen, { role, params: { id: REQUEST.id } });
  await screen.findByText(MESSAGE.text);
}

async function getSentMessage() {
  await advanceTime(100);
  return listCalls(CREATE_ROUTE).at(-1)?.body;
}

test('a note is marked in the composer and sent as internal', async () => {
  await renderChat('manager');

  await pressButton('Staff note');
  await typeText('Note for staff', 'Call first');
  await pressButton('Send');

  expect(screen.getByText(/Only staff see this/)).toBeVisible();
  expect(await getSentMessage()).toMatchObject({ text: 'Call first', isInternal: true });
});

test.each([
  ['Reopen and send', 'in_progress'],
  ['Only send the message', undefined],
])('a message in a resolved request follows the choice "%s"', async (choice, expectedStatus) => {
  await renderChat('owner', RESOLVED);
  await typeText('Message', 'Still leaking');
  await pressButton('Send');

  await pressButton(choice);

  const { text, status } = (await getSentMessage()) ?? {};
  expect([text, status]).toEqual(['Still leaking', expectedStatus]);
});

test('one tap rates the work', async () => {
  mockApi({ 'PUT /requests/request-1/rating': { ...REQUEST, ...RESOLVED } });
  await renderChat('owner', RESOLVED);

  await pressButton('4 of 5');
  await advanceTime(100);

  expect(listCalls('PUT /requests/request-1/rating')[0]?.body).toEqual({ score: 4 });
});

test('staff are told that the household has left', async () => {
  await renderChat('manager', { hasHouseholdLeft: true, hasRecipients: false });

  expect(screen.getByText('Household has left')).toBeVisible();
});

test('a technician resolves the request with the last message', async () => {
  await renderChat('technician', { assigneeId: 'technician' });

  await pressButton('Finish the job');
  await pressButton('Mark as resolved');

  expect(await getSentMessage()).toMatchObject({ status: 'resolved' });
});

describe('a message with a damaged attachment', () => {
  function ChatWithMarks() {
    return (
      <>
        <RefusedMessagesNotice />
        <RequestRow request={REQUEST} />
        <RequestScreen />
      </>
    );
  }

  beforeEach(async () => {
    mockApi({ 'POST /files': createErrorReply(422, 'unsupported_file', 'It is damaged.') });
    await renderChat('owner', {}, ChatWithMarks);
    await pressButton('Attach');
    await pressButton('Take a photo');
    await typeText('Message', 'See the photo');
    await pressButton('Send');
    await screen.findByText(`Not sent. “${PHOTO.name}”: It is damaged.`);
  });

  test('is marked outside the chat', () => {
    expect(screen.getByText('1 message wasn’t sent')).toBeVisible();
    expect(screen.getByText('Message not sent')).toBeVisible();
  });

  test('is sent once that file is removed', async () => {
    await pressButton('Remove a file');
    await screen.findByText('Send it without which file?');
    await fireEvent.press(screen.getByText(PHOTO.name));

    expect(await getSentMessage()).toMatchObject({ text: 'See the photo', fileIds: [] });
  });
});

describe("a manager's form", () => {
  beforeEach(async () => {
    mockApi({ 'POST /requests': REQUEST });
    await renderScreen(NewRequestScreen, { role: 'manager' });
    await typeText('What happened?', 'The swing is broken');
  });

  test('needs a house unless it is for a common area', async () => {
    await pressButton('Send request');

    expect(await screen.findByText('Choose one of the options.')).toBeVisible();
  });

  test('sends the location and the caller', async () => {
    await pressButton('Common area');
    await typeText('Where', 'Playground');
    await typeText('Caller’s name', 'Hanna');

    await pressButton('Send request');
    await advanceTime(100);

    expect(listCalls('POST /requests')[0]?.body).toMatchObject({
      location: 'Playground',
      callerName: 'Hanna',
    });
  });
});
