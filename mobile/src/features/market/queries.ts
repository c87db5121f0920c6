import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestData, useIsSocketConnected } from '@/api';
import type { CoinDetail, CoinSummary, MarketOverview } from '@/api/generated/types.gen';
import { zCoinDetail, zCoinSummary, zMarketOverview } from '@/api/generated/zod.gen';

import { storePrices } from './livePrices';

/** Every query whose key starts with this is refetched at each candle close. */
export const MARKET_QUERY_KEY = ['market'] as const;

const BACKFILL_POLL_INTERVAL_MS = 3000;
const DISCONNECTED_POLL_INTERVAL_MS = 10_000;
const CONNECTED_POLL_INTERVAL_MS = 60_000;

/**
 * Returns the options that keep market data current. The socket reports prices and closes, so
 * polling is frequent only while it is down, or for backfill progress, which has no event.
 */
export function useMarketQueryOptions<Data>(isBackfilling: (data: Data) => boolean) {
  const pollIntervalMs = useIsSocketConnected()
    ? CONNECTED_POLL_INTERVAL_MS
    : DISCONNECTED_POLL_INTERVAL_MS;
  return {
    refetchInterval: ({ state }: { state: { data: Data | undefined } }) =>
      state.data && isBackfilling(state.data) ? BACKFILL_POLL_INTERVAL_MS : pollIntervalMs,
    // Longer than any interval, so that a query's `isStale` means that it missed an update.
    staleTime: 2 * CONNECTED_POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  } as const;
}

export function isAnyCoinBackfilling(coins: readonly CoinSummary[]): boolean {
  return coins.length === 0 || coins.some((coin) => !coin.historyReady);
}

export function useMarket(): UseQueryResult<MarketOverview> {
  return useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'overview'],
    queryFn: ({ signal }) => requestData(zMarketOverview, { url: '/market', signal }),
    ...useMarketQueryOptions((market: MarketOverview) => !market.historyReady),
  });
}

/** The ranked coins, by rank. */
export function useCoins(): UseQueryResult<CoinSummary[]> {
  return useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'coins'],
    async queryFn({ signal }) {
      const coins = await requestData(zCoinSummary.array(), { url: '/coins', signal });
      storePrices(coins);
      return coins;
    },
    ...useMarketQueryOptions<CoinSummary[]>(isAnyCoinBackfilling),
  });
}

/** One coin, ranked or not, with its newest snapshot on each timeframe of the plan. */
export function useCoin(symbol: string): UseQueryResult<CoinDetail> {
  return useQuery({
    queryKey: [...MARKET_QUERY_KEY, 'coin', symbol],
    async queryFn({ signal }) {
      const url = `/coins/${encodeURIComponent(symbol)}`;
      const detail = await requestData(zCoinDetail, { url, signal });
      storePrices([detail.coin]);
      return detail;
    },
    ...useMarketQueryOptions(({ coin }: CoinDetail) => coin.active && !coin.historyReady),
  });
}
