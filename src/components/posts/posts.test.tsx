import { screen } from '@testing-library/react-native';

import type { PostResponse } from '@/http/generated/api.schemas';
import { getSocket } from '@/testing/fakeSocket';
import { pressButton, typeText } from '@/testing/interactions';
import {
  createErrorReply,
  createPage,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { Feed } from './Feed';
import { PostFormScreen } from './PostFormScreen';
import { PostScreen } from './PostScreen';

const POST: PostResponse = {
  id: 'post-1',
  authorId: 'neighbour',
  authorName: 'Mariana',
  authorRole: 'owner',
  authorHouseNumber: '14',
  title: 'Found a cat',
  body: 'Green collar.',
  images: [],
  imageUrls: [],
  document: null,
  pinned: false,
  hidden: false,
  isUnread: true,
  commentCount: 0,
  createdAt: '2027-05-10T07:00:00Z',
  editedAt: null,
};

describe('feed', () => {
  const renderFeed = () => renderScreen(() => <Feed summary={null} unreadCount={0} />);

  test('shows the author, house and age of a post', async () => {
    mockApi({ 'GET /posts': createPage([POST]) });
    await renderFeed();

    expect(await screen.findByText('Mariana · House 14 · 2 hours ago')).toBeVisible();
  });

  test('shows a new post when the socket announces it', async () => {
    mockApi({ 'GET /posts': createPage([]) });
    await renderFeed();
    await screen.findByText('No news yet');

    mockApi({ 'GET /posts': createPage([POST]) });
    getSocket().receiveEvent('post:new');

    expect(await screen.findByText('Found a cat')).toBeVisible();
  });

  test('loads on Retry after a failure', async () => {
    mockApi({ 'GET /posts': createErrorReply(503, 'unavailable', 'Try later.') });
    await renderFeed();
    await screen.findByText('Try later.');

    mockApi({ 'GET /posts': createPage([POST]) });
    await pressButton('Retry');

    expect(await screen.findByText('Found a cat')).toBeVisible();
  });
});

describe('post', () => {
  beforeEach(() => {
    mockApi({
      'GET /posts/post-1': POST,
      'GET /posts/post-1/comments': createPage([]),
      'POST /posts/post-1/read': null,
    });
  });

  test('is marked read once opened', async () => {
    await renderScreen(PostScreen, { params: { id: POST.id } });
    await screen.findByText('Green collar.');

    expect(listCalls('POST /posts/post-1/read')).toHaveLength(1);
  });

  test('keeps the text typed while a comment is being sent', async () => {
    mockApi({
      'POST /posts/post-1/comments': () => new Promise((resolve) => setTimeout(resolve, 5000, {})),
    });
    await renderScreen(PostScreen, { params: { id: POST.id } });
    await typeText('Write a comment', 'She is ours.');
    await pressButton('Send');

    await typeText('Write a comment', 'She is ours. Coming now');
    await advanceTime(5100);

    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Coming now');
  });

  test('confirms that a comment was added', async () => {
    mockApi({ 'POST /posts/post-1/comments': {} });
    await renderScreen(PostScreen, { params: { id: POST.id } });
    await typeText('Write a comment', 'She is ours.');

    await pressButton('Send');

    expect(await screen.findByText('Comment added')).toBeOnTheScreen();
  });

  test('can be pinned by a manager', async () => {
    await renderScreen(PostScreen, { role: 'manager', params: { id: POST.id } });

    await pressButton('Actions');
    await pressButton('Pin');

    expect(listCalls('PATCH /posts/post-1')[0]?.body).toEqual({ pinned: true });
  });
});

describe('post form', () => {
  async function fillForm() {
    await typeText('Title', 'Apples');
    await typeText('Text', 'Two crates.');
  }

  test('refuses a title past the limit without calling the server', async () => {
    await renderScreen(PostFormScreen);
    await fillForm();
    await typeText('Title', 'a'.repeat(121));

    await pressButton('Publish');

    expect(await screen.findByText('The limit is 120 characters.')).toBeVisible();
    expect(listCalls('POST /posts')).toEqual([]);
  });

  test('repeats the text and client id after a lost reply', async () => {
    mockApi({ 'POST /posts': NETWORK_FAILURE });
    await renderScreen(PostFormScreen);
    await fillForm();
    await pressButton('Publish');

    await setOffline(false);
    await pressButton('Publish');

    const [firstCall, secondCall] = listCalls('POST /posts');
    expect(firstCall?.body).toMatchObject({ title: 'Apples', clientId: expect.any(String) });
    expect(secondCall?.body).toEqual(firstCall?.body);
  });

  test('closes after publishing', async () => {
    mockApi({ 'POST /posts': POST });
    const { getPathname } = await renderScreen(PostFormScreen);
    await fillForm();

    await pressButton('Publish');
    await advanceTime(100);

    expect(getPathname()).toBe('/');
  });

  test('asks before discarding typed text', async () => {
    await renderScreen(PostFormScreen);
    await fillForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeVisible();
  });

  test('cannot be submitted offline', async () => {
    await renderScreen(PostFormScreen);

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

test('a new comment leads a long thread without waiting for a refetch', async () => {
  const comment = { ...POST, id: 'old', postId: POST.id, text: 'An old comment' };
  mockApi({
    'GET /posts/post-1': POST,
    'GET /posts/post-1/comments': createPage([comment], 'next'),
  });
  await renderScreen(PostScreen, { params: { id: POST.id } });
  await screen.findByText('An old comment');
  mockApi({
    'GET /posts/post-1/comments': () => new Promise(() => undefined),
    'POST /posts/post-1/comments': { ...comment, id: 'new', text: 'A new comment' },
  });

  await typeText('Write a comment', 'A new comment');
  await pressButton('Send');
  await advanceTime(100);

  expect(screen.getAllByText(/^An? \w+ comment$/)[0]).toHaveTextContent('A new comment');
});
