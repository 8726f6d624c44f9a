import { expect } from '@playwright/test';

import type { Phone } from './Phone';
import { readSignInCode } from './town';

interface NewMember {
  email: string;
  name: string;
  /** Omitted if the invite link has filled it in. */
  inviteCode?: string;
}

/** Completes a first sign-in, starting on the e-mail step. */
export async function joinTown(phone: Phone, { email, name, inviteCode }: NewMember) {
  await phone.getInput('E-mail').fill(email);
  await phone.pressButton('Send code');
  const code = await readSignInCode(phone.page.request, email);
  await phone.getInput('Code from the e-mail').fill(code);
  if (inviteCode) {
    await phone.getInput('Invite code').fill(inviteCode);
  }
  await phone.getInput('Your name').fill(name);
  await phone.pressButton('Join the town');
  await expect(phone.page.getByRole('tab', { name: 'More' })).toBeVisible();
}

/** Reads the code from the open invite sheet, and closes it. */
export async function readInviteCode(phone: Phone): Promise<string> {
  const code = await phone.page
    .getByRole('dialog')
    .getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/)
    .innerText();
  await phone.pressButton('Close');
  return code;
}
