import { focusManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePlan } from '@/session';
import { apiMock, buildAccount, createWrapper } from '@/testing';

import { openSocket } from './socket';
import { useSocketConnection } from './useSocketConnection';

jest.mock('./socket');

const closeSocket = jest.fn();

function renderConnection() {
  return renderHook(
    () => {
      useSocketConnection();
      return usePlan();
    },
    { wrapper: createWrapper({ account: { plan: 'pro' } }) },
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  openSocket.mockReturnValue(closeSocket);
  focusManager.setFocused(true);
});

test('a change made before the socket was ready is fetched', async () => {
  const { result } = renderConnection();
  apiMock.onGet('/me').reply(200, buildAccount({ plan: 'free' }));

  act(() => openSocket.mock.lastCall[1].onReady());

  await waitFor(() => expect(result.current).toBe('free'));
});

test('the socket closes in the background', () => {
  renderConnection();

  act(() => focusManager.setFocused(false));

  expect(closeSocket).toHaveBeenCalledTimes(1);
  expect(openSocket).toHaveBeenCalledTimes(1);
});
