import type { MembershipResponse, Role, UserResponse } from '@/http/generated/api.schemas';
import { SessionManager } from '@/services/SessionManager';
import type { Services } from '@/services/types';

import { getSocket } from './fakeSocket';
import { mockApi } from './mockApi';
import { registerCleanup } from './resetApp';

/** The id of each test user is the role's name. */
export function createUser(role: Role, overrides: Partial<UserResponse> = {}): UserResponse {
  const hasHouse = role === 'owner' || role === 'resident';
  return {
    id: role,
    email: `${role}@sadyba.test`,
    displayName: 'Olena Koval',
    phone: null,
    role,
    language: 'en',
    townId: 'town',
    townName: 'Sosnovyi Bir',
    townTimezone: 'Europe/Kyiv',
    houseId: hasHouse ? 'house-12' : null,
    houseNumber: hasHouse ? '12' : null,
    ...overrides,
  };
}

export function createMembership(
  role: Role,
  overrides: Partial<MembershipResponse> = {},
): MembershipResponse {
  return { ...createUser(role), endDate: null, unreadNotificationCount: 0, ...overrides };
}

/** Starts the app's services as a launch does, and signs in as `role` if one is given. */
export async function launchApp(services: Services, role?: Role | null): Promise<SessionManager> {
  const manager = await SessionManager.restoreSession(services);
  registerCleanup(() => manager.stopSession());
  if (role) {
    const user = createUser(role);
    mockApi({ 'GET /me': user });
    await manager.signIn({ token: `${role}-token`, user });
    getSocket().receiveEvent('connect');
  }
  return manager;
}
