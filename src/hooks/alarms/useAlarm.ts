import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { NetworkError } from '@/http/errors';
import { getAlarmState, getSecurityOverview, sendAlarmCommand } from '@/http/generated/api';
import type { AlarmStateResponse, CommandMode } from '@/http/generated/api.schemas';
import { invalidateResources, PERSISTED, queryClient } from '@/http/queryClient';
import { getErrorMessage } from '@/services/i18n';
import { showToast } from '@/stores/useToastStore';

import { POLLING_OPTIONS } from './useFreshness';

const ALARM_QUERY_KEY = ['alarm'] as const;
// Longer than the server's 15 s wait for the hub, so that its 504 arrives.
const COMMAND_TIMEOUT_MS = 20_000;

export function useAlarmState() {
  return useScreenQuery({
    queryKey: ALARM_QUERY_KEY,
    queryFn: () => getAlarmState(),
    meta: PERSISTED,
    ...POLLING_OPTIONS,
  });
}

export function useSecurityOverview() {
  return useScreenQuery({ queryKey: ['home', 'security'], queryFn: () => getSecurityOverview() });
}

export function useRefreshSecurity(): () => Promise<void> {
  return () => invalidateResources(['alarm', 'incidents', 'home', 'cameras']);
}

/** Authenticates the user, then sends one command. A failed command is never retried. */
export function useAlarmCommand(currentState: AlarmStateResponse | undefined) {
  const { t } = useTranslation();
  const { authenticateUser } = useServices();
  const navigation = useNavigation();
  const [isAuthenticating, setIsAuthenticating] = useState(false);
  const [failure, setFailure] = useState<{ message: string; stateUpdatedAt?: string | null }>();
  const command = useApiMutation({
    mutationFn: (mode: CommandMode) => sendAlarmCommand({ mode }, { timeout: COMMAND_TIMEOUT_MS }),
    invalidates: ['alarm', 'incidents'],
    isSilent: true,
    onSuccess: (state) => {
      queryClient.setQueryData(ALARM_QUERY_KEY, state);
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    },
  });

  function setFailureMessage(message: string): void {
    const state = queryClient.getQueryData<AlarmStateResponse>(ALARM_QUERY_KEY);
    setFailure({ message, stateUpdatedAt: state?.updatedAt });
  }

  function showFailure(error: unknown): void {
    const message =
      error instanceof NetworkError ? t('alarms.hub.noAnswer') : getErrorMessage(error);
    setFailureMessage(message);
    if (navigation.isFocused()) {
      notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
    } else {
      showToast(message, 'error');
    }
  }

  async function sendCommand(mode: CommandMode): Promise<void> {
    setFailure(undefined);
    setIsAuthenticating(true);
    const result = await authenticateUser(t(`alarms.prompts.${mode}`)).finally(() =>
      setIsAuthenticating(false),
    );
    if (result === 'unavailable') {
      setFailureMessage(t('alarms.hub.noPasscode'));
    } else if (result === 'success') {
      await command.mutateAsync(mode);
    }
  }

  return {
    sendCommand: (mode: CommandMode) => void sendCommand(mode).catch(showFailure),
    pendingMode: command.isPending ? command.variables : undefined,
    isBusy: isAuthenticating || command.isPending,
    // A later report from the hub supersedes the failure.
    failureMessage:
      failure?.stateUpdatedAt === currentState?.updatedAt ? failure?.message : undefined,
  };
}
