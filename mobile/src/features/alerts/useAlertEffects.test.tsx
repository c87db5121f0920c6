import { act, renderHook, waitFor } from '@testing-library/react-native';

import { STRATEGY_ID } from '@/features/strategies/testing';
import { navigationRef } from '@/navigation/routes';
import { apiMock, buildPush, createWrapper } from '@/testing';

import { useUnreadAlertBadge } from './queries';
import { useAlertEffects } from './useAlertEffects';

function renderEffects(push) {
  return renderHook(
    () => {
      useAlertEffects();
      return useUnreadAlertBadge();
    },
    { wrapper: createWrapper({ services: { push: buildPush(push) } }) },
  );
}

function createSubscription() {
  return jest.fn(() => () => {});
}

beforeEach(() => apiMock.onGet('/alerts/unread').reply(200, { count: 1 }));

test.each([
  [STRATEGY_ID, { name: 'LiveStrategy', params: { strategyId: STRATEGY_ID } }],
  [null, { name: 'Tabs', params: { screen: 'Alerts' } }],
])('opens the screen for a tapped push with strategyId %s', (strategyId, expectedRoute) => {
  const onOpen = createSubscription();
  renderEffects({ onOpen });

  act(() => onOpen.mock.lastCall[0]({ strategyId }));

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('updates the badge when a push arrives, up to 99+', async () => {
  const onReceive = createSubscription();
  const { result } = renderEffects({ onReceive });
  await waitFor(() => expect(result.current).toBe('1'));
  apiMock.onGet('/alerts/unread').reply(200, { count: 100 });

  act(() => void onReceive.mock.lastCall[0]({ strategyId: null }));

  await waitFor(() => expect(result.current).toBe('99+'));
});
