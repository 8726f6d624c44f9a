import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { getHealth } from '@/http/generated/api';
import { refreshResources } from '@/http/queryClient';
import { setServerReachable, useConnectionStore } from '@/stores/useConnectionStore';

const PROBE_INTERVAL_MS = 4000;

/** The HTTP client records the outcome in the connection store. */
function probeServer(): void {
  if (!useConnectionStore.getState().isServerReachable) {
    getHealth().catch(() => undefined);
  }
}

/** Tracks whether the server is reachable, and refetches on reconnection and on resume. */
export function watchConnection(): () => void {
  // Replaces TanStack Query's own browser listeners, so the connection store is the only source.
  onlineManager.setEventListener((setOnline) =>
    useConnectionStore.subscribe((state, previousState) => {
      if (state.isServerReachable !== previousState.isServerReachable) {
        setOnline(state.isServerReachable);
        if (state.isServerReachable) {
          void refreshResources();
        }
      }
    }),
  );
  const networkSubscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) {
      setServerReachable(false);
    }
    probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') {
      probeServer();
      void refreshResources();
    }
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
