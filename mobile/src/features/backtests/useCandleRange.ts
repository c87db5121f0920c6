import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestData } from '@/api';
import type { ChartCandle, Timeframe } from '@/api/generated/types.gen';
import { zListCandlesResponse } from '@/api/generated/zod.gen';
import type { ChartRange } from '@/chart';
import { TIMEFRAME_DURATIONS_MS } from '@/features/market/timeframes';

const MAX_PAGE_SIZE = 1000;

async function fetchCandleRange(
  symbol: string,
  timeframe: Timeframe,
  range: ChartRange,
  signal: AbortSignal,
): Promise<ChartCandle[]> {
  const barMs = TIMEFRAME_DURATIONS_MS[timeframe];
  let candles: ChartCandle[] = [];
  let before = range.to + barMs;
  while (before > range.from) {
    const limit = Math.min((before - range.from) / barMs, MAX_PAGE_SIZE);
    const params = { symbol, tf: timeframe, before, limit };
    const page = await requestData(zListCandlesResponse, { url: '/candles', params, signal });
    candles = [...page, ...candles];
    if (!page[0] || page.length < limit) break;
    before = page[0].openTime;
  }
  return candles;
}

/** Loads the candles that open within `range`, whose ends must be open times on `timeframe`. */
export function useCandleRange(
  symbol: string,
  timeframe: Timeframe,
  range: ChartRange,
): UseQueryResult<ChartCandle[]> {
  return useQuery({
    queryKey: ['candleRange', symbol, timeframe, range],
    queryFn: ({ signal }) => fetchCandleRange(symbol, timeframe, range, signal),
    // Browsing 20 trades would otherwise push the Screener out of the persisted cache.
    meta: { persist: false },
    gcTime: 0,
  });
}
