import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clearPrices } from '@/features/market/livePrices';
import { buildCoin, mockMarketApi } from '@/features/market/testing';
import { apiMock, buildErrorBody, renderScreen, setOnline } from '@/testing';

import { useChartPreferences } from './chartPreferences';
import { CoinDetailScreen } from './CoinDetailScreen';
import { buildCandles } from './testing';

const HOUR_MS = 3_600_000;

function renderCoinDetail({ coin = buildCoin(), candles = buildCandles(200), params = {} } = {}) {
  apiMock.onGet('/coins/ETHUSDT').reply(200, { coin, snapshots: [] });
  apiMock.onGet('/candles').reply(200, candles);
  return renderScreen(CoinDetailScreen, { params: { symbol: 'ETHUSDT', ...params } });
}

function listCandleRequests() {
  return apiMock.history.get.filter(({ url }) => url === '/candles').map(({ params }) => params);
}

async function scrollChartToStart() {
  const chart = await screen.findByLabelText('ETH 1h chart');
  act(() => chart.props.onMessage({ nativeEvent: { data: '{"type":"startReached"}' } }));
}

beforeEach(() => {
  mockMarketApi();
  clearPrices();
  useChartPreferences.setState(useChartPreferences.getInitialState());
});

test('shows the price and the three checks behind the label', async () => {
  renderCoinDetail();

  expect(await screen.findByText('Why bullish on 1h')).toBeVisible();
  for (const text of [
    '3,284.17',
    '+2.61% 24h',
    'Close above EMA 50',
    '3,281.00 > 3,207.00',
    'MACD histogram above 0',
    'RSI above 50',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('says that a neutral coin has checks that disagree', async () => {
  renderCoinDetail({ candles: buildCandles(200, { rsi: 44, label: 'neutral' }) });

  expect(await screen.findByText('RSI below 50')).toBeVisible();
  expect(screen.getByText(/The checks disagree/)).toBeVisible();
});

test("lists an indicator's state, with a lesson behind it", async () => {
  renderCoinDetail({ candles: buildCandles(200, { rsi: 28 }) });
  expect(await screen.findByLabelText('RSI 28.0 – oversold')).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'About RSI' }));

  expect(await screen.findByText(/RSI runs from 0 to 100/)).toBeOnTheScreen();
});

test('says why a coin with 120 candles has no EMA 200', async () => {
  renderCoinDetail({ candles: buildCandles(120, { ema200: null }) });

  expect(await screen.findByLabelText('EMA 200 – needs 200 candles, has 120 so far')).toBeVisible();
});

test('loads the candles of the chosen timeframe', async () => {
  renderCoinDetail();

  fireEvent.press(await screen.findByRole('radio', { name: '4h' }));

  expect(await screen.findByLabelText('ETH 4h chart')).toBeOnTheScreen();
  expect(listCandleRequests().at(-1).tf).toBe('4h');
});

test('falls back to 1h when a link names a timeframe outside the plan', async () => {
  renderCoinDetail({ params: { timeframe: '30m' } });

  await screen.findByLabelText('ETH 1h chart');

  expect(listCandleRequests().map(({ tf }) => tf)).toEqual(['1h']);
});

test('requests the candles before the oldest one on scrolling back', async () => {
  const candles = buildCandles(200);
  renderCoinDetail({ candles });

  await scrollChartToStart();

  await waitFor(() => expect(listCandleRequests().at(-1).before).toBe(candles[0].openTime));
});

test('keeps the chart and offers a retry when older candles fail to load', async () => {
  renderCoinDetail();
  await screen.findByLabelText('ETH 1h chart');
  apiMock.onGet('/candles').reply(500, buildErrorBody());

  await scrollChartToStart();

  expect(await screen.findByText("Couldn't load older candles.")).toBeVisible();
  expect(screen.getByLabelText('ETH 1h chart')).toBeOnTheScreen();
});

test('toggles an overlay from the chart options', async () => {
  renderCoinDetail();
  fireEvent.press(await screen.findByRole('button', { name: 'Chart options' }));

  fireEvent.press(await screen.findByRole('checkbox', { name: 'VWAP', checked: false }));

  expect(screen.getByRole('checkbox', { name: 'VWAP' })).toBeChecked();
});

test.each([
  ['Find strategy', { name: 'Finder', params: { symbol: 'ETHUSDT', timeframe: '1h' } }],
  ['Build strategy on this coin', { name: 'StrategyEditor', params: { symbol: 'ETHUSDT' } }],
])('"%s" opens its screen with the coin', async (name, expectedRoute) => {
  const { getCurrentRoute } = renderCoinDetail();

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('keeps the chart offline, with the time of its prices', async () => {
  renderCoinDetail();
  await screen.findByLabelText('ETH 1h chart');

  setOnline(false);

  expect(screen.getByText(/You're offline. Showing prices as of \d\d:\d\d/)).toBeVisible();
  expect(screen.getByLabelText('ETH 1h chart')).toBeOnTheScreen();
});

test('shows the progress while the history is loading', async () => {
  renderCoinDetail({ coin: buildCoin({ historyReady: false, backfillProgress: 0.4 }) });

  expect(await screen.findByLabelText("Loading ETH's history")).toHaveAccessibilityValue({
    now: 40,
  });
});

test('warns when the candles have stopped', async () => {
  renderCoinDetail({ coin: buildCoin({ lastCloseTime: Date.now() - 5 * HOUR_MS }) });

  expect(await screen.findByText(/No new candles since/)).toBeVisible();
});

test('offers no new strategy on a delisted coin', async () => {
  renderCoinDetail({ coin: buildCoin({ active: false }) });

  expect(await screen.findByText(/ETH is no longer traded/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Find strategy' })).toBeNull();
});

test('says so when the coin has no candles', async () => {
  renderCoinDetail({ candles: [] });

  expect(await screen.findByText('No candles yet')).toBeVisible();
});

test('says so when the coin is unknown', async () => {
  apiMock.onGet('/coins/NOPEUSDT').reply(404, buildErrorBody({ code: 'unknown_coin' }));

  renderScreen(CoinDetailScreen, { params: { symbol: 'NOPEUSDT' } });

  expect(await screen.findByText('Coin not found')).toBeVisible();
});

test('loads the chart on retry after an error', async () => {
  apiMock.onGet('/coins/ETHUSDT').reply(200, { coin: buildCoin(), snapshots: [] });
  apiMock.onGet('/candles').reply(500, buildErrorBody());
  renderScreen(CoinDetailScreen, { params: { symbol: 'ETHUSDT' } });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  apiMock.onGet('/candles').reply(200, buildCandles(3));

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('ETH 1h chart')).toBeOnTheScreen();
});
