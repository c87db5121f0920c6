import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type {
  CoinSummary,
  Label,
  Plan,
  ScreenerRow,
  StrategyResponse,
} from '@/api/generated/types.gen';
import { buildCoin, mockMarketApi } from '@/features/market/testing';
import { useMarketSync } from '@/features/market/useMarketSync';
import { apiMock, renderScreen } from '@/testing';

import { ScreenerScreen } from './ScreenerScreen';

interface RowOptions extends Partial<CoinSummary> {
  /** On 1h and 4h. */
  labels?: [Label, Label];
  rsi?: number | null;
}

export function buildRow(
  base: string,
  { labels = ['neutral', 'neutral'], rsi = 50, ...coin }: RowOptions = {},
): ScreenerRow {
  return {
    coin: buildCoin({ symbol: `${base}USDT`, ...coin }),
    readings: [
      { timeframe: '1h', closeTime: 0, label: labels[0], rsi },
      { timeframe: '4h', closeTime: 0, label: labels[1], rsi: 55 },
    ],
    sparkline: [0, 100, 40],
  };
}

export function buildRows(): ScreenerRow[] {
  return [
    buildRow('BTC', {
      lastPrice: '67412.5',
      change24hPct: 1.84,
      labels: ['bullish', 'bullish'],
      rsi: 61,
    }),
    buildRow('ETH', {
      lastPrice: '3284.17',
      change24hPct: 2.61,
      labels: ['bullish', 'bearish'],
      rsi: 64,
    }),
    buildRow('SOL', {
      lastPrice: '148.92',
      change24hPct: -0.73,
      labels: ['bearish', 'neutral'],
      rsi: 28,
    }),
    buildRow('PEPE', { lastPrice: '0.00000271', change24hPct: 7.95, rsi: null }),
  ];
}

type ScreenerReplies = Parameters<typeof mockMarketApi>[0] & {
  rows?: ScreenerRow[];
  strategies?: StrategyResponse[];
};

export function mockScreenerApi({
  rows = buildRows(),
  strategies = [],
  ...replies
}: ScreenerReplies = {}): void {
  mockMarketApi({ coins: rows.map((row) => row.coin), ...replies });
  apiMock.onGet('/screener').reply(200, rows);
  apiMock.onGet('/strategies').reply(200, strategies);
}

function SynchronizedScreener() {
  useMarketSync();
  return <ScreenerScreen />;
}

export function renderScreener(plan: Plan = 'free') {
  return renderScreen(SynchronizedScreener, { account: { plan } });
}

export function findCoinRow(base: string) {
  return screen.findByRole('button', { name: new RegExp(`^${base}, `) });
}

/** Returns the shown coins from top to bottom; FlashList positions its recycled rows by `top`. */
export function listShownCoins(): string[] {
  return screen
    .queryAllByRole('button', { name: /in 24 hours/ })
    .map((row) => ({
      base: String(row.props.accessibilityLabel).replace(/,.*/, ''),
      top: getTop(row),
    }))
    .sort((first, second) => first.top - second.top)
    .map(({ base }) => base);
}

function getTop(element: typeof screen.root | null): number {
  if (!element) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getTop(element.parent);
}
