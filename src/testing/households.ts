import type {
  HouseDetailResponse,
  InviteResponse,
  MemberResponse,
  Role,
} from '@/http/generated/api.schemas';

export const HOUSE: HouseDetailResponse = {
  id: 'house-12',
  townId: 'town',
  number: '12',
  street: null,
  address: '12',
  archivedAt: null,
  plotArea: 1200,
  floorArea: 180.5,
  residentCount: 2,
  contactName: null,
  contactPhone: null,
  accountNumber: '100012',
  alarmHubId: 'hub-12',
  ownerId: 'owner',
  ownerName: 'Olena Koval',
  memberCount: 2,
  hasOwnerInvite: false,
  balance: 324_050,
  isVacated: false,
  debtAmount: 40_000,
  overdueAmount: 40_000,
  openRequestCount: 1,
  isDeletable: false,
};

export const INVITE: InviteResponse = {
  id: 'invite-1',
  code: 'K7MQ2XHD',
  role: 'resident',
  townId: 'town',
  houseId: 'house-12',
  houseNumber: '12',
  status: 'active',
  expiresAt: '2027-05-24T09:00:00Z',
  endDate: null,
  usedBy: null,
  usedByName: null,
  createdAt: '2027-05-10T09:00:00Z',
};

/** The id is the role's name, as it is for the signed-in test user. */
export function createMember(role: Role, displayName: string): MemberResponse {
  return {
    id: role,
    displayName,
    email: `${role}@sadyba.test`,
    phone: null,
    role,
    endDate: null,
    houseId: 'house-12',
    houseNumber: '12',
    createdAt: '2027-01-10T09:00:00Z',
  };
}
