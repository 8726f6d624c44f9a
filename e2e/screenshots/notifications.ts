import type { PushStatusResponse } from '../../src/http/generated/api.schemas';
import { defineScreenshots, type SceneContext } from '../support/screenshots';
import { API_URL } from '../support/stack';

/** The test stack always has a gateway, so the status is a mocked response. */
async function showPushStatus(
  { phone }: SceneContext,
  status: Partial<PushStatusResponse>,
  expectedText: string,
): Promise<void> {
  await phone.page.route(`${API_URL}/me/push-status`, (route) =>
    route.fulfill({
      json: { hasGateway: true, hasToken: true, unreachableGuardNames: [], ...status },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await phone.restartApp();
  await phone.getText(expectedText).scrollIntoViewIfNeeded();
}

defineScreenshots('notifications', [
  { name: 'siren-test', login: 'guard', path: '/siren-test', states: ['offline'] },
  {
    name: 'manager-no-gateway',
    login: 'manager',
    path: '/',
    prepare: (context) =>
      showPushStatus(context, { hasGateway: false }, context.texts.notifications.noGateway.title),
  },
  {
    name: 'manager-unreachable-guards',
    login: 'manager',
    path: '/',
    prepare: (context) =>
      showPushStatus(
        context,
        { unreachableGuardNames: ['Петро Бондар', 'Ігор Ткач'] },
        context.texts.notifications.unreachableGuards.message,
      ),
  },
  {
    name: 'guard-push-refused',
    login: 'guard',
    path: '/alarms',
    async prepare({ phone, texts }) {
      await phone.page.evaluate(() => localStorage.setItem('dev.pushRefused', 'true'));
      await phone.restartApp('/alarms');
      await phone.getText(texts.notifications.refused.title).waitFor();
    },
  },
]);
