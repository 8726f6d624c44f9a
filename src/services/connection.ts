import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { getHealth } from '@/http/generated/api';
import { setServerReachable, useConnectionStore } from '@/stores/useConnectionStore';

import { scheduleRefresh } from './freshness';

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
      if (state.isServerReachable && !previousState.isServerReachable) {
        scheduleRefresh('reconnect');
      }
      setOnline(state.isServerReachable && !state.isSocketOpening);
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
      scheduleRefresh('direct');
    }
  });
  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
