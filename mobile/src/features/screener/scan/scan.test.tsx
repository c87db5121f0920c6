import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ScanResult, StrategyResponse } from '@/api/generated/types.gen';
import { zStrategyRules } from '@/api/generated/zod.gen';
import { NO_FILTERS } from '@/features/rules';
import { buildCondition, buildStrategy } from '@/features/strategies/testing';
import { apiMock, buildErrorBody, emitServerEvent, pressButton } from '@/testing';

import { findCoinRow, listShownCoins, mockScreenerApi, renderScreener } from '../testing';
import { buildPresetRules, PRESETS } from './presets';

function mockScanResult(overrides: Partial<ScanResult> = {}) {
  apiMock.onPost('/scans').reply(200, {
    timeframe: '1h',
    closeTime: Date.now(),
    symbols: ['SOLUSDT'],
    scannedCount: 4,
    loadingCount: 0,
    staleCount: 0,
    failedFilters: [],
    ...overrides,
  });
}

async function selectScan(name: string, strategies: StrategyResponse[] = []) {
  mockScreenerApi({ strategies });
  const view = renderScreener();
  await pressButton('Scan for a setup');
  fireEvent.press(await screen.findByRole('radio', { name }));
  return view;
}

function getLastScanRequest() {
  return JSON.parse(apiMock.history.post.at(-1)?.data ?? 'null');
}

async function waitForCoins(expected: string[]) {
  await waitFor(() => expect(listShownCoins()).toEqual(expected));
}

beforeEach(() => mockScanResult());

test.each(PRESETS)('the preset $name is a valid strategy', (preset) => {
  expect(zStrategyRules.safeParse(buildPresetRules(preset, '4h')).success).toBe(true);
});

test('a preset lists its matches and says which scan is on', async () => {
  await selectScan('Oversold');

  await waitForCoins(['SOL']);
  expect(screen.getByRole('button', { name: 'Scan: Oversold' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Oversold' })).toBeVisible();
  expect(screen.getByText(/^1 of 4 coins at the .* close on 1h$/)).toBeVisible();
});

test('a preset follows the timeframe switch', async () => {
  await selectScan('Oversold');

  fireEvent.press(screen.getByRole('radio', { name: '4h' }));

  await waitForCoins(['SOL']);
  expect(getLastScanRequest().entryGroups).toEqual([
    {
      conditions: [{ indicator: 'rsi', timeframe: '4h', comparator: 'lt', operand: { value: 30 } }],
    },
  ]);
});

test('the matches update at a close', async () => {
  await selectScan('Oversold');
  await waitForCoins(['SOL']);

  mockScanResult({ symbols: ['BTCUSDT', 'ETHUSDT'] });
  emitServerEvent({ type: 'candlesClosed', closeTime: 0, timeframes: ['1h'] });

  await waitForCoins(['BTC', 'ETH']);
});

test('clearing the scan shows every coin again', async () => {
  await selectScan('Oversold');
  await waitForCoins(['SOL']);

  await pressButton('Clear scan');

  expect(listShownCoins()).toHaveLength(4);
});

test('one tap on a match opens the preset as a draft on that coin', async () => {
  const { getCurrentRoute } = await selectScan('Overbought');

  await pressButton('Create this strategy on SOL');

  expect(getCurrentRoute()).toMatchObject({
    name: 'StrategyEditor',
    params: { template: { name: 'SOL overbought 1h', symbol: 'SOLUSDT', direction: 'short' } },
  });
});

test('a preset without matches can become a draft on any coin', async () => {
  mockScanResult({ symbols: [] });
  const { getCurrentRoute } = await selectScan('Oversold');
  await screen.findByText('No coins match right now');

  await pressButton('Make it a strategy');
  fireEvent.press(await screen.findByRole('radio', { name: 'ETH/USDT' }));

  expect(getCurrentRoute().params).toMatchObject({ template: { symbol: 'ETHUSDT' } });
});

test('a strategy is scanned with its entry rules, on the timeframe of its bars', async () => {
  const strategy = buildStrategy({
    name: 'Fade',
    direction: 'short',
    entryGroups: [{ conditions: [buildCondition({ timeframe: '4h' })] }],
    filters: { ...NO_FILTERS, breadth: true },
    exits: { conditions: [{ conditions: [buildCondition({ timeframe: '1h' })] }] },
  });

  await selectScan('Fade', [strategy]);

  await waitForCoins(['SOL']);
  const { entryGroups, filters } = strategy;
  expect(getLastScanRequest()).toEqual({
    entryGroups,
    filters,
    direction: 'short',
    timeframe: '1h',
  });
});

test('a market filter that blocks every entry is named', async () => {
  mockScanResult({ symbols: [], failedFilters: ['btcAgree'] });

  await selectScan('Dip', [
    buildStrategy({ name: 'Dip', filters: { ...NO_FILTERS, btcAgree: true } }),
  ]);

  expect(await screen.findByText(/only enters while Bitcoin is trending up/)).toBeVisible();
});

test('several blocking filters share one sentence', async () => {
  mockScanResult({ symbols: [], failedFilters: ['btcAgree', 'breadth'] });

  await selectScan('Dip', [
    buildStrategy({ name: 'Dip', filters: { ...NO_FILTERS, btcAgree: true, breadth: true } }),
  ]);

  expect(
    await screen.findByText(/only enters while Bitcoin is trending up and most coins are bullish/),
  ).toBeVisible();
});

test('skipped coins are counted with their reason', async () => {
  mockScanResult({ loadingCount: 2, staleCount: 1 });

  await selectScan('Oversold');

  expect(await screen.findByText('Skipped 2 coins with history still loading.')).toBeVisible();
  expect(screen.getByText('Skipped 1 coin without a current candle.')).toBeVisible();
});

test('a 30m strategy opens the Paywall below Platinum', async () => {
  const strategy = buildStrategy({ name: 'Scalp', timeframe: '30m' });

  const { getCurrentRoute } = await selectScan('Scalp, locked', [strategy]);

  expect(getCurrentRoute().name).toBe('Paywall');
  expect(apiMock.history.post).toEqual([]);
});

test('a failed scan can be retried', async () => {
  apiMock.onPost('/scans').reply(500, buildErrorBody());
  await selectScan('Oversold');
  await screen.findByText("Couldn't run the scan");

  mockScanResult();
  await pressButton('Try again');

  expect(await findCoinRow('SOL')).toBeVisible();
});
