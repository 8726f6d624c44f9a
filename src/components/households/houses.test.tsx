import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { queryClient } from '@/http/queryClient';
import { createFakeServices } from '@/testing/fakeServices';
import { HOUSE, INVITE } from '@/testing/households';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { EditHouseScreen } from './EditHouseScreen';
import { HouseField } from './HouseField';
import { HouseFormScreen } from './HouseFormScreen';
import { HouseImportScreen } from './HouseImportScreen';
import { HousePickerSheet } from './HousePickerSheet';
import { HouseScreen } from './HouseScreen';
import { HousesScreen } from './HousesScreen';
import { InviteSheetScreen } from './InviteSheetScreen';
import { ManageScreen } from './ManageScreen';
import { TownScreen } from './TownScreen';

const OPTIONS = { role: 'manager', params: { id: HOUSE.id } } as const;
const OWNERLESS_HOUSE = { ...HOUSE, ownerId: null, ownerName: null, memberCount: 0 };

beforeEach(() => {
  mockApi({
    'GET /houses': createPage([HOUSE]),
    'GET /houses/house-12': HOUSE,
    'GET /members': createPage([]),
    'GET /invites': createPage([]),
    'GET /audit-entries': createPage([]),
  });
});

test('Manage opens a section', async () => {
  const { getPathname } = await renderScreen(ManageScreen, OPTIONS);

  await pressButton(/Service catalogue/);

  expect(getPathname()).toBe('/catalogue');
});

test('the house field shows the house chosen in its sheet', async () => {
  function Form() {
    const { control } = useForm({ defaultValues: { houseId: '' } });
    return <HouseField control={control} name="houseId" label="House" />;
  }
  await renderScreen(Form, { role: 'guard' });

  await pressButton('House: Choose');
  await pressButton(/House 12/);

  expect(await screen.findByRole('button', { name: 'House: House 12' })).toBeVisible();
});

test('the house picker says when the town has no houses', async () => {
  mockApi({ 'GET /houses': createPage([]) });

  await renderScreen(
    () => <HousePickerSheet title="House" onSelect={jest.fn()} onClose={jest.fn()} />,
    OPTIONS,
  );

  expect(await screen.findByText('No houses yet')).toBeOnTheScreen();
});

describe('house list', () => {
  test('shows the owner and the member count', async () => {
    await renderScreen(HousesScreen, OPTIONS);

    expect(await screen.findByText('Olena Koval · 2 people')).toBeVisible();
  });

  test('sends the search text and the filter to the server', async () => {
    await renderScreen(HousesScreen, OPTIONS);

    await pressButton('Not joined');
    await typeText('Address, name or account', ' 12 ');
    await advanceTime(300);

    expect(listCalls('GET /houses').at(-1)?.params).toMatchObject({
      search: '12',
      hasOwner: false,
    });
  });

  test('offers the import in a town without houses', async () => {
    mockApi({ 'GET /houses': createPage([]) });
    const { getPathname } = await renderScreen(HousesScreen, OPTIONS);

    await pressButton('Import from a file');

    expect(getPathname()).toBe('/houses/import');
  });
});

describe('house form', () => {
  test('shows a duplicate number beside its field', async () => {
    const fields = { number: 'Another house has this number.' };
    mockApi({ 'POST /houses': createErrorReply(409, 'house_exists', 'Not saved.', fields) });
    await renderScreen(HouseFormScreen, OPTIONS);

    await typeText('House number', '12');
    await pressButton('Add');

    expect(await screen.findByText(fields.number)).toBeVisible();
  });

  test('sends only a cleared hub id, as null', async () => {
    mockApi({ 'PATCH /houses/house-12': HOUSE });
    await renderScreen(EditHouseScreen, OPTIONS);

    await typeText('Alarm hub ID', '');
    await pressButton('Save');

    expect(listCalls('PATCH /houses/house-12')[0]?.body).toEqual({
      alarmHubId: null,
    });
  });
});

