import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requestData, useServerEvent } from '@/api';
import type { LiveSummary } from '@/api/generated/types.gen';
import { zLiveSummary } from '@/api/generated/zod.gen';

import { LIVE_POLL_INTERVAL_MS, STRATEGIES_QUERY_KEY } from '../queries';

/** Its key extends the list's, so that it is refetched whenever the strategies are. */
export function useLiveSummaries(liveSymbols: string[]): UseQueryResult<LiveSummary[]> {
  const query = useQuery({
    queryKey: [...STRATEGIES_QUERY_KEY, 'liveSummaries'],
    queryFn: ({ signal }) => requestData(zLiveSummary.array(), { url: '/live-summaries', signal }),
    enabled: liveSymbols.length > 0,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
  useServerEvent('liveEvaluated', ({ symbol }) => liveSymbols.includes(symbol) && query.refetch());
  return query;
}
