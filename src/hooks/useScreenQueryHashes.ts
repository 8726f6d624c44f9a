import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

/** By a screen's `navigation` object, which its error boundary shares. */
const queryHashesByScreen = new WeakMap<object, Set<string>>();

/** Returns the hashes of the queries that the enclosing screen has read. */
export function useScreenQueryHashes(): Set<string> {
  const navigation = useNavigation();
  const queryHashes = queryHashesByScreen.get(navigation) ?? new Set<string>();
  queryHashesByScreen.set(navigation, queryHashes);
  return queryHashes;
}

/** Records `queryKey` during the render, because a screen that crashes runs no effects. */
export function useRecordScreenQuery(queryKey: QueryKey): void {
  useScreenQueryHashes().add(hashKey(queryKey));
}
