import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';

import { useServerEvent } from '@/api';

import { clearPrices, storePrices } from './livePrices';
import { advanceMarketTime, syncMarketTime } from './marketTime';
import { MARKET_QUERY_KEY, useMarket } from './queries';

const CLOCK_INTERVAL_MS = 10_000;

/** Applies the socket's market events to the stores and the query cache. Mount it once. */
export function useMarketSync(): void {
  const queryClient = useQueryClient();
  const { data: market, dataUpdatedAt } = useMarket();

  function refetchMarketQueries(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: MARKET_QUERY_KEY });
  }

  useServerEvent('candlesClosed', refetchMarketQueries);
  useServerEvent('marketChanged', refetchMarketQueries);
  useServerEvent('prices', ({ prices, marketTime }) => {
    storePrices(prices);
    syncMarketTime(marketTime);
  });

  useLayoutEffect(() => {
    if (market) syncMarketTime(market.marketTime, dataUpdatedAt);
  }, [market, dataUpdatedAt]);

  useEffect(() => {
    const timer = setInterval(advanceMarketTime, CLOCK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      clearPrices();
    };
  }, []);
}
