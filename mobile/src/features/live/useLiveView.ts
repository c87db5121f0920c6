import { useQuery } from '@tanstack/react-query';

import { requestData, useServerEvent } from '@/api';
import type { StrategyResponse } from '@/api/generated/types.gen';
import { zLiveView } from '@/api/generated/zod.gen';
import { LIVE_POLL_INTERVAL_MS, STRATEGIES_QUERY_KEY } from '@/features/strategies/queries';

/** Its key extends the list's, so that it is refetched whenever the strategies are. */
export function useLiveView({ id, symbol }: StrategyResponse) {
  const query = useQuery({
    queryKey: [...STRATEGIES_QUERY_KEY, 'liveView', id],
    queryFn: ({ signal }) => requestData(zLiveView, { url: `/strategies/${id}/live`, signal }),
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  });
  useServerEvent('candlesClosed', () => query.refetch());
  useServerEvent('liveEvaluated', (event) => event.symbol === symbol && query.refetch());
  return query;
}
