import { fireEvent, screen } from '@testing-library/react-native';

import { mockChannels } from '@/features/alerts/testing';
import { NO_FILTERS } from '@/features/rules';
import {
  buildCondition,
  buildLastBacktest,
  buildStrategy,
  mockStrategiesApi,
  STRATEGY_ID,
} from '@/features/strategies/testing';
import { apiMock, buildErrorBody, emitServerEvent, renderScreen, setOnline } from '@/testing';

import { LiveStrategyScreen } from './LiveStrategyScreen';
import { buildPosition, LIVE_TRADE, mockLiveView, ONE_TRADE_RECORD } from './testing';

const PARAMS = { strategyId: STRATEGY_ID };

function renderLive({ strategy = {}, view = {} } = {}) {
  mockStrategiesApi(buildStrategy({ status: 'live', ...strategy }));
  mockLiveView(view);
  return renderScreen(LiveStrategyScreen, { params: PARAMS });
}

beforeEach(() => mockChannels());

test('shows a condition with its value, whether it holds and when it was checked', async () => {
  renderLive();

  expect(await screen.findByText('Now 24.2')).toBeVisible();
  expect(screen.getByRole('img', { name: 'Not met' })).toBeVisible();
  expect(screen.getByText('Checked 10 Jan 09:00 · next 10 Jan 10:00')).toBeVisible();
});

test.each([
  ['crossesAbove', 44.2, false, 'Now 44.2, already above'],
  ['crossesBelow', 24.2, false, 'Now 24.2, already below'],
  ['crossesAbove', 44.2, true, 'Now 44.2'],
])('%s 30 at %f (holds: %s) reads "%s"', async (comparator, value, holds, expected) => {
  const check = { condition: buildCondition({ comparator }), value, operandValue: 30, holds };

  renderLive({ view: { entryGroups: [{ holds, conditions: [check] }] } });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('says why a condition on EMA 200 has no value', async () => {
  const condition = buildCondition({ indicator: 'close', operand: { indicator: 'ema200' } });
  const check = { condition, value: 1.2, operandValue: null, holds: false };

  renderLive({ view: { entryGroups: [{ holds: false, conditions: [check] }] } });

  expect(await screen.findByText(/No EMA 200 value: too few candles/)).toBeVisible();
});

test('shows a market filter with its value', async () => {
  renderLive({
    strategy: { filters: { ...NO_FILTERS, breadth: true } },
    view: { filters: [{ kind: 'breadth', holds: true, value: 58, btcTrend: null }] },
  });

  expect(await screen.findByText('Most coins are bullish')).toBeVisible();
  expect(screen.getByText('Now 58% bullish')).toBeVisible();
});

test('shows the open position with its stop and target', async () => {
  renderLive({ view: { position: buildPosition() } });

  expect(await screen.findByLabelText('Position')).toHaveTextContent(
    /\+1\.36%.*Entry3,200\.00.*Take-profit3,328\.00Stop-loss3,136\.00/,
  );
});

test('updates when its coin has been evaluated', async () => {
  renderLive();
  await screen.findByText('Now 24.2');
  mockLiveView({ position: buildPosition({ phase: 'entryPending', entryTime: null, pct: null }) });

  emitServerEvent({ type: 'liveEvaluated', symbol: 'ETHUSDT' });

  expect(await screen.findByText('Entering')).toBeVisible();
});

test('shows the live return beside the backtest', async () => {
  renderLive({
    strategy: { lastBacktest: buildLastBacktest() },
    view: { record: ONE_TRADE_RECORD },
  });

  expect(await screen.findByLabelText('Return: live +3.79%, backtest +12.40%')).toBeVisible();
});

test('does not compare with a backtest of other rules', async () => {
  renderLive({ strategy: { lastBacktest: buildLastBacktest({ isOutdated: true }) } });

  expect(await screen.findByLabelText('Return: live 0.00%, backtest –')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Backtest these rules' })).toBeVisible();
});

test('opens a live trade', async () => {
  const { getCurrentRoute } = renderLive({ view: { record: ONE_TRADE_RECORD } });

  fireEvent.press(await screen.findByText('3,112.40 → 3,236.90'));

  expect(getCurrentRoute()).toEqual({
    name: 'LiveTrade',
    params: { ...PARAMS, entryTime: LIVE_TRADE.entryTime },
  });
});

test.each([
  ['the feed is stale', { view: { state: 'stale' } }, /candles have stopped arriving/],
  ['its filters wait', { view: { state: 'waitingForMarket' } }, /Waiting for the market data/],
  ['the coin is delisted', { strategy: { status: 'paused', pauseReason: 'delisted' } }, /delisted/],
])('explains the missing alerts when %s', async (_, overrides, expected) => {
  renderLive(overrides);

  expect(await screen.findByText(expected)).toBeVisible();
});

test('warns when no channel can deliver its alerts', async () => {
  mockChannels({ push: { isEnabled: false } });

  renderLive();

  expect(await screen.findByText(/No alerts will arrive/)).toBeVisible();
});

test('pauses the strategy', async () => {
  renderLive();

  fireEvent.press(await screen.findByRole('button', { name: 'Pause' }));

  expect(await screen.findByRole('button', { name: 'Go live' })).toBeVisible();
});

test('opens the editor', async () => {
  const { getCurrentRoute } = renderLive();

  fireEvent.press(await screen.findByRole('button', { name: 'Edit rules' }));

  expect(getCurrentRoute()).toEqual({ name: 'StrategyEditor', params: PARAMS });
});

test('keeps the last check offline, and disables Pause', async () => {
  renderLive();
  await screen.findByText('Now 24.2');

  setOnline(false);

  expect(screen.getByText(/You're offline/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
});

test('says so when the strategy was deleted', async () => {
  mockStrategiesApi();

  renderScreen(LiveStrategyScreen, { params: PARAMS });

  expect(await screen.findByText('Strategy deleted')).toBeVisible();
});

test('does not call a strategy deleted when the list failed to load', async () => {
  apiMock.onGet('/strategies').reply(500, buildErrorBody());

  renderScreen(LiveStrategyScreen, { params: PARAMS });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});
