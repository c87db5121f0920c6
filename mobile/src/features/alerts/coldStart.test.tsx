import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { mockLiveView } from '@/features/live/testing';
import { buildStrategy, mockStrategiesApi, STRATEGY_ID } from '@/features/strategies/testing';
import { navigationRef } from '@/navigation/routes';
import { writeToken } from '@/session/tokenStorage';
import { apiMock, buildAccessToken, buildAccount, buildPush } from '@/testing';

// The app's own client keeps a timer per query for days, which would keep jest from exiting.
jest.useFakeTimers();
jest.mock('@/api/useSocketConnection', () => ({
  useSocketConnection() {},
  useIsSocketConnected: () => true,
}));

test('a push that launched the app opens its strategy above the tabs', async () => {
  await writeToken(buildAccessToken());
  apiMock.onGet('/me').reply(200, buildAccount());
  mockStrategiesApi(buildStrategy({ status: 'live' }));
  mockLiveView();
  const push = buildPush({
    onOpen(handler) {
      handler({ strategyId: STRATEGY_ID });
      return () => {};
    },
  });

  render(<App apiUrl="http://api.test" services={{ billing: null, push }} />);

  expect(await screen.findByRole('heading', { name: 'Dip buyer' })).toBeOnTheScreen();
  const routeNames = navigationRef.getRootState().routes.map(({ name }) => name);
  expect(routeNames).toEqual(['Tabs', 'LiveStrategy']);
});
