import { screen } from '@testing-library/react-native';

import { PHOTO } from '@/testing/fakeServices';
import { getSocket } from '@/testing/fakeSocket';
import { pressButton, typeText } from '@/testing/interactions';
import {
  type ApiCall,
  createErrorReply,
  createPage,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';
import { MESSAGE, REQUEST } from '@/testing/serviceRequests';

import * as messageBubble from './MessageBubble';
import * as messageList from './MessageList';
import { RequestScreen } from './RequestScreen';

const LIST_ROUTE = 'GET /requests/request-1/messages';
const CREATE_ROUTE = 'POST /requests/request-1/messages';
const READ_ROUTE = 'POST /requests/request-1/read';
const REFUSAL = createErrorReply(409, 'request_closed', 'This request is closed.');

function createOwnMessage({ body }: ApiCall) {
  return { ...MESSAGE, ...body, id: 'message-2', authorId: 'owner', authorRole: 'owner' as const };
}

async function renderChat() {
  mockApi({
    'GET /requests/request-1': REQUEST,
    [LIST_ROUTE]: createPage([MESSAGE]),
    [READ_ROUTE]: null,
  });
  const result = await renderScreen(RequestScreen, { params: { id: REQUEST.id } });
  await screen.findByText(MESSAGE.text);
  return result;
}

async function sendMessage(text: string) {
  await typeText('Message', text);
  await pressButton('Send');
  await advanceTime(100);
}

afterEach(() => jest.restoreAllMocks());

test('joins the socket room of the request', async () => {
  await renderChat();

  expect(getSocket().emit).toHaveBeenCalledWith('join', 'request:request-1', expect.any(Function));
});

test('marks the request read again when a message arrives', async () => {
  await renderChat();

  mockApi({ [LIST_ROUTE]: createPage([{ ...MESSAGE, id: 'message-2', text: 'Done' }, MESSAGE]) });
  getSocket().receiveEvent('message:new');
  await screen.findByText('Done');
  await advanceTime(100);

  expect(listCalls(READ_ROUTE)).toHaveLength(2);
});

test('typing does not render the message list', async () => {
  const renderSpy = jest.spyOn(messageList, 'MessageList');
  await renderChat();
  await advanceTime(100);
  const renderCount = renderSpy.mock.calls.length;

  await typeText('Message', 'Thank you');

  expect(renderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(renderCount);
});

test('typing does not render a sent or a queued message', async () => {
  const renderSpy = jest.spyOn(messageBubble, 'MessageBubble');
  mockApi({ [CREATE_ROUTE]: () => new Promise(() => undefined) });
  await renderChat();
  await sendMessage('Thank you');
  const renderCount = renderSpy.mock.calls.length;

  await typeText('Message', 'We are home');
  await advanceTime(100);

  expect(renderCount).toBeGreaterThan(1);
  expect(renderSpy).toHaveBeenCalledTimes(renderCount);
});

describe('a draft in a request that has just closed', () => {
  beforeEach(async () => {
    await renderChat();
    await typeText('Message', 'It is out again');
    mockApi({ 'GET /requests/request-1': { ...REQUEST, status: 'closed', allowedStatuses: [] } });
    getSocket().receiveEvent('request:status');
    await screen.findByText(/This request is closed/);
  });

  test('stays visible', () => {
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('It is out again');
  });

  test('cannot be sent', () => {
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

test('shows a message as sending until the server answers', async () => {
  mockApi({ [CREATE_ROUTE]: () => new Promise(() => undefined) });
  await renderChat();

  await sendMessage('Thank you');

  expect(await screen.findByText('Sending')).toBeVisible();
});

test('shows a stored message once while its reply is pending', async () => {
  mockApi({
    [CREATE_ROUTE]: (call) => {
      mockApi({ [LIST_ROUTE]: createPage([createOwnMessage(call), MESSAGE]) });
      getSocket().receiveEvent('message:new');
      return new Promise(() => undefined);
    },
  });
  await renderChat();

  await sendMessage('Thank you');
  await advanceTime(500);

  expect(screen.getAllByText('Thank you')).toHaveLength(1);
  expect(screen.queryByText('Sending')).toBeNull();
});

test('keeps a sent message on screen when the refetch fails', async () => {
  await renderChat();
  mockApi({ [CREATE_ROUTE]: createOwnMessage, [LIST_ROUTE]: NETWORK_FAILURE });

  await sendMessage('Thank you');

  expect(screen.getByText('Thank you')).toBeVisible();
});

test('retains the file of a queued attachment', async () => {
  mockApi({ 'POST /files': NETWORK_FAILURE });
  const { services } = await renderChat();
  await pressButton('Attach');
  await pressButton('Take a photo');

  await pressButton('Send');

  expect(services.files.retainFile).toHaveBeenCalledWith(expect.objectContaining(PHOTO));
});

test('restores the draft when its attachment cannot be retained', async () => {
  const { services } = await renderChat();
  services.files.retainFile.mockRejectedValue(new Error('No space left on device'));
  await pressButton('Attach');
  await pressButton('Take a photo');

  await sendMessage('See the photo');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See the photo');
});

describe('a refused message', () => {
  beforeEach(async () => {
    mockApi({ [CREATE_ROUTE]: REFUSAL });
    await renderChat();
    await sendMessage('Thank you');
  });

  test('shows the reason', async () => {
    expect(await screen.findByText('Not sent. This request is closed.')).toBeVisible();
  });

  test('is retried with the same client id', async () => {
    await pressButton('Retry');

    const [firstCall, secondCall] = listCalls(CREATE_ROUTE);
    expect(secondCall?.body).toEqual(firstCall?.body);
  });

  test('can be discarded', async () => {
    await pressButton('Discard');
    await pressButton('Delete');

    expect(screen.queryByText('Thank you')).toBeNull();
  });
});
