import { create } from 'zustand';

interface ConnectionState {
  /** False from a network failure or loss of signal until the next response. */
  isServerReachable: boolean;
  /** True once the socket has been down for longer than a normal reconnection. */
  isSocketInterrupted: boolean;
  /** True briefly at the start of a session, until the socket first connects. Reads wait. */
  isSocketOpening: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isServerReachable: true,
  isSocketInterrupted: false,
  isSocketOpening: false,
}));

export function setServerReachable(isServerReachable: boolean): void {
  if (useConnectionStore.getState().isServerReachable !== isServerReachable) {
    useConnectionStore.setState({ isServerReachable });
  }
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => !state.isServerReachable);
}
