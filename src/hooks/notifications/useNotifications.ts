import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import {
  getNotificationSettings,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  patchNotificationSettings,
} from '@/http/generated/api';
import type { NotificationCategory } from '@/http/generated/api.schemas';
import { queryClient } from '@/http/queryClient';
import { showErrorToast } from '@/services/i18n';

const SETTINGS_KEY = ['notificationSettings', 'categories'] as const;

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: listNotifications,
    isPersisted: true,
  });
}

export function useMarkNotificationRead() {
  return useApiMutation({
    mutationFn: markNotificationRead,
    invalidates: ['notifications', 'home'],
    isSilent: true,
  });
}

export function useMarkAllNotificationsRead() {
  return useApiMutation({
    mutationFn: () => markAllNotificationsRead(),
    invalidates: ['notifications', 'home'],
  });
}

export function useNotificationSettings() {
  return useScreenQuery({ queryKey: SETTINGS_KEY, queryFn: () => getNotificationSettings() });
}

interface CategoryChange {
  category: NotificationCategory;
  isMuted: boolean;
}

/** Sends one change at a time. Otherwise an earlier one could be saved, or shown, last. */
export function useChangeCategory() {
  return useMutation({
    mutationKey: SETTINGS_KEY,
    scope: { id: 'mutedCategories' },
    mutationFn: ({ category, isMuted }: CategoryChange) =>
      patchNotificationSettings(isMuted ? { mute: [category] } : { unmute: [category] }),
    onSuccess: async (settings) => {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      queryClient.setQueryData(SETTINGS_KEY, settings);
    },
    onError: (error) => showErrorToast(error),
  });
}

/** The changes that the server has not confirmed yet, oldest first. */
export function usePendingCategoryChanges(): CategoryChange[] {
  return useMutationState({
    filters: { mutationKey: SETTINGS_KEY, status: 'pending' },
    select: ({ state }) => state.variables as CategoryChange,
  });
}

/** Checked again whenever the app returns to the foreground, as it does from Settings. */
export function useIsPushRefused(): boolean {
  const { push } = useServices();
  const query = useQuery({
    queryKey: ['notificationSettings', 'permission'],
    queryFn: () => push.isPermissionRefused(),
    networkMode: 'always',
    staleTime: 0,
  });
  return query.data ?? false;
}
