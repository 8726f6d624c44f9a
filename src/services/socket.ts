import { io, type Socket } from 'socket.io-client';

import { type Resource, STALE_RESOURCES_BY_EVENT } from '@/constants/resources';
import { refreshResources } from '@/http/queryClient';
import { setServerReachable, useConnectionStore } from '@/stores/useConnectionStore';
import { useSessionStore } from '@/stores/useSessionStore';

const INTERRUPTION_DELAY_MS = 5000;
const RECONNECTION_DELAY_MS = 5000;
// A burst of events, such as 300 hubs going offline, causes one refetch per interval.
const INVALIDATION_INTERVAL_MS = 100;

let currentSocket: Socket | undefined;
const joinedRooms: string[] = [];

/** Keeps a socket open with `token`. Returns a function that closes it. */
export function connectSocket(apiUrl: string, token: string): () => void {
  const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  const staleResources = new Set<Resource>();
  let invalidationTimer: ReturnType<typeof setTimeout> | undefined;
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleInvalidation(resources: Resource[]): void {
    resources.forEach((resource) => staleResources.add(resource));
    invalidationTimer ??= setTimeout(() => {
      invalidationTimer = undefined;
      void refreshResources([...staleResources]);
      staleResources.clear();
    }, INVALIDATION_INTERVAL_MS);
  }

  function scheduleInterruption(): void {
    interruptionTimer ??= setTimeout(
      () => useConnectionStore.setState({ isSocketInterrupted: true }),
      INTERRUPTION_DELAY_MS,
    );
  }

  function clearInterruption(): void {
    clearTimeout(interruptionTimer);
    interruptionTimer = undefined;
    useConnectionStore.setState({ isSocketInterrupted: false });
  }

  socket.onAny((eventName: string) =>
    scheduleInvalidation(STALE_RESOURCES_BY_EVENT[eventName] ?? []),
  );
  socket.on('connect', () => {
    clearInterruption();
    setServerReachable(true);
    // Events sent while the socket was down are lost, so refetch once the rooms are joined.
    void Promise.allSettled(joinedRooms.map((room) => socket.emitWithAck('join', room))).then(() =>
      refreshResources(),
    );
  });
  socket.on('disconnect', (reason) => {
    scheduleInterruption();
    // The server closes the socket of an ended session; reconnecting confirms that it ended.
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') {
      useSessionStore.setState({ isRejected: true });
    } else if (!socket.active) {
      // socket.io backs off and retries transport errors, but not a refusal by the server.
      reconnectionTimer = setTimeout(() => socket.connect(), RECONNECTION_DELAY_MS);
    }
  });
  scheduleInterruption();
  currentSocket = socket;

  return () => {
    socket.off().disconnect();
    clearTimeout(invalidationTimer);
    clearTimeout(reconnectionTimer);
    clearInterruption();
    currentSocket = undefined;
  };
}

/** Joins `room` now and after each reconnection. Returns a function that leaves it. */
export function joinRoom(room: string, onJoin: () => void): () => void {
  joinedRooms.push(room);
  if (currentSocket?.connected) {
    currentSocket.emit('join', room, onJoin);
  }
  return () => {
    joinedRooms.splice(joinedRooms.indexOf(room), 1);
    if (currentSocket?.connected && !joinedRooms.includes(room)) {
      currentSocket.emit('leave', room);
    }
  };
}
