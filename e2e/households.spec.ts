import { expect, test } from './support/fixtures';
import { joinTown, readInviteCode } from './support/signIn';

test.use({ townOptions: { language: 'en', features: [] } });

test(
  'a sign-in with an invite joins its house and uses up the invite',
  { tag: '@acceptance' },
  async ({ openApp, town }) => {
    const manager = await openApp('manager', `/houses/${town.houseIds['12']}`);
    await manager.pressButton('Invite a resident');
    const inviteCode = await readInviteCode(manager);

    const phone = await openApp(null);
    await phone.pressButton('Continue with e-mail');
    await joinTown(phone, { email: `taras@${town.emailDomain}`, name: 'Taras Koval', inviteCode });

    await expect(phone.getText(/House 12/)).toBeVisible();
    await expect(manager.getText('Resident · Used by Taras Koval')).toBeVisible();
    expect(await town.listItems('manager', '/invites')).toMatchObject([
      { usedBy: expect.any(String) },
    ]);
  },
);

test('the buyer of a house sees none of the previous household', async ({ openApp, town }) => {
  await town.callApi('owner', 'POST', '/requests', {
    category: 'other',
    description: 'The gate sticks',
  });
  const seller = await openApp('owner', '/requests');
  await expect(seller.getText('The gate sticks')).toBeVisible();
  const manager = await openApp('manager', '/houses');
  await manager.getInput('Address, name or account').fill('koval');
  await manager.pressButton(/House 12.*Olena Koval/);

  await manager.pressButton(/Transfer to a new owner/);
  await manager.pressButton('Transfer the house');

  await expect(seller.getText(/^Your house has passed to a new owner/)).toBeVisible();
  await expect(manager.getText('Nobody has joined yet')).toBeVisible();

  await manager.pressButton('Invite the owner');
  const inviteCode = await readInviteCode(manager);
  const buyer = await openApp(null, `/join?code=${encodeURIComponent(inviteCode)}`);
  await joinTown(buyer, { email: `buyer@${town.emailDomain}`, name: 'Halyna Bondar' });
  await buyer.restartApp('/requests');

  await expect(buyer.getText('No requests yet')).toBeVisible();
  await expect(manager.getButton(/Halyna Bondar.*Owner/)).toBeVisible();
  expect(await town.listItems('manager', '/requests')).toHaveLength(1);
});

test('a removed member is signed out live', async ({ openApp }) => {
  const resident = await openApp('resident', '/more');
  await expect(resident.getText('Andrii Koval')).toBeVisible();
  const owner = await openApp('owner', '/household');

  await owner.pressButton(/Andrii Koval/);
  await owner.pressButton('Remove');
  await owner.page.getByRole('dialog', { name: 'Remove Andrii Koval?' }).waitFor();
  await owner.pressButton('Remove');

  await expect(resident.getText('You’ve been signed out')).toBeVisible();
  await expect(owner.getText('Andrii Koval')).toBeHidden();
});

test('an owner deletes their account after handing over ownership', async ({ openApp, town }) => {
  const phone = await openApp('owner', '/delete-account');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');

  await phone.pressButton('First make another member of your household the owner.');
  await phone.pressButton(/Andrii Koval/);
  await phone.pressButton('Make the owner');
  await phone.page.getByRole('dialog', { name: 'Make Andrii Koval the owner?' }).waitFor();
  await phone.pressButton('Make the owner');
  await expect(phone.getText('The owner manages the household')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');

  await expect(phone.getButton('Continue with e-mail')).toBeVisible();
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  expect(await town.listItems('resident', '/members')).toMatchObject([{ role: 'owner' }]);
});

test('an invited guard joins the staff', async ({ openApp, town }) => {
  const manager = await openApp('manager', '/staff');
  await manager.pressButton('Invite a colleague');
  await manager.pressButton('Guard');
  const inviteCode = await readInviteCode(manager);

  const guard = await openApp(null, '/sign-in');
  await joinTown(guard, { email: `ivan@${town.emailDomain}`, name: 'Ivan Bilyk', inviteCode });

  await expect(manager.getButton(/Ivan Bilyk.*Guard/)).toBeVisible();
});

test('a duplicate house number is refused beside its field', async ({ openApp }) => {
  const phone = await openApp('manager', '/houses');
  await phone.pressButton('Add a house');
  await phone.getInput('House number').fill('12-a');
  await phone.pressButton('Add');
  await expect(phone.getText(/already/).first()).toBeVisible();

  await phone.getInput('House number').fill('120');
  await phone.pressButton('Add');

  await expect(phone.page.getByRole('heading', { name: 'House 120' })).toBeVisible();
});
