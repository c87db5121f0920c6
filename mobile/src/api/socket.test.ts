import { setApiUrl } from './httpClient';
import { openSocket } from './socket';

let sockets;
let handlers;

class MockWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  receive(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  handlers = { onReady: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() };
  globalThis.WebSocket = MockWebSocket;
  setApiUrl('https://api.example/');
});

afterEach(() => jest.useRealTimers());

test('the token travels in the first message and not in the URL', () => {
  openSocket('token', handlers);

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example/ws');
  expect(sockets[0].send.mock.calls).toEqual([['{"type":"authenticate","accessToken":"token"}']]);
});

test('only known events are delivered', () => {
  openSocket('token', handlers);

  sockets[0].receive({ type: 'fromNewerServer' });
  sockets[0].receive({ type: 'accountChanged' });

  expect(handlers.onEvent.mock.calls).toEqual([[{ type: 'accountChanged' }]]);
});

test('a dropped socket reconnects', () => {
  openSocket('token', handlers);

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('a socket that falls silent is replaced', () => {
  openSocket('token', handlers);
  sockets[0].receive({ type: 'ready' });

  jest.advanceTimersByTime(91_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('repeated failures lengthen the delay', () => {
  openSocket('token', handlers);
  for (const index of [0, 1]) {
    sockets[index].onclose({ code: 1006 });
    jest.runOnlyPendingTimers();
  }

  sockets[2].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(3);
});

test('closing cancels a pending reconnect', () => {
  const closeSocket = openSocket('token', handlers);
  sockets[0].onclose({ code: 1006 });

  closeSocket();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
