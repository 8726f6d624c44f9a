import type { UserResponse } from '@/http/generated/api.schemas';
import { SESSION_STORAGE_KEY } from '@/services/SessionManager';
import type { Services } from '@/services/types';
import { usePreferencesStore } from '@/stores/usePreferencesStore';

/** Stores the session of a `#token=` link from the console, so that the app starts signed in. */
export async function applyTestLogin({ apiUrl, secureStorage }: Services): Promise<void> {
  const token = new URLSearchParams(location.hash.slice(1)).get('token');
  if (!token) {
    return;
  }
  history.replaceState(null, '', location.pathname + location.search);
  const response = await fetch(`${apiUrl}/me`, { headers: { Authorization: `Bearer ${token}` } });
  const user: UserResponse = await response.json();
  await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, user }));
  await usePreferencesStore.persist.rehydrate();
  usePreferencesStore.setState({ hasLaunched: true, language: user.language });
}
