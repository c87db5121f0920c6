import { screen } from '@testing-library/react-native';

import { buildCandles } from '@/features/coin-detail/testing';
import { buildStrategy, mockStrategiesApi, STRATEGY_ID } from '@/features/strategies/testing';
import { apiMock, renderScreen } from '@/testing';

import { LiveTradeScreen } from './LiveTradeScreen';
import { LIVE_TRADE, mockLiveView, ONE_TRADE_RECORD } from './testing';

function renderTrade(entryTime) {
  mockStrategiesApi(buildStrategy());
  mockLiveView({ record: ONE_TRADE_RECORD });
  apiMock.onGet('/candles').reply(200, buildCandles(3));
  renderScreen(LiveTradeScreen, { params: { strategyId: STRATEGY_ID, entryTime } });
}

test('shows the trade on a chart', async () => {
  renderTrade(LIVE_TRADE.entryTime);

  expect(await screen.findByLabelText('ETH 1h chart of the trade')).toBeOnTheScreen();
  expect(screen.getByText('+3.79%')).toBeVisible();
});

test('says so when the trade is not listed', async () => {
  renderTrade(0);

  expect(await screen.findByText('No such trade')).toBeVisible();
});
