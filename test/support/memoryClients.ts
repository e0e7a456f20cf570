/** The app's `PlanesideApi` and `NotificationChannel`, connected to the in-memory server. */
import { ConnectionError } from '@planeside/domain/errors';

function copyAsJson(value) {
  if (ArrayBuffer.isView(value)) return Uint8Array.from(value);
  return JSON.parse(JSON.stringify({ value })).value;
}

/** A transport takes the function that delivers one request, and decides what the caller sees. */
export const TRANSPORTS = {
  online: async (deliver) => deliver(),
  async offline() {
    throw new ConnectionError('request lost');
  },
  async responseLost(deliver) {
    await Promise.allSettled([Promise.resolve().then(deliver)]);
    throw new ConnectionError('response lost');
  },
};

/** Reads `network.transport` for each request, so a test can change it at any time. */
export function createMemoryApi(server, network, options) {
  async function sendRequest(routeName, args) {
    const sentArgs = args.map(copyAsJson);
    try {
      const deliver = () => copyAsJson(server.handleRequest(options.token, routeName, sentArgs));
      const result = await network.transport(deliver, { routeName, args: sentArgs });
      options.onReachable?.(Date.now());
      return result;
    } catch (error) {
      if (error instanceof ConnectionError) options.onUnreachable?.();
      else options.onReachable?.(Date.now());
      if (error.code === 'unauthorized') options.onUnauthorized?.();
      throw error;
    }
  }
  return Object.fromEntries(server.routeNames.map((name) => [name, (...args) => sendRequest(name, args)]));
}

export function createScriptedChannel(server, network) {
  const handlers = new Set();
  let unsubscribe;
  const emitMessage = (message) => handlers.forEach((handler) => handler(message));
  return {
    emitMessage,
    register(token) {
      unsubscribe = server.subscribeToMessages(token, (notification) => {
        if (network.transport === TRANSPORTS.online) emitMessage({ type: 'notification', notification });
      });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister: () => unsubscribe?.(),
  };
}
