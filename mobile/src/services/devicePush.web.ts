import type { Push, Unsubscribe } from './push';

function subscribeToNothing(): Unsubscribe {
  return () => {};
}

/** The push gateway reaches iOS and Android only. A browser gets its alerts over the socket. */
export function createDevicePush(): Push {
  return {
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    openSettings: async () => {},
    getToken: () => Promise.reject(new Error('getToken is not supported on the web.')),
    unregister: async () => {},
    onTokenChange: subscribeToNothing,
    onReceive: subscribeToNothing,
    onOpen: subscribeToNothing,
  };
}
