import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { requestData } from '@/api';
import type { ChartCandle, CoinSummary, Timeframe } from '@/api/generated/types.gen';
import { zChartCandle } from '@/api/generated/zod.gen';
import { MARKET_QUERY_KEY } from '@/features/market/queries';

/** Newest page first; each page is in ascending order. */
type CandlePages = InfiniteData<ChartCandle[]>;

// At least the longest warm-up, so that a shorter first page explains a missing indicator.
const PAGE_SIZE = 200;

function joinPages({ pages }: CandlePages): ChartCandle[] {
  return [...pages].reverse().flat();
}

function keepNewestPage(data: CandlePages | undefined): CandlePages | undefined {
  if (!data || data.pages.length === 1) return undefined;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** The candles in ascending order. `fetchNextPage` adds older ones. */
export function useCandles(symbol: string, timeframe: Timeframe, coin: CoinSummary | undefined) {
  const queryClient = useQueryClient();
  // Indicators are computed from the start of the series, so they change when the backfill ends.
  const isProvisional = coin?.historyReady === false;
  const queryKey = useMemo(
    () => [...MARKET_QUERY_KEY, 'candles', symbol, timeframe, { isProvisional }],
    [symbol, timeframe, isProvisional],
  );

  // Older pages would crowd the offline cache, and be refetched on the next visit.
  useEffect(
    () => () => {
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
      queryClient.setQueryData(queryKey, keepNewestPage, { updatedAt });
    },
    [queryClient, queryKey],
  );

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      requestData(zChartCandle.array(), {
        url: '/candles',
        params: { symbol, tf: timeframe, limit: PAGE_SIZE, before: pageParam },
        signal,
      }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page[0]?.openTime : null),
    select: joinPages,
  });
}
