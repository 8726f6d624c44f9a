import { useQuery } from '@tanstack/react-query';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isPathOfRecord, isPathOpen } from '@/domain/notifications/paths';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { httpClient } from '@/http/client';
import { listUnreadPaths, markPathRead } from '@/http/generated/api';
import { queryClient } from '@/http/queryClient';
import { useIsOffline } from '@/stores/useConnectionStore';

const UNREAD_PATHS_KEY = ['notifications', 'unreadPaths'] as const;

/**
 * Marks a notification read once the user opens its screen by any way, or changes its record from
 * any screen. It goes by the notification's path alone, so a screen needs no code for it.
 */
export function useAutomaticReading(): void {
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const isActive = useIsAppActive();
  const isOffline = useIsOffline();
  const { data: unreadPaths = [] } = useQuery({
    queryKey: UNREAD_PATHS_KEY,
    queryFn: async () => (await listUnreadPaths()).paths,
  });
  const { mutate: markRead } = useApiMutation({
    mutationFn: (path: string) => markPathRead({ path }),
    invalidates: ['notifications', 'home'],
    isSilent: true,
    // If the refetch returns the path again, it belongs to a newer notification.
    onSuccess: (_result, path) =>
      queryClient.setQueryData<string[]>(UNREAD_PATHS_KEY, (paths) =>
        paths?.filter((other) => other !== path),
      ),
  });

  const openPath = unreadPaths.find((path) => isPathOpen(path, pathname, params));
  useEffect(() => {
    if (openPath && isActive && !isOffline) {
      markRead(openPath);
    }
  }, [openPath, isActive, isOffline, markRead]);

  const handleWrite = useEffectEvent((url: string) =>
    unreadPaths.filter((path) => isPathOfRecord(path, url)).forEach((path) => markRead(path)),
  );
  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use((response) => {
      if (response.config.method !== 'get') {
        handleWrite(response.config.url ?? '');
      }
      return response;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, []);
}
