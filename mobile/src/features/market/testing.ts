import type { CoinSummary, MarketOverview } from '@/api/generated/types.gen';
import { apiMock } from '@/testing';

import { getBaseAsset } from './symbols';
import { floorTime } from './timeframes';

export function buildCoin(overrides: Partial<CoinSummary> = {}): CoinSummary {
  const symbol = overrides.symbol ?? 'ETHUSDT';
  return {
    symbol,
    base: getBaseAsset(symbol),
    rank: 1,
    active: true,
    lastPrice: '3284.17',
    change24hPct: 2.61,
    historyReady: true,
    backfillProgress: 1,
    lastCloseTime: floorTime(Date.now(), '30m'),
    ...overrides,
  };
}

export function buildMarket(overrides: Partial<MarketOverview> = {}): MarketOverview {
  const marketTime = Date.now();
  return {
    marketTime,
    isSample: false,
    historyReady: true,
    backfillProgress: 1,
    lastCloseTime: floorTime(marketTime, '30m'),
    state: {
      time: floorTime(marketTime, '4h'),
      btcTrend: 'up',
      breadthUpPct: 58,
      breadthDownPct: 21,
    },
    sentiment: { time: floorTime(marketTime, '4h'), fearGreed: 62, credit: 'Example Index' },
    ...overrides,
  };
}

interface MarketReplies {
  market?: MarketOverview;
  coins?: CoinSummary[];
  favorites?: string[];
}

/** Answers the requests of this directory's hooks. */
export function mockMarketApi({
  market = buildMarket(),
  coins = [buildCoin({ symbol: 'BTCUSDT' }), buildCoin({ rank: 2 })],
  favorites = [],
}: MarketReplies = {}): void {
  apiMock.onGet('/market').reply(200, market);
  apiMock.onGet('/coins').reply(200, coins);
  apiMock.onGet('/me/favorites').reply(200, favorites);
}
