import type { ServerEvent } from './generated/types.gen';
import { zServerEvent } from './generated/zod.gen';
import { getSocketUrl } from './httpClient';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// Prices arrive every few seconds, and a change of network can end a socket with no close event.
const IDLE_TIMEOUT_MS = 90_000;
const ABNORMAL_CLOSE_CODE = 1006;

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
  // The idle timeout while a socket exists, and the reconnect delay while none does.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(closeCode: number): void {
    disconnect();
    timer = setTimeout(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
    handlers.onClose(closeCode);
  }

  function restartIdleTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => scheduleReconnect(ABNORMAL_CLOSE_CODE), IDLE_TIMEOUT_MS);
  }

  function handleMessage(json: string): void {
    restartIdleTimeout();
    // A newer server may send event types that this version does not know.
    const event = zServerEvent.safeParse(JSON.parse(json)).data;
    if (event?.type === 'ready') {
      failureCount = 0;
      handlers.onReady();
    } else if (event) {
      handlers.onEvent(event);
    }
  }

  function connect(): void {
    socket = new WebSocket(getSocketUrl());
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
    socket.onmessage = ({ data }) => handleMessage(data);
    socket.onclose = ({ code }) => scheduleReconnect(code);
    restartIdleTimeout();
  }

  connect();
  return disconnect;
}
