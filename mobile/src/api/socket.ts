import type { ServerEvent } from './generated/types.gen';
import { zServerEvent } from './generated/zod.gen';
import { getSocketUrl } from './httpClient';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface SocketHandlers {
  onReady: () => void;
  onEvent: (event: ServerEvent) => void;
  onClose: (code: number) => void;
}

function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  // Jitter keeps all clients from returning at once after a server restart.
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps an authenticated socket open, with backoff, until the returned function is called. */
export function openSocket(accessToken: string, handlers: SocketHandlers): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(getSocketUrl());
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
    socket.onmessage = ({ data }) => {
      // A newer server may send event types that this version does not know.
      const event = zServerEvent.safeParse(JSON.parse(data));
      if (!event.success) return;
      if (event.data.type === 'ready') {
        failureCount = 0;
        handlers.onReady();
      } else {
        handlers.onEvent(event.data);
      }
    };
    socket.onclose = ({ code }) => {
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
      failureCount += 1;
      handlers.onClose(code);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
