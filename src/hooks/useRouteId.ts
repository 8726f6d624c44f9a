import { useLocalSearchParams } from 'expo-router';

/** Returns the `[id]` segment of the route, encoded so that a crafted link cannot alter an API path. */
export function useRouteId(): string {
  return encodeURIComponent(useLocalSearchParams<{ id: string }>().id);
}
