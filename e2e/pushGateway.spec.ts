import type { APIRequestContext } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { STAND_IN_URL } from './support/stack';

const GATEWAY_URL = `${STAND_IN_URL}/push-gateway`;
const ANDROID_PUSH = { platform: 2, tokens: ['token'], title: 'Panic', data: {} };
const IOS_PUSH = { ...ANDROID_PUSH, platform: 1, topic: 'ua.sadyba.app' };

function sendPushes(request: APIRequestContext, notifications: object[]) {
  return request.post(`${GATEWAY_URL}/api/push`, { data: { notifications } });
}

test.beforeEach(({ request }) => expect(() => request.get(STAND_IN_URL)).toPass());

test('the push stand-in delivers an iOS push with the bundle id', async ({ request }) => {
  await sendPushes(request, [{ ...IOS_PUSH, tokens: ['iphone'] }]);

  const response = await request.post(`${GATEWAY_URL}/devices/iphone/receive`);

  expect(await response.json()).toMatchObject([{ title: 'Panic' }]);
});

for (const [expectedError, push] of Object.entries({
  MissingTopic: { ...IOS_PUSH, topic: undefined },
  TopicDisallowed: { ...IOS_PUSH, topic: 'com.example.app' },
  BadCollapseId: { ...IOS_PUSH, collapse_id: 'x'.repeat(65) },
  'topic makes an Android push a broadcast': { ...ANDROID_PUSH, topic: 'ua.sadyba.app' },
})) {
  test(`the push stand-in logs "${expectedError}"`, async ({ request }) => {
    const response = await sendPushes(request, [{ ...push, notif_id: 'push-1' }]);

    expect(await response.json()).toMatchObject({
      logs: [{ notif_id: 'push-1', error: expectedError }],
    });
  });
}

for (const [description, pushes] of Object.entries({
  'more than 100 notifications': Array<object>(101).fill(IOS_PUSH),
  'no token': [{ ...IOS_PUSH, tokens: [] }],
  'a ttl without a unit': [{ ...ANDROID_PUSH, android: { ttl: '60' } }],
})) {
  test(`the push stand-in answers 400 to ${description}`, async ({ request }) => {
    expect((await sendPushes(request, pushes)).status()).toBe(400);
  });
}
