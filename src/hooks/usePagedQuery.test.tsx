import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { REFRESH_DELAYS_MS } from '@/constants/resources';
import type { PageParams } from '@/http/pagination';
import { getSocket } from '@/testing/fakeSocket';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const POST_IDS = Array.from({ length: 80 }, (_item, index) => String(179 - index));

let serverIds: string[];
let list: PagedQuery<{ id: string }>;
const fetchPage = jest.fn(async ({ cursor = '999', limit = 20 }: PageParams) => {
  const ids = serverIds.filter((id) => id < cursor);
  const items = ids.slice(0, limit).map((id) => ({ id }));
  return { items, nextCursor: ids.length > limit ? (ids[limit - 1] ?? null) : null };
});

function Feed() {
  const query = usePagedQuery({ queryKey: ['posts', 'list'], fetchPage });
  useEffect(() => {
    list = query;
  });
  return null;
}

const listIds = () => list.data?.map(({ id }) => id);
const listCursors = () => fetchPage.mock.calls.map(([{ cursor }]) => cursor);

async function receiveEvent(eventName: string, postId: string) {
  getSocket().receiveEvent(eventName, { postId });
  await advanceTime(REFRESH_DELAYS_MS.town.max + 100);
}

async function scrollTo(id: string) {
  await act(async () => list.setVisibleIds?.([id]));
  await advanceTime(100);
}

beforeEach(async () => {
  serverIds = [...POST_IDS];
  await renderScreen(Feed);
  for (let pageCount = 1; pageCount < 3; pageCount += 1) {
    await advanceTime(100);
    await act(async () => list.fetchMore?.());
  }
  await advanceTime(REFRESH_DELAYS_MS.reconnect.max);
  fetchPage.mockClear();
});

test('a new item costs one request and leaves no gap before the later pages', async () => {
  serverIds.unshift('180');
  await receiveEvent('post:new', '180');

  expect(listCursors()).toEqual([undefined]);
  expect(listIds()).toEqual(serverIds.slice(0, 61));
});

test('a removed item leaves no duplicate', async () => {
  serverIds.splice(3, 1);
  await receiveEvent('post:changed', '176');

  expect(listIds()).toEqual(serverIds.slice(0, 59));
});

test('more than a page of new items replaces the list', async () => {
  serverIds.unshift(...Array.from({ length: 25 }, (_item, index) => String(300 - index)));
  await receiveEvent('post:new', '300');

  expect(listIds()).toEqual(serverIds.slice(0, 20));
});

test('a page off screen is refetched when it scrolls into view', async () => {
  serverIds = serverIds.filter((id) => id !== '130');
  await receiveEvent('post:changed', '130');
  await scrollTo('135');

  expect(listCursors()).toEqual([undefined, '140']);
  expect(listIds()).not.toContain('130');
});

test('a comment refetches the page of its post if that is on screen', async () => {
  await scrollTo('150');
  await receiveEvent('comment:changed', '179');
  await receiveEvent('comment:changed', '150');

  expect(listCursors()).toEqual(['160']);
});

test('a covered screen refetches only when it regains focus', async () => {
  await act(async () => router.push('/events'));
  await receiveEvent('post:new', '180');
  expect(listCursors()).toEqual([]);

  await act(async () => router.back());
  await advanceTime(100);
  expect(listCursors()).toEqual([undefined]);
});
