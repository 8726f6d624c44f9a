import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/useSessionStore';
import { useSignInStore } from '@/stores/useSignInStore';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';
import { createUser } from '@/testing/session';

import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import { InviteCodeScreen } from './InviteCodeScreen';
import { InviteLinkScreen } from './InviteLinkScreen';
import { WelcomeScreen } from './WelcomeScreen';

const NOW = '2027-05-10T09:00:00Z';
const SIGNED_OUT = { role: null, now: NOW };
const CREDENTIALS = { token: 'new-token', user: createUser('owner') };

beforeEach(() => {
  useSignInStore.setState({
    email: 'olena@sadyba.test',
    code: '482915',
    inviteCode: '',
    displayName: '',
    codeRequestedAt: Date.parse(NOW),
  });
});

test('the language can be changed before signing in', async () => {
  await renderScreen(WelcomeScreen, SIGNED_OUT);

  await pressButton('English');
  await pressButton('Українська');

  expect(await screen.findByText('Увійти через пошту')).toBeVisible();
});

test("the server's refusal of an address appears under the field", async () => {
  mockApi({
    'POST /auth/request': createErrorReply(422, 'invalid_input', 'Invalid.', {
      email: 'Check the address.',
    }),
  });
  await renderScreen(EmailScreen, SIGNED_OUT);

  await pressButton('Send code');

  expect(await screen.findByText('Check the address.')).toBeVisible();
});

test('a pasted code with a space signs in', async () => {
  mockApi({ 'POST /auth/verify': CREDENTIALS });
  await renderScreen(CodeScreen, SIGNED_OUT);

  await typeText('Code from the e-mail', '123 456');
  await advanceTime(100);

  expect(listCalls('POST /auth/verify')[0]?.body.code).toBe('123456');
  expect(useSessionStore.getState().session?.token).toBe('new-token');
});

test.each(['12', '111111'])('a code pasted after "%s" replaces it', async (previousCode) => {
  mockApi({ 'POST /auth/verify': createErrorReply(422, 'code_invalid', 'Wrong code.') });
  await renderScreen(CodeScreen, SIGNED_OUT);
  await typeText('Code from the e-mail', previousCode);
  await advanceTime(100);

  await typeText('Code from the e-mail', `${previousCode}654321`);

  expect(listCalls('POST /auth/verify').at(-1)?.body.code).toBe('654321');
});

test('an e-mail without an account continues to the invite', async () => {
  mockApi({ 'POST /auth/verify': createErrorReply(409, 'invite_required', 'Enter your invite.') });
  const { getPathname } = await renderScreen(CodeScreen, SIGNED_OUT);

  await typeText('Code from the e-mail', '123456');
  await advanceTime(100);

  expect(getPathname()).toBe('/sign-in/invite');
});

test('a new code can be requested only after 30 seconds', async () => {
  await renderScreen(CodeScreen, SIGNED_OUT);
  expect(screen.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();

  await advanceTime(30_000);
  await pressButton('Send a new code');

  expect(listCalls('POST /auth/request')).toHaveLength(1);
});

test('joining needs a name', async () => {
  await renderScreen(InviteCodeScreen, SIGNED_OUT);
  await typeText('Invite code', 'K7MQ2XHD');

  await pressButton('Join the town');

  expect(await screen.findByText('Fill in this field.')).toBeVisible();
  expect(listCalls('POST /auth/verify')).toEqual([]);
});

test('the invite and name are kept when the e-mail code has expired', async () => {
  mockApi({ 'POST /auth/verify': createErrorReply(422, 'code_expired', 'Expired.') });
  await renderScreen(InviteCodeScreen, SIGNED_OUT);
  await typeText('Invite code', 'K7MQ2XHD');
  await typeText('Your name', 'Taras');

  await pressButton('Join the town');

  expect(useSignInStore.getState()).toMatchObject({ inviteCode: 'K7MQ2XHD', displayName: 'Taras' });
});

test('an invite link fills in the invite code', async () => {
  await renderScreen(InviteLinkScreen, { ...SIGNED_OUT, params: { code: 'K7MQ2XHD' } });

  expect(useSignInStore.getState().inviteCode).toBe('K7MQ2XHD');
});