describe('house', () => {
  test('shows the overdue part of the balance', async () => {
    await renderScreen(HouseScreen, OPTIONS);

    expect(await screen.findByText(/400,00\s₴ overdue/)).toBeVisible();
  });

  test('invites an owner if it has none', async () => {
    mockApi({ 'GET /houses/house-12': OWNERLESS_HOUSE, 'POST /invites': INVITE });
    await renderScreen(HouseScreen, OPTIONS);

    await pressButton('Invite the owner');

    expect(listCalls('POST /invites')[0]?.body).toMatchObject({ role: 'owner', houseId: HOUSE.id });
  });

  test('is transferred only after a confirmation', async () => {
    mockApi({ 'POST /houses/house-12/transfer': OWNERLESS_HOUSE });
    await renderScreen(HouseScreen, OPTIONS);

    await pressButton(/Transfer to a new owner/);
    expect(listCalls('POST /houses/house-12/transfer')).toHaveLength(0);
    await pressButton('Transfer the house');
    await pressButton('Stays with the seller');

    expect(listCalls('POST /houses/house-12/transfer')[0]?.body).toEqual({
      balanceHolder: 'seller',
    });
  });

  test.each([
    [[/The same household/], { isSameHousehold: true }],
    [[/A new owner/, /Passes to the buyer/], { isSameHousehold: false, balanceHolder: 'buyer' }],
  ])('that was vacated sends the answers %s with its invite', async (answers, expected) => {
    mockApi({
      'GET /houses/house-12': { ...OWNERLESS_HOUSE, isVacated: true },
      'POST /invites': INVITE,
    });
    await renderScreen(HouseScreen, OPTIONS);

    await pressButton('Invite the owner');
    for (const answer of answers) {
      await pressButton(answer);
    }

    expect(listCalls('POST /invites')[0]?.body).toMatchObject(expected);
  });
});

test('the import counts new and updated houses on its button', async () => {
  const services = createFakeServices();
  services.files.pickDocument.mockResolvedValue([
    { uri: 'file:///houses.csv', name: 'houses.csv', mime: 'text/csv', size: 100 },
  ]);
  mockApi({
    'POST /houses/import': {
      sheetName: null,
      sheetNames: [],
      errorCount: 0,
      noticeCount: 0,
      problems: [],
      columns: [],
      ignoredColumns: [],
      newCount: 3,
      updatedCount: 2,
      unchangedCount: 7,
    },
  });
  await renderScreen(HouseImportScreen, { ...OPTIONS, services });

  await pressButton('Choose a file');

  expect(await screen.findByRole('button', { name: 'Import 5 houses' })).toBeEnabled();
});

describe('invite sheet', () => {
  test('is shared as a PDF', async () => {
    mockApi({
      'POST /houses/owner-invites': {
        townName: 'Sosnovyi Bir',
        invites: [
          {
            code: INVITE.code,
            expiresAt: INVITE.expiresAt,
            houseId: 'house-12',
            houseNumber: '12',
          },
        ],
      },
    });
    const { services } = await renderScreen(InviteSheetScreen, OPTIONS);

    await pressButton('Create and share PDF');
    await advanceTime(0);

    expect(services.sharing.shareHtmlAsPdf).toHaveBeenCalledWith(
      expect.stringContaining('K7MQ 2XHD'),
    );
  });

  test('is not offered when every house has an owner', async () => {
    mockApi({ 'GET /houses': createPage([]) });
    await renderScreen(InviteSheetScreen, OPTIONS);

    expect(await screen.findByText('Nobody to invite')).toBeVisible();
    expect(screen.queryByText('Create and share PDF')).toBeNull();
  });
});

describe('town details', () => {
  const town = {
    id: 'town',
    name: 'Sosnovyi Bir',
    timezone: 'Europe/Kyiv',
    officePhone: null,
    guardPhone: null,
    address: null,
    directions: null,
    normalRequestHours: 72,
    urgentRequestHours: 4,
  };
  beforeEach(() => mockApi({ 'GET /town': town, 'PATCH /town': town }));

  test('saves a phone', async () => {
    await renderScreen(TownScreen, OPTIONS);

    await typeText('Guard desk’s phone', '+380 44 000 00 02');
    await pressButton('Save');

    expect(listCalls('PATCH /town')[0]?.body).toMatchObject({ guardPhone: '+380 44 000 00 02' });
  });

  test('starts from the current values instead of the cached ones', async () => {
    await renderScreen(() => {
      queryClient.setQueryData(['town'], { ...town, name: 'Previous name' });
      return <TownScreen />;
    }, OPTIONS);

    expect(await screen.findByLabelText('Town name')).toHaveDisplayValue('Sosnovyi Bir');
  });

  test('requires a name', async () => {
    await renderScreen(TownScreen, OPTIONS);

    await typeText('Town name', ' ');
    await pressButton('Save');

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
  });
});
