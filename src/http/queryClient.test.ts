import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { registerCleanup } from '@/testing/resetApp';

import { queryClient, refreshResources } from './queryClient';

function observePosts() {
  const responders: ((value: string) => void)[] = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['posts'],
    queryFn: () => new Promise<string>((resolve) => responders.push(resolve)),
  });
  registerCleanup(observer.subscribe(() => undefined));
  return { responders, getData: () => observer.getCurrentResult().data };
}

test('a change during the first fetch causes a second fetch', async () => {
  const { responders, getData } = observePosts();

  const refresh = refreshResources(['posts']);
  responders[0]?.('before');
  await waitFor(() => expect(responders).toHaveLength(2));
  responders[1]?.('after');
  await refresh;

  expect(getData()).toBe('after');
});

test('a burst of changes shows the running fetch and adds only one more', async () => {
  const { responders, getData } = observePosts();

  for (let index = 0; index < 10; index += 1) {
    void refreshResources(['posts']);
  }
  responders[0]?.('first');

  await waitFor(() => expect(getData()).toBe('first'));
  expect(responders).toHaveLength(2);
});

test('a change to another resource causes no fetch', async () => {
  const { responders } = observePosts();
  responders[0]?.('first');

  await refreshResources(['bills']);

  expect(responders).toHaveLength(1);
});
