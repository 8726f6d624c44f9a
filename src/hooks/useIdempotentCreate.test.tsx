import { screen } from '@testing-library/react-native';

import { BookingsScreen } from '@/components/bookings/BookingsScreen';
import { NewReadingScreen } from '@/components/meters/NewReadingScreen';
import { CommentComposer } from '@/components/posts/CommentComposer';
import { PostFormScreen } from '@/components/posts/PostFormScreen';
import { pressButton, typeText } from '@/testing/interactions';
import {
  type ApiCall,
  createErrorReply,
  createPage,
  createReplayReply,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

const QUESTION = 'Your earlier attempt was already saved';
const KEEP = 'Keep that version, without my later changes';
const SEND_AS_NEW = 'Send the changed version too, as a new entry';

/** Mocks `route` to save each new `clientId`, and to lose the first response. */
function mockLostFirstReply(route: string, fields: object = {}): object[] {
  const records: Record<string, unknown>[] = [];
  mockApi({
    [route]: ({ body }: ApiCall) => {
      const savedRecord = records.find(({ clientId }) => clientId === body.clientId);
      if (savedRecord) {
        return createReplayReply(savedRecord);
      }
      records.push({ ...body, ...fields });
      return records.length === 1 ? NETWORK_FAILURE : { ...body };
    },
  });
  return records;
}

async function pressAndReconnect(buttonName: string | RegExp): Promise<void> {
  await pressButton(buttonName);
  await advanceTime(100);
  await setOffline(false);
}

describe('a form', () => {
  async function renderPostForm() {
    const result = await renderScreen(PostFormScreen);
    await typeText('Text', 'Two crates.');
    return result;
  }

  async function publishPost(title: string): Promise<void> {
    await typeText('Title', title);
    await pressAndReconnect('Publish');
  }

  async function publishEditAfterLostReply() {
    const posts = mockLostFirstReply('POST /posts');
    const { getPathname } = await renderPostForm();
    await publishPost('Apples');
    await publishPost('Pears');
    return { posts, getPathname };
  }

  test('closes without a question when an unchanged retry is replayed', async () => {
    const posts = mockLostFirstReply('POST /posts');
    const { getPathname } = await renderPostForm();

    await publishPost('Apples');
    await publishPost('Apples');

    expect(getPathname()).toBe('/');
    expect(posts).toHaveLength(1);
  });

  test('saves an edit without a question when the first attempt never arrived', async () => {
    mockApi({ 'POST /posts': NETWORK_FAILURE });
    const { getPathname } = await renderPostForm();
    await publishPost('Apples');

    mockApi({ 'POST /posts': { id: 'post-1' } });
    await publishPost('Pears');

    expect(getPathname()).toBe('/');
  });

  test('does not take a refused attempt for the saved version', async () => {
    mockApi({ 'POST /posts': createErrorReply(422, 'invalid_input', 'Refused.') });
    const { getPathname } = await renderPostForm();
    await publishPost('Apples');

    mockLostFirstReply('POST /posts');
    await publishPost('Pears');
    await publishPost('Pears');

    expect(getPathname()).toBe('/');
  });

  test('asks instead of showing success when an edit is not applied', async () => {
    await publishEditAfterLostReply();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.queryByText('Post published')).toBeNull();
  });

  test('hides the earlier error once it asks', async () => {
    await publishEditAfterLostReply();

    expect(screen.queryByText('No connection. Try again when you’re online.')).toBeNull();
  });

  test('closes with one record when the saved version is kept', async () => {
    const { posts, getPathname } = await publishEditAfterLostReply();

    await pressAndReconnect(KEEP);

    expect(getPathname()).toBe('/');
    expect(posts).toMatchObject([{ title: 'Apples' }]);
  });

  test('sends the edit as a second record on request', async () => {
    const { posts } = await publishEditAfterLostReply();

    await pressAndReconnect(SEND_AS_NEW);

    expect(posts).toMatchObject([{ title: 'Apples' }, { title: 'Pears' }]);
  });

  test('keeps the edit and says that it is unsaved when the question is dismissed', async () => {
    await publishEditAfterLostReply();

    await pressAndReconnect('Close');

    expect(screen.getByText('Your latest changes haven’t been saved.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pears');
  });

  test('asks again on the next attempt after a dismissal', async () => {
    await publishEditAfterLostReply();
    await pressAndReconnect('Close');

    await pressAndReconnect('Publish');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('uploads a photo again for the second record', async () => {
    const posts = mockLostFirstReply('POST /posts');
    mockApi({ 'POST /files': () => ({ id: `file-${listCalls('POST /files').length}` }) });
    await renderPostForm();
    await pressButton('Attach');
    await pressButton('Take a photo');
    await publishPost('Apples');
    await publishPost('Pears');

    await pressAndReconnect(SEND_AS_NEW);

    expect(posts).toMatchObject([{ fileIds: ['file-1'] }, { fileIds: ['file-2'] }]);
  });
});

test('a comment edited after a lost reply can be sent as a second comment', async () => {
  const comments = mockLostFirstReply('POST /posts/post-1/comments');
  await renderScreen(() => <CommentComposer postId="post-1" />);
  for (const text of ['At five', 'At six']) {
    await typeText('Write a comment', text);
    await pressAndReconnect('Send');
  }

  await pressAndReconnect(SEND_AS_NEW);

  expect(comments).toMatchObject([{ text: 'At five' }, { text: 'At six' }]);
});

test('a confirmation that the retry lacks does not count as an edit', async () => {
  const route = 'POST /meters/meter-1/readings';
  mockApi({
    'GET /meters/meter-1': { id: 'meter-1', utility: 'water', active: true, lastValue: 100 },
    [route]: createErrorReply(409, 'unusual_consumption', 'Is it right?'),
  });
  const { getPathname } = await renderScreen(NewReadingScreen, { params: { id: 'meter-1' } });
  await typeText('Reading', '900');
  await pressButton('Send');
  mockLostFirstReply(route);
  await pressAndReconnect('Yes, it’s right');

  await pressAndReconnect('Send');

  expect(getPathname()).toBe('/');
});

test.each([
  ['booked', 1],
  ['cancelled', 2],
])('a retry that replays a %s booking leaves %i on the server', async (status, expectedCount) => {
  const bookings = mockLostFirstReply('POST /bookings', { status });
  mockApi({
    'GET /facilities': createPage([{ id: 'court', name: 'Tennis court', slotMinutes: 60 }]),
    'GET /facilities/court/slots': createPage([
      { start: '2027-05-10T15:00:00Z', end: '2027-05-10T16:00:00Z' },
    ]),
    'GET /bookings': createPage([]),
  });
  await renderScreen(BookingsScreen);
  await pressButton('18:00');

  await pressAndReconnect(/^Book Mon/);
  await pressAndReconnect(/^Book Mon/);

  expect(bookings).toHaveLength(expectedCount);
});
