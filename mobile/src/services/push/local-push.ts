import type { PushHandler, PushService } from './push-service';

function channel() {
  const handlers = new Set<PushHandler>();
  return {
    listen(handler: PushHandler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    send: ((event) => handlers.forEach((handler) => handler(event))) satisfies PushHandler,
  };
}

/** A PushService with no server behind it: a test plays the server with `emit` and the user with `open`. */
export function createLocalPush(permitted: boolean): PushService & { emit: PushHandler; open: PushHandler } {
  const messages = channel();
  const taps = channel();
  return {
    register: async () => (permitted ? 'local-token' : null),
    onMessage: messages.listen,
    onOpen: taps.listen,
    emit: messages.send,
    open: taps.send,
  };
}
