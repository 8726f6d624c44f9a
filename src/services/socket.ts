import { io, type Socket } from 'socket.io-client';

import { MEMBERSHIPS_QUERY_KEY, queryClient } from '@/http/queryClient';
import { setServerReachable, useConnectionStore } from '@/stores/useConnectionStore';

import { cancelScheduledRefreshes, handleServerEvent, scheduleRefresh } from './freshness';

const INTERRUPTION_DELAY_MS = 5000;
const RECONNECTION_DELAY_MS = 5000;
// Reads wait this long for the first connection, after which they would have to be repeated.
const OPENING_TIMEOUT_MS = 1500;

let currentSocket: Socket | undefined;
const joinedRooms = new Set<{ room: string; onJoin: () => void }>();

function finishOpening(): void {
  useConnectionStore.setState({ isSocketOpening: false });
}

/** If the session has ended, this request gets the 401 that signs the phone out and says why. */
function checkAccess(): void {
  void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
}

/** Keeps a socket open with `token`. Returns a function that closes it. */
export function connectSocket(apiUrl: string, token: string): () => void {
  const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  const openingTimer = setTimeout(finishOpening, OPENING_TIMEOUT_MS);
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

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

  socket.onAny(handleServerEvent);
  socket.on('connect', () => {
    clearInterruption();
    // Events sent while the socket was down are lost.
    scheduleRefresh('reconnect');
    setServerReachable(true);
    finishOpening();
    joinedRooms.forEach(({ room, onJoin }) => socket.emit('join', room, onJoin));
  });
  socket.on('disconnect', (reason) => {
    scheduleInterruption();
    // The server closes the socket when the session ends or the account's memberships change.
    if (reason === 'io server disconnect') {
      checkAccess();
      socket.connect();
    }
  });
  socket.on('connect_error', (error) => {
    finishOpening();
    if (error.message === 'unauthorized') {
      checkAccess();
    }
    if (!socket.active) {
      // socket.io backs off and retries transport errors, but not a refusal by the server.
      reconnectionTimer = setTimeout(() => socket.connect(), RECONNECTION_DELAY_MS);
    }
  });
  scheduleInterruption();
  useConnectionStore.setState({ isSocketOpening: true });
  currentSocket = socket;

  return () => {
    socket.off().disconnect();
    cancelScheduledRefreshes();
    clearTimeout(openingTimer);
    finishOpening();
    clearTimeout(reconnectionTimer);
    clearInterruption();
    currentSocket = undefined;
  };
}

/** Joins `room` now and after each reconnection. Returns a function that leaves it. */
export function joinRoom(room: string, onJoin: () => void): () => void {
  const subscription = { room, onJoin };
  joinedRooms.add(subscription);
  if (currentSocket?.connected) {
    currentSocket.emit('join', room, onJoin);
  }
  return () => {
    joinedRooms.delete(subscription);
    if (currentSocket?.connected && ![...joinedRooms].some((other) => other.room === room)) {
      currentSocket.emit('leave', room);
    }
  };
}
