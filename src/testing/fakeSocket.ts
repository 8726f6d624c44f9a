import { EventEmitter } from 'node:events';

/** Replaces socket.io-client's socket. A test simulates a server event with `receiveEvent`. */
class FakeSocket {
  connected = true;
  readonly emit = jest.fn();
  readonly connect = jest.fn();
  private readonly emitter = new EventEmitter();

  on(eventName: string, listener: (...values: unknown[]) => void) {
    this.emitter.on(eventName, listener);
  }

  onAny(listener: (eventName: string) => void) {
    this.emitter.on('*', listener);
  }

  off() {
    this.emitter.removeAllListeners();
    return this;
  }

  disconnect() {
    this.connected = false;
  }

  receiveEvent(eventName: string, payload?: unknown) {
    if (!this.emitter.emit(eventName, payload)) {
      this.emitter.emit('*', eventName, payload);
    }
  }
}

let latestSocket = new FakeSocket();

export function io() {
  latestSocket = new FakeSocket();
  return latestSocket;
}

export function getSocket() {
  return latestSocket;
}
